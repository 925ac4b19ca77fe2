import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Row } from "../../../components/Row";
import { useAppDispatch } from "../../../store/hooks";
import type { OutboxEntry } from "../../../store/outboxEntries";
import type { MainNavigation } from "../../../types/navigation";
import { discardUnsyncedEntry } from "../discardUnsyncedEntry";
import { DuplicatePatientActions } from "./DuplicatePatientActions";

function describeEntry(entry: OutboxEntry): string {
  if (entry.kind === "patient")
    return entry.baseRevision === null ? "New patient" : "Patient details";
  return entry.kind === "draft" ? "Draft" : "Note";
}

type Props = { entry: OutboxEntry };

export function UnsyncedEntryCard({ entry }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isNewPatient = entry.kind === "patient" && entry.baseRevision === null;
  // A saved note is never overwritten, and one that was not refused may already be on the server.
  const isEditable = entry.kind !== "note" || entry.rejection !== null;

  function openEntry(): void {
    if (entry.kind === "patient")
      navigation.navigate("PatientForm", { patientId: entry.id, returnOnSave: true });
    else if (entry.kind === "draft") navigation.navigate("DocumentWizard", { draftId: entry.id });
    else
      navigation.navigate("NoteForm", {
        patientId: entry.content.patientId,
        unsyncedNoteId: entry.id,
      });
  }

  return (
    <Card
      title={entry.kind === "patient" ? entry.content.name : entry.content.patientName}
      subtitle={describeEntry(entry)}
    >
      {entry.rejection && (
        <AlertCard tone="danger" title="Could not sync" message={entry.rejection.message} />
      )}
      {entry.kind === "patient" && entry.rejection?.existingId && (
        <DuplicatePatientActions entry={entry} existingId={entry.rejection.existingId} />
      )}
      <Row>
        <Button
          grow
          compact
          variant="dangerTinted"
          label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
        />
        {isEditable && <Button grow compact variant="tinted" label="Edit" onPress={openEntry} />}
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard this work?"
          message={
            isNewPatient
              ? "This patient, with their drafts and notes, will be removed from this phone."
              : "The changes that were not synced will be lost."
          }
          confirmLabel="Discard"
          onConfirm={() => dispatch(discardUnsyncedEntry(entry))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}
