import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { findAllergyChange, type AllergyRecord } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Sheet } from "../../../components/sheets/Sheet";
import type { DuplicatePatient } from "../findDuplicatePatient";
import { useArchivePatient } from "../hooks/useArchivePatient";
import { usePatient } from "../hooks/usePatient";

const HEADINGS = {
  taxId: { title: "This tax ID is in use", subtitle: "It belongs to this record." },
  nameAndBirthDate: {
    title: "Is this the same person?",
    subtitle: "A record has a matching name and the same birth date.",
  },
};

type Props = {
  duplicate: DuplicatePatient;
  /** The allergies in the form, which opening the existing record does not copy. */
  enteredAllergies: AllergyRecord;
  onOpenExisting: () => void;
  onSaveAnyway: () => void;
  onClose: () => void;
};

export function DuplicatePatientSheet({
  duplicate,
  enteredAllergies,
  onOpenExisting,
  onSaveAnyway,
  onClose,
}: Props): ReactElement {
  const { patient, query } = usePatient(duplicate.existingId);
  const { setArchived, isSaving } = useArchivePatient();
  const missingAllergies = (patient && findAllergyChange(patient, enteredAllergies)?.added) ?? [];

  async function openExisting(): Promise<void> {
    if (!patient?.archived || (await setArchived(patient, false))) onOpenExisting();
  }

  return (
    <Sheet {...HEADINGS[duplicate.sharedField]} onClose={onClose}>
      {patient ? (
        <Card
          title={patient.name}
          subtitle={joinParts([`Born ${formatShortDate(patient.birthDate)}`, patient.taxId], "\n")}
          action={patient.archived && <Badge label="Archived" />}
        >
          <AllergyBadges patient={patient} />
        </Card>
      ) : (
        <LoadStateCard subject="the record" query={query} />
      )}
      {missingAllergies.length > 0 && (
        <AlertCard
          tone="warning"
          title={`Not on that record: ${missingAllergies.join(", ")}`}
          message="Nothing in this form is copied. If this is the same person, add the allergy there."
        />
      )}
      <Button
        label={patient?.archived ? "Restore and open" : "Open existing record"}
        disabled={!patient}
        isLoading={isSaving}
        onPress={openExisting}
      />
      {duplicate.sharedField === "taxId" ? (
        <Button variant="outlined" label="Correct the tax ID" onPress={onClose} />
      ) : (
        <Button variant="outlined" label="Save as a different person" onPress={onSaveAnyway} />
      )}
    </Sheet>
  );
}
