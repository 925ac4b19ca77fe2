import { useNavigation } from "@react-navigation/native";
import { countDaysBetween, formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow, type DocumentListItem } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getRowBadge } from "../../../components/clinical/StatusBadge";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useSetAnswerExpectedMutation } from "../../answers/api";
import { useAwaitedRequests } from "../hooks/useWorklist";
import { DismissibleList, type RowProps } from "./DismissibleList";
import { RowActions } from "./RowActions";
import { WorklistCard } from "./WorklistCard";

function AwaitedRequestRow({ item, dismissal }: RowProps<DocumentListItem>): ReactElement {
  const { t } = useTranslation("worklist");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { id: documentId, patientId, patientName, date } = item;
  const { label, summary } = describeDocumentRow(item, language);
  const dayCount = countDaysBetween(date, useToday());

  return (
    <WorklistCard
      patientName={patientName}
      description={joinParts([label, summary], "\n")}
      remark={joinParts([
        formatShortDate(date, language),
        dayCount > 0 && t("awaiting.age", { count: dayCount }),
      ])}
      badge={item.sendProblem ? getRowBadge(item, language) : undefined}
      onPress={() => navigation.navigate("DocumentDetail", { documentId })}
    >
      <RowActions
        rowName={`${patientName}, ${label}`}
        action={{
          label: t("awaiting.record"),
          onPress: () => navigation.navigate("RecordAnswer", { documentId, patientId }),
        }}
        dismissal={dismissal}
        dismissalLabel={t("awaiting.notExpected")}
      />
    </WorklistCard>
  );
}

export function AwaitedRequestList(): ReactElement {
  const [setAnswerExpected] = useSetAnswerExpectedMutation();
  return (
    <DismissibleList
      name="awaiting"
      list={useAwaitedRequests()}
      Row={AwaitedRequestRow}
      saveDismissal={({ id }, isDismissed) =>
        setAnswerExpected({ documentId: id, isExpected: !isDismissed })
      }
    />
  );
}
