import type { ReactElement } from "react";
import { LoadStateCard } from "../../components/LoadStateCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { NoteForm } from "../../features/history/components/NoteForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useUnsyncedEntries } from "../../features/sync/hooks/useUnsyncedEntries";
import type { MainScreenProps } from "../../types/navigation";

export function NoteFormScreen({ route }: MainScreenProps<"NoteForm">): ReactElement {
  const { patientId, unsyncedNoteId } = route.params;
  const { patient, query } = usePatient(patientId);
  const unsyncedEntry = useUnsyncedEntries("note").find((entry) => entry.id === unsyncedNoteId);

  if (patient) return <NoteForm patient={patient} unsyncedNote={unsyncedEntry?.content.note} />;
  return (
    <Screen header={<ScreenHeader title="New note" />}>
      <LoadStateCard subject="the patient" query={query} />
    </Screen>
  );
}
