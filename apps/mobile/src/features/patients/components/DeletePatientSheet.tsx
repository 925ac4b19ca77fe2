import type { SigningCredential } from "@rubrica/clinical/accounts";
import {
  erasesMoreThanDrafts,
  type DeletionCounts,
  type Patient,
} from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { isRequestError } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { useAppDispatch, useProfessional } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { CredentialPrompt } from "../../signing/components/CredentialPrompt";
import { deletePatient } from "../deletePatient";
import { useDeletionCounts } from "../hooks/useDeletionCounts";

type Props = {
  patient: Patient;
  onArchive: () => void;
  onDeleted: () => void;
  onClose: () => void;
};

/** "2 notes, 1 draft". Empty when every count is zero. */
function formatCounts({ noteCount, medicineCount, draftCount }: DeletionCounts): string {
  return Object.entries({ note: noteCount, medicine: medicineCount, draft: draftCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => `${count} ${noun}${count === 1 ? "" : "s"}`)
    .join(", ");
}

export function DeletePatientSheet({
  patient,
  onArchive,
  onDeleted,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { hasPin } = useProfessional();
  const { counts, query } = useDeletionCounts(patient.id);
  const [isAskingForPin, setIsAskingForPin] = useState(false);
  const title = `Delete ${patient.name}?`;

  async function deleteWithCredential(credential?: SigningCredential): Promise<void> {
    await dispatch(deletePatient(patient.id, credential));
    showToast("Patient deleted");
    onDeleted();
  }

  const confirmation = useRetryableTask(async (shownCounts: DeletionCounts) => {
    if (hasPin && erasesMoreThanDrafts(shownCounts)) return setIsAskingForPin(true);
    await deleteWithCredential().catch((error: unknown) => {
      // Another phone has added records since they were counted.
      if (isRequestError(error) && error.code === "pin_required") query.refetch();
      throw error;
    });
  });

  if (!counts) {
    return (
      <Sheet title={title} onClose={onClose}>
        <LoadStateCard subject="what would be erased" query={query} />
      </Sheet>
    );
  }

  if (isAskingForPin) {
    return (
      <Sheet
        disableContentDrag
        title={title}
        subtitle={`Enter your PIN to erase ${formatCounts(counts)}`}
        onClose={onClose}
      >
        <CredentialPrompt promptMessage="Delete patient" onSubmit={deleteWithCredential} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AlertCard
        tone="danger"
        title={`This erases ${formatCounts(counts) || "their record"}`}
        message="Their details and allergies go too. This cannot be undone."
      />
      {!patient.archived && (
        <AppText>Archiving hides them from your list and keeps everything.</AppText>
      )}
      <RequestErrorCard error={confirmation.error} onRetry={confirmation.retryTask} />
      <Row>
        {patient.archived ? (
          <Button grow variant="outlined" label="Keep archived" onPress={onClose} />
        ) : (
          <Button
            grow
            variant="tinted"
            icon="archive-outline"
            label="Archive"
            onPress={onArchive}
          />
        )}
        <Button
          grow
          variant="danger"
          label="Delete"
          isLoading={confirmation.isRunning}
          onPress={() => void confirmation.runTask(counts)}
        />
      </Row>
    </Sheet>
  );
}
