import { useNavigation } from "@react-navigation/native";
import { formatShortDate, isolateDirection, joinParts } from "@rubrica/clinical/common";
import { isEmptyVisit } from "@rubrica/clinical/history";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { AddAnotherActions } from "../../wizard/components/AddAnotherActions";
import { useVisitForm, type VisitSource } from "../hooks/useVisitForm";
import { useWaitingDrafts } from "../hooks/useWaitingDrafts";
import { LastVisitCard } from "./LastVisitCard";
import { StorageFailureNotice } from "./StorageFailureNotice";
import { VisitFields } from "./VisitFields";

/** One visit: a note's text, values, a condition and files, of which any one is enough. */
export function NoteForm(source: VisitSource): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const today = useToday();
  const { patient } = source;
  const waitingDrafts = useWaitingDrafts(patient.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();
  const form = useVisitForm(source, scrollToFirstError);
  const { visit, uploads, isSaving } = form;
  const isEmpty = isEmptyVisit(visit);
  const hasFailedFile = !isSaving && visit.files.some(({ id }) => id in uploads.errors);

  async function saveAndLeave(leaveForm: () => void): Promise<void> {
    Keyboard.dismiss();
    const outcome = await form.saveVisit();
    if (!outcome) return;
    showToast(outcome === "synced" ? t("noteForm.saved") : t("noteForm.savedOnPhone"));
    if (navigation.isFocused()) leaveForm();
  }

  function submitVisit(): void {
    // Nothing is left once the file that failed has been removed.
    if (isEmpty && (form.hasSavedRecords || uploads.storedCount > 0)) navigation.goBack();
    else void saveAndLeave(navigation.goBack);
  }

  function startDocument(): void {
    // A conflict copy beside its original would be one document signed twice.
    const todaysDrafts = waitingDrafts.filter(
      (draft) => draft.date === today && !draft.conflictCopyAt,
    );
    const earlierDraftIds = todaysDrafts.map(({ id }) => id).reverse();
    navigation.replace("DocumentWizard", { patientId: patient.id, earlierDraftIds });
  }

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    form.discardVisit();
    navigation.goBack();
  }

  const discardButton = !isEmpty && !isSaving && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t("noteForm.discard")}
      onPress={() => setIsConfirmingDiscard(true)}
    />
  );
  // The date field is at the end, and an unfinished visit may be days old.
  const otherDate = visit.date && visit.date !== today && formatShortDate(visit.date, language);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t("noteForm.title")}
          subtitle={joinParts([otherDate, isolateDirection(patient.name)])}
          action={discardButton}
        />
      }
      footer={
        <>
          <RequestErrorCard error={form.saveError} onRetry={submitVisit} />
          {hasFailedFile && (
            <AlertCard
              tone="danger"
              title={t("noteForm.unsentFiles", { count: visit.files.length })}
            />
          )}
          {form.hasSavedRecords && !isEmpty && (
            <AppText variant="label" color="success" role="status">
              {t("noteForm.partlySaved")}
            </AppText>
          )}
          <AddAnotherActions
            submitLabel={t("noteForm.save")}
            isSubmitting={isSaving || uploads.isPicking}
            onSubmit={submitVisit}
            onAddAnother={isEmpty ? startDocument : () => void saveAndLeave(startDocument)}
          />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={[styles.form, isSaving && styles.locked]}>
        <StorageFailureNotice />
        <LastVisitCard patientId={patient.id} lineCount={4} />
        <FieldErrorContext value={registerErrorView}>
          <VisitFields patient={patient} form={form} onRetry={submitVisit} />
        </FieldErrorContext>
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t("noteForm.discardTitle")}
          message={t("noteForm.discardWarning")}
          confirmLabel={t("common:actions.discard")}
          onConfirm={discardAndLeave}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.sm }, locked: { pointerEvents: "none" } });
