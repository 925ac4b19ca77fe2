import { useNavigation } from "@react-navigation/native";
import {
  CHANNEL_LABELS,
  describeFailure,
  listUnusableDeliveries,
  type Delivery,
} from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { MainNavigation } from "../../../types/navigation";

function DeliveryNotice({ delivery }: { delivery: Delivery }): ReactElement {
  const channelLabel = CHANNEL_LABELS[delivery.channel];
  if (delivery.status !== "failed") {
    return (
      <AlertCard
        tone="warning"
        title={`${channelLabel} link no longer opens`}
        message="Resend the document to give the patient a new link."
      />
    );
  }
  const message = describeFailure(delivery);
  return delivery.failureReason === "unconfirmed" ? (
    <AlertCard tone="warning" title={`${channelLabel} not confirmed`} message={message} />
  ) : (
    <AlertCard tone="danger" title={`${channelLabel} did not go out`} message={message} />
  );
}

type Props = { document: ClinicalDocument };

/** A cancellation, or what keeps the patient from opening the latest message. */
export function DocumentNotices({ document }: Props): ReactElement | ReactElement[] {
  const navigation = useNavigation<MainNavigation>();
  const { status, cancelReason, replacedById, deliveries } = document;

  if (status === "cancelled") {
    return (
      <AlertCard tone="danger" title="Reason for cancelling" message={cancelReason ?? undefined}>
        {replacedById ? (
          <Button
            compact
            variant="outlined"
            label="Open the replacement"
            onPress={() => navigation.push("DocumentDetail", { documentId: replacedById })}
          />
        ) : null}
      </AlertCard>
    );
  }

  return listUnusableDeliveries(deliveries).map((delivery) => (
    <DeliveryNotice key={delivery.id} delivery={delivery} />
  ));
}
