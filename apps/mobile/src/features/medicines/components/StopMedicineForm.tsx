import { useNavigation } from "@react-navigation/native";
import {
  STOP_REASON_LABELS,
  stopReasonSchema,
  type Course,
  type Medicine,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Checkbox } from "../../../components/Checkbox";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { DateTimeField } from "../../../components/DateTimeField";
import { FormTextField } from "../../../components/FormTextField";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { showToast } from "../../../components/Toast";
import { useLeaveGuard } from "../../../components/useLeaveGuard";
import { useIsOffline, useToday } from "../../../store/hooks";
import { AllergyBadges } from "../../patients/components/AllergyBadges";
import { useStopMedicineForm } from "../hooks/useStopMedicineForm";
import { CourseSummary } from "./CourseSummary";

const REASON_OPTIONS = stopReasonSchema.options.map((value) => ({
  value,
  label: STOP_REASON_LABELS.en[value],
}));

const SCOPE_OPTIONS = [
  { value: "medicine", label: "Every dose" },
  { value: "course", label: "Only this dose" },
] as const;

type Props = { patient: Patient; medicine: Medicine; course: Course };

export function StopMedicineForm({ patient, medicine, course }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isOffline = useIsOffline();
  const { form, submitForm, error } = useStopMedicineForm(patient, course, closeForm);
  const { control, formState } = form;
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);
  const { field: scope } = useController({ control, name: "scope" });
  const { field: reason } = useController({ control, name: "reason" });
  const { field: date } = useController({ control, name: "date" });
  const { field: addsAllergy } = useController({ control, name: "addsAllergy" });
  const isReaction = reason.value === "adverse-reaction";

  function closeForm(message: string): void {
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Stop medicine" subtitle={patient.name} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={submitForm} />
          <Button
            variant="danger"
            label="Stop medicine"
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {isOffline && (
        <AlertCard
          tone="warning"
          title="Stopping needs a connection"
          message="An allergy that you add here is still saved on this phone."
        />
      )}
      <Card>
        {(scope.value === "medicine" ? medicine.courses : [course]).map((stoppedCourse) => (
          <CourseSummary key={stoppedCourse.id} course={stoppedCourse} today={today} />
        ))}
        {medicine.courses.length > 1 && (
          <ChoiceChips
            label="What stops"
            options={SCOPE_OPTIONS}
            value={scope.value}
            onChange={scope.onChange}
          />
        )}
      </Card>
      <Card>
        <ChoiceChips
          label="Reason"
          options={REASON_OPTIONS}
          value={reason.value}
          error={formState.errors.reason?.message}
          onChange={(newReason) => {
            reason.onChange(newReason);
            if (newReason !== "adverse-reaction") addsAllergy.onChange(false);
          }}
        />
        {isReaction && (
          <Checkbox
            label="Add to allergies"
            hint="Later prescriptions will raise an alert."
            isChecked={addsAllergy.value}
            onChange={addsAllergy.onChange}
          />
        )}
        {addsAllergy.value && (
          <>
            <AllergyBadges patient={patient} />
            <FormTextField
              control={control}
              name="allergyTag"
              label="New allergy"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          </>
        )}
        <FormTextField
          control={control}
          name="note"
          label={reason.value === "other" ? "Details" : "Details (optional)"}
          placeholder={isReaction ? "Rash, cough, nausea" : undefined}
          autoComplete="off"
          enterKeyHint="done"
        />
        <DateTimeField
          mode="date"
          label="Stopped on"
          hint="The prescription itself does not change."
          value={date.value ?? null}
          error={formState.errors.date?.message}
          onChange={date.onChange}
        />
      </Card>
      {confirmationSheet}
    </Screen>
  );
}
