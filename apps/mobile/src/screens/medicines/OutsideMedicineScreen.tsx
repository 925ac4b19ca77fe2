import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DateTimeField } from "../../components/DateTimeField";
import { FormTextField } from "../../components/FormTextField";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { MedicineFormScreen } from "../../features/medicines/components/MedicineFormScreen";
import { useOutsideMedicineForm } from "../../features/medicines/hooks/useOutsideMedicineForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { ItemFields } from "../../features/prescriptions/components/ItemFields";
import { QuestionTile } from "../../features/prescriptions/components/QuestionTile";
import type { MainScreenProps } from "../../types/navigation";

export function OutsideMedicineScreen({
  navigation,
  route,
}: MainScreenProps<"OutsideMedicine">): ReactElement {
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
    showToast("Medicine recorded");
    navigation.goBack();
  }

  return (
    <MedicineFormScreen
      header={<ScreenHeader title="Prescribed elsewhere" subtitle={patient?.name} />}
      formState={formState}
      submission={submission}
      submitButton={
        <Button
          label="Save medicine"
          isLoading={formState.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="prescriber"
          label="Prescribed by (optional)"
          placeholder="Colleague or hospital"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
        <DateTimeField
          mode="date"
          label="Taking since"
          value={startDate.value ?? null}
          error={formState.errors.startDate?.message}
          onChange={startDate.onChange}
        />
      </Card>
      <Card title="Medicine" subtitle="Only the name is required. It counts in alerts.">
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
