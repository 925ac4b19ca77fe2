import { formatShortDate } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";

type Props = {
  original: ClinicalDocument;
  /** Turns the draft into an independent one, once `original` can no longer be replaced. */
  onUnlink?: () => void;
};

export function ReplacementNotice({ original, onUnlink }: Props): ReactElement {
  const description = `${original.label}, issued on ${formatShortDate(original.date)} with code ${original.verificationCode}.`;
  if (original.status !== "cancelled") {
    return (
      <AlertCard tone="primary" title="Issuing this cancels the original" message={description} />
    );
  }
  return (
    <AlertCard tone="warning" title="The original is already cancelled" message={description}>
      {onUnlink && (
        <Button
          compact
          variant="outlined"
          label="Make this a separate document"
          onPress={onUnlink}
        />
      )}
    </AlertCard>
  );
}
