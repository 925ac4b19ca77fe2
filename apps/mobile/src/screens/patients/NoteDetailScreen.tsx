import { isEnteredInError, type NoteAmendment } from "@rubrica/clinical/history";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Row } from "../../components/primitives/Row";
import { AnsweredRequestRow } from "../../features/answers/components/AnsweredRequestRow";
import { useGetNoteQuery } from "../../features/history/api";
import { NoteCard } from "../../features/history/components/NoteCard";
import { UnfinishedItemRow } from "../../features/history/components/UnfinishedItemRow";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useUnsyncedItems } from "../../store/outboxHooks";
import type { MainScreenProps } from "../../types/navigation";

export function NoteDetailScreen({
  navigation,
  route,
}: MainScreenProps<"NoteDetail">): ReactElement {
  const { t } = useTranslation("history");
  const { patientId, noteId } = route.params;
  const { patient } = usePatient(patientId);
  const query = useGetNoteQuery({ patientId, noteId });
  const isUnsynced = useUnsyncedItems().some((item) => item.id === noteId);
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
      header={
        <ScreenHeader title={t("note.title")} subtitle={patient && getDisplayName(patient)} />
      }
      footer={
        canAmend && (
          <Row>
            <Button
              grow
              variant="dangerTinted"
              label={t("note.markAsError")}
              onPress={() => amendNote("error")}
            />
            <Button
              grow
              label={t("note.addendum")}
              accessibleName={t("note.addAddendum")}
              onPress={() => amendNote("addendum")}
            />
          </Row>
        )
      }
    >
      <StaleDataNotice subject={t("note.subject")} query={query} />
      {unfinishedAmendments.map((item) => (
        <UnfinishedItemRow key={item.id} item={item} />
      ))}
      {note ? (
        <NoteCard note={note} />
      ) : (
        <LoadStateCard subject={t("note.subject")} query={query} />
      )}
      <AnsweredRequestRow entry={note} />
      {isUnsynced && (
        <AlertCard
          tone="neutral"
          title={t("note.unsyncedTitle")}
          message={t("note.unsyncedMessage")}
        />
      )}
    </Screen>
  );
}
