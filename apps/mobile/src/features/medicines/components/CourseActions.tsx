import { useNavigation } from "@react-navigation/native";
import { isActiveCourse, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import type { MainNavigation } from "../../../types/navigation";
import { isAdverseReaction } from "../describeCourse";
import { useRenewal } from "../hooks/useRenewal";
import { CourseCorrections } from "./CourseCorrections";
import { MarkCourseButton } from "./MarkCourseButton";

type Props = { patientId: string; course: Course; courseName: string };

export function CourseActions({ patientId, course, courseName }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const renewCourses = useRenewal(patientId);
  const target = { patientId, courseId: course.id };
  const markProps = { ...target, courseName };
  const isPast = !isActiveCourse(course) && course.status !== "upcoming";
  const wasTolerated = isPast && !isAdverseReaction(course);

  function renderStopButton(label: string, isLaterReaction = false): ReactElement {
    return (
      <Button
        compact
        variant="outlined"
        label={label}
        accessibleName={`${label} ${courseName}`}
        onPress={() => navigation.navigate("StopMedicine", { ...target, isLaterReaction })}
      />
    );
  }

  return (
    <>
      {course.status === "unstated" && (
        <>
          <MarkCourseButton {...markProps} type="finish" label="Finished" />
          <MarkCourseButton {...markProps} type="continue" label="Continuous" />
        </>
      )}
      {course.status === "current" && course.needsReview && (
        <MarkCourseButton {...markProps} type="continue" label="Still taken" />
      )}
      {wasTolerated && (
        <Button
          compact
          variant="tinted"
          label="Prescribe again"
          accessibleName={`Prescribe again: ${courseName}`}
          onPress={() => renewCourses([course])}
        />
      )}
      <CourseCorrections patientId={patientId} course={course} courseName={courseName} />
      {wasTolerated &&
        course.status !== "not-started" &&
        renderStopButton("Record a reaction", true)}
      {course.status === "ended" && renderStopButton("Record a stop")}
      {!isPast && renderStopButton("Stop")}
    </>
  );
}
