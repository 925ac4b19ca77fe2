import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { usePatientForm } from "../hooks/usePatientForm";
import { DuplicatePatientSheet } from "./DuplicatePatientSheet";
import { PatientFormFields } from "./PatientFormFields";
import { StalePatientNotice } from "./StalePatientNotice";

type Props = {
  patientId: string;
  /** The record to edit, or null for a new patient. */
  base: Patient | null;
  onSaved: () => void;
  onOpenExisting: (existingId: string) => void;
  onMerge: (existingId: string) => void;
};

export function PatientForm({
  patientId,
  base,
  onSaved,
  onOpenExisting,
  onMerge,
}: Props): ReactElement {
  const { t } = useTranslation("patients");
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const scrollRef = useRef<ScrollView>(null);
  const { form, submission, saveAsDifferentPerson, saveForMerge, duplicate, dismissDuplicate } =
    usePatientForm({
      patientId,
      base,
      onSaved: leaveAfterSave,
      onSavedForMerge: leaveForMerge,
    });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  function leaveAfterSave(): void {
    allowLeaving();
    onSaved();
  }

  function leaveForMerge(existingId: string): void {
    allowLeaving();
    onMerge(existingId);
  }

  function openExisting(existingId: string): void {
    dismissDuplicate();
    // The existing record replaces a new patient's form. An edit stays open beneath it.
    if (!base) allowLeaving();
    onOpenExisting(existingId);
  }

  async function savePatient(): Promise<void> {
    await submission.submitForm();
    // A text field scrolls into view when it takes focus; these two cannot take it.
    if (form.getFieldState("birthDate").invalid || form.getFieldState("sex").invalid) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={base ? t("form.editTitle") : t("form.newTitle")}
          subtitle={base ? getDisplayName(base) : undefined}
        />
      }
      footer={
        <SubmitButton
          label={t("form.save")}
          submission={{ ...submission, submitForm: savePatient }}
        />
      }
    >
      {base && <StalePatientNotice patientId={patientId} />}
      <PatientFormFields form={form} deathDate={base?.deathDate} />
      {duplicate && (
        <DuplicatePatientSheet
          duplicate={duplicate}
          enteredAllergies={duplicate.enteredFields}
          onOpenExisting={() => openExisting(duplicate.existingId)}
          onSaveAnyway={saveAsDifferentPerson}
          onMerge={base && !isLocalOnly ? () => saveForMerge(duplicate) : undefined}
          onClose={dismissDuplicate}
        />
      )}
      {confirmationSheet}
    </Screen>
  );
}
