import { useNavigation } from "@react-navigation/native";
import { CHANNEL_LABELS, listUnusableDeliveries } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import type { MainNavigation } from "../../../types/navigation";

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

  return listUnusableDeliveries(deliveries).map(({ id, channel, error }) =>
    error ? (
      <AlertCard
        key={id}
        tone="danger"
        title={`${CHANNEL_LABELS[channel]} did not go out`}
        message={error}
      />
    ) : (
      <AlertCard
        key={id}
        tone="warning"
        title={`${CHANNEL_LABELS[channel]} link no longer opens`}
        message="Resend the document to give the patient a new link."
      />
    ),
  );
}
