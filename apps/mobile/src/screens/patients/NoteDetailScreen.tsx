import { isEnteredInError, type NoteAmendment } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Row } from "../../components/primitives/Row";
import { useGetNoteQuery } from "../../features/history/api";
import { NoteCard } from "../../features/history/components/NoteCard";
import { UnfinishedItemRow } from "../../features/history/components/UnfinishedItemRow";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useUnsyncedItems } from "../../features/sync/hooks/useUnsyncedItems";
import type { MainScreenProps } from "../../types/navigation";

export function NoteDetailScreen({
  navigation,
  route,
}: MainScreenProps<"NoteDetail">): ReactElement {
  const { patientId, noteId } = route.params;
  const { patient } = usePatient(patientId);
  const query = useGetNoteQuery({ patientId, noteId });
  const isUnsynced = useUnsyncedItems("note").some((item) => item.id === noteId);
  const unfinishedAmendments = useUnsyncedItems("amendment").filter(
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
      {unfinishedAmendments.map((item) => (
        <UnfinishedItemRow key={item.id} item={item} />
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
