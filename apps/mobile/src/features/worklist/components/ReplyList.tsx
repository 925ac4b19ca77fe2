import { useNavigation } from "@react-navigation/native";
import { isolateDirection } from "@rubrica/clinical/common";
import { describeDocumentRow } from "@rubrica/clinical/documents";
import type { ReplyItem } from "@rubrica/clinical/worklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { formatTimestamp } from "../../../utils/zonedTime";
import { useUpdateReplyMutation } from "../../replies/api";
import { useWorklist } from "../hooks/useWorklist";
import { DismissibleList, type RowProps } from "./DismissibleList";
import { RowActions } from "./RowActions";
import { WorklistCard } from "./WorklistCard";

function ReplyRow({ item, dismissal }: RowProps<ReplyItem>): ReactElement {
  const { t } = useTranslation("worklist");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { utcOffsetMinutes } = useProfessional();
  const { id, patientName, senderName, receivedAt, request } = item;
  const { label } = describeDocumentRow(request, language);

  function openReply(): void {
    navigation.navigate("ReplyDetail", { replyId: id });
  }

  return (
    <WorklistCard
      patientName={patientName}
      description={`${isolateDirection(senderName)}\n${label}`}
      remark={t("replies.received", {
        time: formatTimestamp(receivedAt, utcOffsetMinutes, language),
      })}
      remarkColor="warning"
      onPress={openReply}
    >
      <RowActions
        rowName={`${patientName}, ${senderName}`}
        action={{ label: t("replies.read"), onPress: openReply }}
        dismissal={dismissal}
      />
    </WorklistCard>
  );
}

export function ReplyList(): ReactElement {
  const [updateReply] = useUpdateReplyMutation();
  return (
    <DismissibleList
      name="replies"
      list={useWorklist("replies")}
      Row={ReplyRow}
      saveDismissal={({ id, patientId, request }, isDismissed) =>
        updateReply({
          reply: { id, patientId, documentId: request.id },
          action: isDismissed ? "dismiss" : "restore",
        })
      }
    />
  );
}
