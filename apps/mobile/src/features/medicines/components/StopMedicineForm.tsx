import { useNavigation } from "@react-navigation/native";
import { formatShortDate } from "@rubrica/clinical/common";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { showToast } from "../../../components/feedback/Toast";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline, useToday } from "../../../store/hooks";
import { describeRegimenStart } from "../describeCourse";
import { useStopMedicineForm, type StopTarget } from "../hooks/useStopMedicineForm";
import { CourseQuestion } from "./CourseQuestion";
import { CourseSummary } from "./CourseSummary";
import { MedicineFormScreen } from "./MedicineFormScreen";
import { StopReasonFields } from "./StopReasonFields";

const SCOPES = ["medicine", "course"] as const;
const LATER_ANSWERS = ["ended", "restarted"] as const;
const UPCOMING_ANSWERS = ["ended", "kept"] as const;

type Props = { patient: Patient; target: StopTarget };

export function StopMedicineForm({ patient, target }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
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
  const laterDates = [...new Set(questions.laterCourses.map(({ startDate }) => startDate))]
    .sort()
    .map((startDate) => formatShortDate(startDate, language));
  const wording = isLaterReaction ? "stopReaction" : "stopCourse";

  function closeForm(addsAllergy: boolean): void {
    const outcome = addsAllergy ? "savedWithAllergy" : "saved";
    allowLeaving();
    showToast(t(`${wording}.${outcome}`, { name: course.drugName }));
    navigation.goBack();
  }

  return (
    <MedicineFormScreen
      header={<ScreenHeader title={t(`${wording}.title`)} subtitle={getDisplayName(patient)} />}
      formState={formState}
      submission={submission}
      submitButton={
        <Button
          variant="danger"
          label={t(`${wording}.submit`)}
          isLoading={formState.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      {isOffline && (
        <AlertCard
          tone="warning"
          title={t(`${wording}.offlineTitle`)}
          message={t("stop.offlineMessage")}
        />
      )}
      <Card>
        {(scope.value === "medicine" ? medicine.courses : [course]).map((stoppedCourse) => (
          <CourseSummary
            key={stoppedCourse.id}
            course={stoppedCourse}
            today={today}
            startText={describeRegimenStart(stoppedCourse, medicine, language)}
          />
        ))}
        {medicine.courses.length > 1 && course.status !== "upcoming" && (
          <ChoiceChips
            label={t("stopScope.question")}
            options={SCOPES.map((value) => ({ value, label: t(`stopScope.${value}`) }))}
            value={scope.value}
            onChange={scope.onChange}
          />
        )}
      </Card>
      <Card>
        <FormProvider {...form}>
          <StopReasonFields
            patient={patient}
            drugName={course.drugName}
            isLaterReaction={isLaterReaction}
          />
        </FormProvider>
        <DateTimeField
          mode="date"
          label={t(`${wording}.date`)}
          hint={t("stop.dateHint")}
          value={date.value ?? null}
          error={formState.errors.date?.message}
          onChange={(newDate) => date.onChange(newDate ?? today)}
        />
        {laterDates.length > 0 && (
          <CourseQuestion title={t("stopLater.title")} courses={[]}>
            <AppText>{t("stopLater.dates", { dates: laterDates.join(", ") })}</AppText>
            <ChoiceChips
              label={t("stopLater.question")}
              hint={laterAnswer.value ? undefined : t("stopLater.hint")}
              options={LATER_ANSWERS.map((value) => ({ value, label: t(`stopLater.${value}`) }))}
              value={laterAnswer.value}
              onChange={laterAnswer.onChange}
            />
          </CourseQuestion>
        )}
        {questions.upcomingCourses.length > 0 && (
          <CourseQuestion title={t("panel.upcoming")} courses={questions.upcomingCourses}>
            <ChoiceChips
              label={t("stopUpcoming.question")}
              options={UPCOMING_ANSWERS.map((value) => ({
                value,
                label: t(`stopUpcoming.${value}`),
              }))}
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
