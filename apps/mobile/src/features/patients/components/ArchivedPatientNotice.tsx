import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useArchivePatient } from "../hooks/useArchivePatient";

type Props = { patient: Patient };

export function ArchivedPatientNotice({ patient }: Props): ReactElement | null {
  const { setArchived, isSaving } = useArchivePatient();
  if (!patient.archived) return null;
  return (
    <AlertCard
      tone="neutral"
      title="This patient is archived"
      message="Their history is kept. Restore them to see them in your list again."
    >
      <Button
        compact
        variant="outlined"
        label="Restore"
        isLoading={isSaving}
        onPress={() => setArchived(patient, false)}
      />
    </AlertCard>
  );
}
