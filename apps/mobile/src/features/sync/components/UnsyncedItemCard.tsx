import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { getErrorMessage } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch, useAppSelector, useProfessional } from "../../../store/hooks";
import { getItemPatient, type OutboxItem } from "../../../store/outboxItems";
import type { MainNavigation } from "../../../types/navigation";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { formatTimestamp } from "../../../utils/zonedTime";
import { getOutboxKindDefinition } from "../kinds";
import { canMoveItem, discardItem } from "../patientWork";
import { isWaitingForPatient, retryItem } from "../syncOutbox";
import { CopyTextButton } from "./CopyTextButton";
import { DiscardButton } from "./DiscardButton";
import { DuplicatePatientActions } from "./DuplicatePatientActions";
import { ItemText } from "./UnsyncedText";

function getDiscardWarning({ kind, baseRevision }: OutboxItem): string {
  return kind === "patient" && baseRevision === null
    ? "This patient, with their drafts and notes, will be removed from this phone."
    : "The changes that were not synced will be lost.";
}

type Props = { item: OutboxItem };

export function UnsyncedItemCard({ item }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const failure = useAppSelector(({ outbox }) => outbox.failures[item.id]);
  const isWaiting = useAppSelector((state) => isWaitingForPatient(state, item));
  const retry = useRetryableTask((id: string) => dispatch(retryItem(id)));

  const { describeItem, openEditor, isAppendOnly } = getOutboxKindDefinition(item.kind);
  const { title, text } = describeItem(item);
  const { patientName } = getItemPatient(item);
  const { rejection } = item;
  const failureMessage = retry.error ? getErrorMessage(retry.error) : failure?.message;
  // No editor opens without its patient. A saved note that was not refused may be on the server.
  const isEditable =
    rejection?.code !== "not_found" && (!isAppendOnly || item.isHeld || rejection !== null);

  return (
    <Card
      role="article"
      title={patientName}
      subtitle={`${title}\nWritten ${formatTimestamp(item.writtenAt, utcOffsetMinutes, language)}`}
      action={
        <DiscardButton
          warning={getDiscardWarning(item)}
          onDiscard={() => dispatch(discardItem(item))}
        />
      }
    >
      {rejection && <AlertCard tone="danger" title="Could not sync" message={rejection.message} />}
      {!rejection && failureMessage !== undefined && (
        <AlertCard tone="warning" title="Rubrica will try again" message={failureMessage} />
      )}
      {isWaiting && !item.isHeld && (
        <Badge icon="time-outline" label="Syncs after its new patient" />
      )}
      {text ? <ItemText text={text} /> : null}
      {item.kind === "patient" && rejection?.existingId && (
        <DuplicatePatientActions item={item} existingId={rejection.existingId} />
      )}
      <Row wrap>
        {(rejection || failureMessage !== undefined) && (
          <Button
            grow
            compact
            variant="tinted"
            label="Retry"
            isLoading={retry.isRunning}
            onPress={() => retry.runTask(item.id)}
          />
        )}
        {openEditor && isEditable && (
          <Button
            grow
            compact
            variant="tinted"
            label="Edit"
            onPress={() => openEditor(item, navigation)}
          />
        )}
        {text ? <CopyTextButton text={joinParts([patientName, title, text], "\n")} /> : null}
        {canMoveItem(item) && !rejection?.existingId && (
          <Button
            grow
            compact
            variant="outlined"
            label="Move to a patient"
            onPress={() => navigation.navigate("MoveWork", { itemId: item.id })}
          />
        )}
      </Row>
    </Card>
  );
}
