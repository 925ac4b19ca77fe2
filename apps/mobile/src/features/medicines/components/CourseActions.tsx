import { useNavigation } from "@react-navigation/native";
import { isActiveCourse, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import type { MainNavigation } from "../../../types/navigation";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import { isAdverseReaction } from "../describeCourse";
import { useRenewal } from "../hooks/useRenewal";
import { CourseCorrections } from "./CourseCorrections";
import { MarkCourseButton } from "./MarkCourseButton";

type Props = { patientId: string; course: Course; courseName: string };

export function CourseActions({ patientId, course, courseName }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const navigation = useNavigation<MainNavigation>();
  const renewCourses = useRenewal(patientId);
  const isPatientDeceased = Boolean(useLocalPatient(patientId)?.deathDate);
  const target = { patientId, courseId: course.id };
  const markProps = { ...target, courseName };
  const isPast = !isActiveCourse(course) && course.status !== "upcoming";
  const wasTolerated = isPast && !isAdverseReaction(course);

  function renderStopButton(action: "stop" | "recordStop" | "recordReaction"): ReactElement {
    const isLaterReaction = action === "recordReaction";
    return (
      <Button
        compact
        variant="outlined"
        label={t(`actions.${action}`)}
        accessibleName={t(`actionName.${action}`, { name: courseName })}
        onPress={() => navigation.navigate("StopMedicine", { ...target, isLaterReaction })}
      />
    );
  }

  return (
    <>
      {course.status === "unstated" && (
        <>
          <MarkCourseButton {...markProps} type="finish" />
          <MarkCourseButton {...markProps} type="continue" />
        </>
      )}
      {course.status === "current" && course.needsReview && (
        <MarkCourseButton {...markProps} type="continue" needsReview />
      )}
      {wasTolerated && !isPatientDeceased && (
        <Button
          compact
          variant="tinted"
          label={t("actions.prescribeAgain")}
          accessibleName={t("actionName.prescribeAgain", { name: courseName })}
          onPress={() => renewCourses([course])}
        />
      )}
      <CourseCorrections patientId={patientId} course={course} courseName={courseName} />
      {wasTolerated && course.status !== "not-started" && renderStopButton("recordReaction")}
      {course.status === "ended" && renderStopButton("recordStop")}
      {!isPast && renderStopButton("stop")}
    </>
  );
}
