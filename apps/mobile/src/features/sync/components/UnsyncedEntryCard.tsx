import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { getErrorMessage } from "../../../api/errors";
import { AlertCard } from "../../../components/AlertCard";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Row } from "../../../components/Row";
import { useAppDispatch, useAppSelector, useProfessional } from "../../../store/hooks";
import { getEntryPatient, type OutboxEntry } from "../../../store/outboxEntries";
import type { MainNavigation } from "../../../types/navigation";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { formatTimestamp } from "../../../utils/zonedTime";
import { getKindDefinition } from "../kinds";
import { canMoveEntry, discardEntry } from "../patientWork";
import { isWaitingForPatient, retryEntry } from "../syncOutbox";
import { CopyTextButton } from "./CopyTextButton";
import { DiscardButton } from "./DiscardButton";
import { DuplicatePatientActions } from "./DuplicatePatientActions";
import { EntryText } from "./EntryText";

function getDiscardWarning({ kind, baseRevision }: OutboxEntry): string {
  return kind === "patient" && baseRevision === null
    ? "This patient, with their drafts and notes, will be removed from this phone."
    : "The changes that were not synced will be lost.";
}

type Props = { entry: OutboxEntry };

export function UnsyncedEntryCard({ entry }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const { utcOffsetMinutes } = useProfessional();
  const failure = useAppSelector(({ outbox }) => outbox.failures[entry.id]);
  const isWaiting = useAppSelector((state) => isWaitingForPatient(state, entry));
  const retry = useRetryableTask((id: string) => dispatch(retryEntry(id)));

  const { describeEntry, openEditor, isAppendOnly } = getKindDefinition(entry.kind);
  const { title, text } = describeEntry(entry);
  const { patientName } = getEntryPatient(entry);
  const { rejection } = entry;
  const failureMessage = retry.error ? getErrorMessage(retry.error) : failure?.message;
  // No editor opens without its patient. A saved note that was not refused may be on the server.
  const isEditable =
    rejection?.code !== "not_found" && (!isAppendOnly || entry.isHeld || rejection !== null);

  return (
    <Card
      role="article"
      title={patientName}
      subtitle={`${title}\nWritten ${formatTimestamp(entry.writtenAt, utcOffsetMinutes)}`}
      action={
        <DiscardButton
          warning={getDiscardWarning(entry)}
          onDiscard={() => dispatch(discardEntry(entry))}
        />
      }
    >
      {rejection && <AlertCard tone="danger" title="Could not sync" message={rejection.message} />}
      {!rejection && failureMessage !== undefined && (
        <AlertCard tone="warning" title="Rubrica will try again" message={failureMessage} />
      )}
      {isWaiting && !entry.isHeld && (
        <Badge icon="time-outline" label="Syncs after its new patient" />
      )}
      {text ? <EntryText text={text} /> : null}
      {entry.kind === "patient" && rejection?.existingId && (
        <DuplicatePatientActions entry={entry} existingId={rejection.existingId} />
      )}
      <Row wrap>
        {(rejection || failureMessage !== undefined) && (
          <Button
            grow
            compact
            variant="tinted"
            label="Retry"
            isLoading={retry.isRunning}
            onPress={() => retry.runTask(entry.id)}
          />
        )}
        {openEditor && isEditable && (
          <Button
            grow
            compact
            variant="tinted"
            label="Edit"
            onPress={() => openEditor(entry, navigation)}
          />
        )}
        {text ? <CopyTextButton text={joinParts([patientName, title, text], "\n")} /> : null}
        {canMoveEntry(entry) && !rejection?.existingId && (
          <Button
            grow
            compact
            variant="outlined"
            label="Move to a patient"
            onPress={() => navigation.navigate("MoveWork", { entryId: entry.id })}
          />
        )}
      </Row>
    </Card>
  );
}
