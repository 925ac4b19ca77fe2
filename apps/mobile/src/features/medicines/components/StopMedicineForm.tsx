import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { showToast } from "../../../components/feedback/Toast";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useIsOffline, useToday } from "../../../store/hooks";
import { describeRegimenStart } from "../describeCourse";
import { useStopMedicineForm, type StopTarget } from "../hooks/useStopMedicineForm";
import { CourseQuestion } from "./CourseQuestion";
import { CourseSummary } from "./CourseSummary";
import { MedicineFormScreen } from "./MedicineFormScreen";
import { StopReasonFields } from "./StopReasonFields";

const SCOPE_OPTIONS = [
  { value: "medicine", label: "Every dose" },
  { value: "course", label: "Only this dose" },
] as const;

const LATER_OPTIONS = [
  { value: "ended", label: "Also ended" },
  { value: "restarted", label: "Restarted then" },
] as const;

const UPCOMING_OPTIONS = [
  { value: "ended", label: "Call it off" },
  { value: "kept", label: "Keep it" },
] as const;

type Props = { patient: Patient; target: StopTarget };

export function StopMedicineForm({ patient, target }: Props): ReactElement {
  const { medicine, course, isLaterReaction } = target;
  const navigation = useNavigation();
  const today = useToday();
  const isOffline = useIsOffline();
  const { form, questions, submission } = useStopMedicineForm(patient, target, closeForm);
  const { control, formState } = form;
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);
  const { field: scope } = useController({ control, name: "scope" });
  const { field: date } = useController({ control, name: "date" });
  const { field: laterAnswer } = useController({ control, name: "laterPrescriptions" });
  const { field: upcomingAnswer } = useController({ control, name: "upcomingCourses" });
  const laterDates = new Set(questions.laterCourses.map(({ startDate }) => startDate).sort());

  function closeForm(message: string): void {
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  return (
    <MedicineFormScreen
      header={
        <ScreenHeader
          title={isLaterReaction ? "Record a reaction" : "Stop medicine"}
          subtitle={patient.name}
        />
      }
      formState={formState}
      submission={submission}
      submitButton={
        <Button
          variant="danger"
          label={isLaterReaction ? "Save reaction" : "Stop medicine"}
          isLoading={formState.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      {isOffline && (
        <AlertCard
          tone="warning"
          title={`${isLaterReaction ? "Saving" : "Stopping"} needs a connection`}
          message="An allergy that you add here is still saved on this phone."
        />
      )}
      <Card>
        {(scope.value === "medicine" ? medicine.courses : [course]).map((stoppedCourse) => (
          <CourseSummary
            key={stoppedCourse.id}
            course={stoppedCourse}
            today={today}
            startText={describeRegimenStart(stoppedCourse, medicine)}
          />
        ))}
        {medicine.courses.length > 1 && course.status !== "upcoming" && (
          <ChoiceChips
            label="What stops"
            options={SCOPE_OPTIONS}
            value={scope.value}
            onChange={scope.onChange}
          />
        )}
      </Card>
      <Card>
        <StopReasonFields control={control} patient={patient} isLaterReaction={isLaterReaction} />
        <DateTimeField
          mode="date"
          label={isLaterReaction ? "Noticed on" : "Stopped on"}
          hint="The prescription itself does not change."
          value={date.value ?? null}
          error={formState.errors.date?.message}
          onChange={(newDate) => date.onChange(newDate ?? today)}
        />
        {laterDates.size > 0 && (
          <CourseQuestion title="Prescribed again after that day" courses={[]}>
            <AppText>
              On {[...laterDates].map((laterDate) => formatShortDate(laterDate)).join(", ")}
            </AppText>
            <ChoiceChips
              label="Also ended, or restarted then?"
              hint={laterAnswer.value ? undefined : "With no answer, that prescription stands."}
              options={LATER_OPTIONS}
              value={laterAnswer.value}
              onChange={laterAnswer.onChange}
            />
          </CourseQuestion>
        )}
        {questions.upcomingCourses.length > 0 && (
          <CourseQuestion title="Upcoming" courses={questions.upcomingCourses}>
            <ChoiceChips
              label="Call it off too, or keep it?"
              options={UPCOMING_OPTIONS}
              value={upcomingAnswer.value}
              error={formState.errors.upcomingCourses?.message}
              onChange={upcomingAnswer.onChange}
            />
          </CourseQuestion>
        )}
      </Card>
      {confirmationSheet}
    </MedicineFormScreen>
  );
}
