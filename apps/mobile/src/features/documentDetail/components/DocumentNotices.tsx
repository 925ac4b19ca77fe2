import { useNavigation } from "@react-navigation/native";
import {
  CHANNEL_LABELS,
  describeFailure,
  listUnusableDeliveries,
  type Delivery,
} from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { DeathNotice } from "../../patients/components/DeathNotice";
import { usePatient } from "../../patients/hooks/usePatient";

function DeliveryNotice({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation("documentDetail");
  const language = useLanguage();
  const channelLabel = CHANNEL_LABELS[delivery.channel];
  if (delivery.status !== "failed") {
    return (
      <AlertCard
        tone="warning"
        title={t("notices.deadLinkTitle", { channelLabel })}
        message={t("notices.deadLinkMessage")}
      />
    );
  }
  const message = describeFailure(delivery, language);
  return delivery.failureReason === "unconfirmed" ? (
    <AlertCard
      tone="warning"
      title={t("notices.unconfirmedTitle", { channelLabel })}
      message={message}
    />
  ) : (
    <AlertCard tone="danger" title={t("notices.failedTitle", { channelLabel })} message={message} />
  );
}

type Props = { document: ClinicalDocument };

/** A cancellation, a death, or what keeps the patient from opening the latest message. */
export function DocumentNotices({ document }: Props): ReactElement | ReactElement[] {
  const { t } = useTranslation("documentDetail");
  const navigation = useNavigation<MainNavigation>();
  const { status, cancelReason, replacedById, deliveries } = document;
  const { patient } = usePatient(document.patientId);

  if (status === "cancelled") {
    return (
      <AlertCard
        tone="danger"
        title={t("notices.cancelReason")}
        message={cancelReason ?? undefined}
      >
        {replacedById ? (
          <Button
            compact
            variant="outlined"
            label={t("notices.openReplacement")}
            onPress={() => navigation.push("DocumentDetail", { documentId: replacedById })}
          />
        ) : null}
      </AlertCard>
    );
  }

  if (patient?.deathDate) return <DeathNotice deathDate={patient.deathDate} variant="sending" />;

  return listUnusableDeliveries(deliveries).map((delivery) => (
    <DeliveryNotice key={delivery.id} delivery={delivery} />
  ));
}
