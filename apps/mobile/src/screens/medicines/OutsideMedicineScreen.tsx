import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/Toast";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { MedicineFormScreen } from "../../features/medicines/components/MedicineFormScreen";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { ItemFields } from "../../features/prescriptions/components/ItemFields";
import { QuestionTile } from "../../features/prescriptions/components/QuestionTile";
import { useOutsideMedicineForm } from "../../features/prescriptions/hooks/useOutsideMedicineForm";
import { FormTextField } from "../../forms/FormTextField";
import { useLeaveGuard } from "../../forms/useLeaveGuard";
import type { MainScreenProps } from "../../types/navigation";

export function OutsideMedicineScreen({
  navigation,
  route,
}: MainScreenProps<"OutsideMedicine">): ReactElement {
  const { t } = useTranslation("medicines");
  const { patientId } = route.params;
  const { patient } = usePatient(patientId);
  const { form, itemProps, question, answerQuestion, submission } = useOutsideMedicineForm(
    patientId,
    closeForm,
  );
  const { control, formState } = form;
  const { field: startDate } = useController({ control, name: "startDate" });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    showToast(t("outside.saved"));
    navigation.goBack();
  }

  return (
    <MedicineFormScreen
      header={
        <ScreenHeader title={t("course.outside")} subtitle={patient && getDisplayName(patient)} />
      }
      formState={formState}
      submission={submission}
      submitButton={
        <Button
          label={t("outside.save")}
          isLoading={formState.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="prescriber"
          label={t("outside.prescriber")}
          placeholder={t("outside.prescriberPlaceholder")}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
        <DateTimeField
          mode="date"
          label={t("outside.startDate")}
          value={startDate.value ?? null}
          error={formState.errors.startDate?.message}
          onChange={startDate.onChange}
        />
      </Card>
      <Card title={t("outside.medicine")} subtitle={t("outside.hint")}>
        <ItemFields {...itemProps}>
          {question && (
            <QuestionTile
              question={question}
              error={itemProps.errors.relationToCurrent}
              onAnswer={answerQuestion}
            />
          )}
        </ItemFields>
      </Card>
      {confirmationSheet}
    </MedicineFormScreen>
  );
}
