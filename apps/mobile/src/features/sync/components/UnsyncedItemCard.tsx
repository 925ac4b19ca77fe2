import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
import { describeFailure, localizeRejection } from "../uploadErrors";
import { CopyTextButton } from "./CopyTextButton";
import { DiscardButton } from "./DiscardButton";
import { DuplicatePatientActions } from "./DuplicatePatientActions";
import { UnsyncedText } from "./UnsyncedText";

type Props = { item: OutboxItem };

export function UnsyncedItemCard({ item }: Props): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const failure = useAppSelector(({ outbox }) => outbox.failures[item.id]);
  const isWaiting = useAppSelector((state) => isWaitingForPatient(state, item));
  const retry = useRetryableTask((id: string) => dispatch(retryItem(id)));

  const { describeItem, openEditor, isAppendOnly } = getOutboxKindDefinition(item.kind);
  const { title, text } = describeItem(item, language);
  const { patientName } = getItemPatient(item);
  const rejection = item.rejection && localizeRejection(item.rejection, language);
  const writingTime = formatTimestamp(item.writtenAt, utcOffsetMinutes, language);
  const isNewPatient = item.kind === "patient" && item.baseRevision === null;
  const failureMessage = retry.error
    ? getErrorMessage(retry.error)
    : failure && describeFailure(failure, language);
  // No editor opens without its patient. A saved note that was not refused may be on the server.
  const isEditable =
    rejection?.code !== "not_found" && (!isAppendOnly || item.isHeld || rejection !== null);

  return (
    <Card
      role="article"
      title={patientName}
      subtitle={`${title}\n${t("itemCard.writtenAt", { time: writingTime })}`}
      action={
        <DiscardButton
          warning={
            isNewPatient ? t("discardSheet.newPatientWarning") : t("discardSheet.changesWarning")
          }
          onDiscard={() => dispatch(discardItem(item))}
        />
      }
    >
      {rejection && (
        <AlertCard tone="danger" title={t("itemCard.rejected")} message={rejection.message} />
      )}
      {!rejection && failureMessage !== undefined && (
        <AlertCard tone="warning" title={t("itemCard.willRetry")} message={failureMessage} />
      )}
      {isWaiting && !item.isHeld && (
        <Badge icon="time-outline" label={t("itemCard.waitsForPatient")} />
      )}
      {text ? <UnsyncedText text={text} /> : null}
      {item.kind === "patient" && rejection?.existingId && (
        <DuplicatePatientActions item={item} existingId={rejection.existingId} />
      )}
      <Row wrap>
        {(rejection || failureMessage !== undefined) && (
          <Button
            grow
            compact
            variant="tinted"
            label={t("common:actions.retry")}
            isLoading={retry.isRunning}
            onPress={() => retry.runTask(item.id)}
          />
        )}
        {openEditor && isEditable && (
          <Button
            grow
            compact
            variant="tinted"
            label={t("common:actions.edit")}
            onPress={() => openEditor(item, navigation)}
          />
        )}
        {text ? <CopyTextButton text={joinParts([patientName, title, text], "\n")} /> : null}
        {canMoveItem(item) && !rejection?.existingId && (
          <Button
            grow
            compact
            variant="outlined"
            label={t("move.title")}
            onPress={() => navigation.navigate("MoveWork", { itemId: item.id })}
          />
        )}
      </Row>
    </Card>
  );
}
