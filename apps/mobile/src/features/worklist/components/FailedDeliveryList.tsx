import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  CHANNEL_LABELS,
  describeFailure,
  formatDestination,
  MAX_WRONG_ANSWER_COUNT,
} from "@rubrica/clinical/deliveries";
import { describeDocumentRow } from "@rubrica/clinical/documents";
import type { FailedDeliveryItem } from "@rubrica/clinical/worklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useSetDismissedMutation } from "../api";
import { useWorklist } from "../hooks/useWorklist";
import { DismissibleList, type RowProps } from "./DismissibleList";
import { RowActions } from "./RowActions";
import { WorklistCard } from "./WorklistCard";

function FailedDeliveryRow({ item, dismissal }: RowProps<FailedDeliveryItem>): ReactElement {
  const { t } = useTranslation(["worklist", "delivery"]);
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const { id, patientId, patientName, date, delivery, channels, resendDocumentIds } = item;
  const { label } = describeDocumentRow(item, language);
  const count = resendDocumentIds.length;
  const recipient =
    formatDestination(delivery.channel, delivery.destination) || CHANNEL_LABELS[delivery.channel];

  function openSendScreen(): void {
    navigation.navigate("ResendDocument", {
      documentIds: resendDocumentIds,
      patientId,
      label: count > 1 ? t("failedDeliveries.documentCount", { count }) : label,
      failedChannels: channels,
    });
  }

  return (
    <WorklistCard
      patientName={patientName}
      description={`${joinParts([label, formatShortDate(date, language)])}\n${recipient}`}
      remark={
        delivery.status === "failed"
          ? describeFailure(delivery, language)
          : t("delivery:linkStatus.locked", { answerCount: MAX_WRONG_ANSWER_COUNT })
      }
      remarkColor="danger"
      onPress={() => navigation.navigate("DocumentDetail", { documentId: id })}
    >
      <RowActions
        rowName={`${patientName}, ${label}`}
        action={{ label: t("failedDeliveries.resend", { count }), onPress: openSendScreen }}
        dismissal={dismissal}
      />
    </WorklistCard>
  );
}

export function FailedDeliveryList(): ReactElement {
  const [setDismissed] = useSetDismissedMutation();
  return (
    <DismissibleList
      name="failedDeliveries"
      list={useWorklist("failedDeliveries")}
      Row={FailedDeliveryRow}
      saveDismissal={({ id }, isDismissed) =>
        setDismissed({ name: "failedDeliveries", id, isDismissed })
      }
    />
  );
}
