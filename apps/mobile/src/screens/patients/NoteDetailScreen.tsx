import { isEnteredInError, type NoteAmendment } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { AlertCard } from "../../components/AlertCard";
import { Button } from "../../components/Button";
import { LoadStateCard } from "../../components/LoadStateCard";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StaleDataNotice } from "../../components/StaleDataNotice";
import { useGetNoteQuery } from "../../features/history/api";
import { NoteCard } from "../../features/history/components/NoteCard";
import { UnfinishedEntryRow } from "../../features/history/components/UnfinishedEntryRow";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useUnsyncedEntries } from "../../features/sync/hooks/useUnsyncedEntries";
import type { MainScreenProps } from "../../types/navigation";

export function NoteDetailScreen({
  navigation,
  route,
}: MainScreenProps<"NoteDetail">): ReactElement {
  const { patientId, noteId } = route.params;
  const { patient } = usePatient(patientId);
  const query = useGetNoteQuery({ patientId, noteId });
  const isUnsynced = useUnsyncedEntries("note").some((entry) => entry.id === noteId);
  const unfinishedAmendments = useUnsyncedEntries("amendment").filter(
    ({ content }) => content.noteId === noteId,
  );
  const note = query.currentData;
  const canAmend = note && !isUnsynced && !isEnteredInError(note);

  function amendNote(kind: NoteAmendment["kind"]): void {
    navigation.navigate("NoteAmendment", { patientId, noteId, kind });
  }

  return (
    <Screen
      header={<ScreenHeader title="Note" subtitle={patient?.name} />}
      footer={
        canAmend && (
          <Row>
            <Button
              grow
              variant="dangerTinted"
              label="Mark as error"
              onPress={() => amendNote("error")}
            />
            <Button
              grow
              label="Addendum"
              accessibleName="Add addendum"
              onPress={() => amendNote("addendum")}
            />
          </Row>
        )
      }
    >
      <StaleDataNotice subject="the note" query={query} />
      {unfinishedAmendments.map((entry) => (
        <UnfinishedEntryRow key={entry.id} entry={entry} />
      ))}
      {note ? <NoteCard note={note} /> : <LoadStateCard subject="the note" query={query} />}
      {isUnsynced && (
        <AlertCard
          tone="neutral"
          title="Saved on this phone"
          message="You can add to this note once it has synced."
        />
      )}
    </Screen>
  );
}
