import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@rubrica/clinical/common";
import { createDoseChangeBody, createRenewalBody, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import type { MainNavigation } from "../../../types/navigation";
import { CourseSummary } from "./CourseSummary";
import { TaperSteps } from "./TaperSteps";

type Props = { patientId: string; course: Course; today: CalendarDate; onClose: () => void };

/** The whole of a current or upcoming course, with what can be done to it. */
export function CourseSheet({ patientId, course, today, onClose }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const navigation = useNavigation<MainNavigation>();
  const hasStarted = course.status !== "upcoming";

  function prescribeCourse({ isDoseChange }: { isDoseChange: boolean }): void {
    onClose();
    const initialBody = isDoseChange
      ? createDoseChangeBody(course, today)
      : createRenewalBody([course]);
    navigation.navigate("DocumentWizard", { patientId, initialBody, isDoseChange });
  }

  function stopCourse(): void {
    onClose();
    navigation.navigate("StopMedicine", { patientId, courseId: course.id, isLaterReaction: false });
  }

  return (
    <Sheet title={course.drugName} onClose={onClose}>
      <CourseSummary course={course} today={today} />
      <TaperSteps course={course} today={today} />
      <Row>
        <Button grow variant="outlined" label={t("actions.stop")} onPress={stopCourse} />
        {hasStarted && (
          <Button
            grow
            variant="outlined"
            label={t("courseSheet.renew")}
            onPress={() => prescribeCourse({ isDoseChange: false })}
          />
        )}
      </Row>
      {hasStarted && (
        <Button
          label={t("courseSheet.changeDose")}
          onPress={() => prescribeCourse({ isDoseChange: true })}
        />
      )}
    </Sheet>
  );
}
