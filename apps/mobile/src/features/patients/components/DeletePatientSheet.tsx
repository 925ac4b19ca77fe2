import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { showToast } from "../../../components/Toast";
import { useAppDispatch } from "../../../store/hooks";
import { deletePatient } from "../deletePatient";

type Props = { patient: Patient; onDeleted: () => void; onClose: () => void };

export function DeletePatientSheet({ patient, onDeleted, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [requestError, setRequestError] = useState<unknown>(null);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await dispatch(deletePatient(patient.id));
      showToast("Patient deleted");
      onDeleted();
    } catch (error) {
      setRequestError(error);
      setIsDeleting(false);
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={`Delete ${patient.name}?`}
      message="Their drafts, notes, allergies and recorded medicines are deleted too. This cannot be undone. To keep them, archive the patient instead."
      confirmLabel="Delete"
      isLoading={isDeleting}
      error={requestError}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
