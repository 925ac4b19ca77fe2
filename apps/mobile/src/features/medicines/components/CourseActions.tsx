import { useNavigation } from "@react-navigation/native";
import { isActiveCourse, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import type { MainNavigation } from "../../../types/navigation";
import { useRenewal } from "../hooks/useRenewal";
import { isAdverseReaction } from "../stoppedCourses";
import { CourseCorrections } from "./CourseCorrections";
import { MarkCourseButton } from "./MarkCourseButton";

type Props = { patientId: string; course: Course; courseName: string };

export function CourseActions({ patientId, course, courseName }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const renewCourses = useRenewal(patientId);
  const target = { patientId, courseId: course.id };
  const stopLabel = course.status === "ended" ? "Record a stop" : "Stop";
  return (
    <>
      {course.status === "unstated" && (
        <>
          <MarkCourseButton {...target} courseName={courseName} type="finish" label="Finished" />
          <MarkCourseButton
            {...target}
            courseName={courseName}
            type="continue"
            label="Continuous"
          />
        </>
      )}
      {course.status === "current" && course.needsReview && (
        <MarkCourseButton {...target} courseName={courseName} type="continue" label="Still taken" />
      )}
      {!isActiveCourse(course) && !isAdverseReaction(course) && (
        <Button
          compact
          variant="tinted"
          label="Prescribe again"
          accessibleName={`Prescribe again: ${courseName}`}
          onPress={() => renewCourses([course])}
        />
      )}
      <CourseCorrections patientId={patientId} course={course} courseName={courseName} />
      {(isActiveCourse(course) || course.status === "ended") && (
        <Button
          compact
          variant="outlined"
          label={stopLabel}
          accessibleName={`${stopLabel} ${courseName}`}
          onPress={() => navigation.navigate("StopMedicine", target)}
        />
      )}
    </>
  );
}
