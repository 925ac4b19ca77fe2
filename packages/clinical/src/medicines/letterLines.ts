import { formatLongDate, joinParts, removeDirectionIsolates, type Language } from "../common";
import type { Course } from "./medicine";
import { formatCourseLine, formatCourseOutcome, formatCoursePeriod } from "./medicineLines";
import { COURSE_WORDING } from "./wording";

function formatDates(course: Course, language: Language): string {
  // A taper's steps are counted from its first day, so the reader needs that too.
  if (course.status !== "current" || course.steps.length > 0)
    return formatCoursePeriod(course, language).replace(/^./, (letter) => letter.toLowerCase());
  const { endDate } = course;
  return endDate ? COURSE_WORDING[language].formatUntil(formatLongDate(endDate, language)) : "";
}

/** The whole regimen of an active or upcoming `course`, with its dates and how it stands. */
export function formatLetterLine(course: Course, language: Language): string {
  const remarks = joinParts(
    [formatDates(course, language), formatCourseOutcome(course, language)],
    "; ",
  );
  return `${formatCourseLine(course, language)} (${remarks})`;
}

/** The line by which a letter from the first release stores its tick on `course`. */
export function formatFirstReleaseLine(course: Course, language: Language): string {
  return removeDirectionIsolates(formatLetterLine({ ...course, instructions: "" }, language));
}
