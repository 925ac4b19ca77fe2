import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { showToast } from "../../../components/Toast";
import { useAppDispatch } from "../../../store/hooks";
import type { PatientEntry } from "../../../store/outboxEntries";
import { putEntry } from "../../../store/outboxSlice";
import { mergeIntoExistingPatient } from "../mergeIntoExistingPatient";
import { POSSIBLE_DUPLICATE_CODE } from "../uploadPatient";

type Props = { entry: PatientEntry; existingId: string };

export function DuplicatePatientActions({ entry, existingId }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isMerging, setIsMerging] = useState(false);
  const [mergeError, setMergeError] = useState<unknown>(null);

  async function mergePatients(): Promise<void> {
    setIsMerging(true);
    try {
      await dispatch(mergeIntoExistingPatient(entry, existingId));
      showToast("Drafts, notes and allergies were moved to the existing record.");
    } catch (error) {
      setMergeError(error);
      setIsMerging(false);
    }
  }

  return (
    <>
      <RequestErrorCard error={mergeError} onRetry={mergePatients} />
      <Button label="Move to the existing record" isLoading={isMerging} onPress={mergePatients} />
      {entry.rejection?.code === POSSIBLE_DUPLICATE_CODE && (
        <Button
          variant="outlined"
          label="Keep as a different person"
          onPress={() =>
            dispatch(putEntry({ ...entry, rejection: null, needsDuplicateCheck: false }))
          }
        />
      )}
    </>
  );
}
