import { formatLongDate, isolateDirection, joinParts, type Language } from "../common";
import { formatLongPartialDate } from "../conditions";
import {
  formatDuration,
  formatFrequency,
  formatStepsName,
  type PrescriptionItem,
} from "../documents";
import { isOutsideCourse, type Course, type RecalledPeriod } from "./medicine";
import { COURSE_WORDING, STOP_REASON_LABELS } from "./wording";

type Regimen = Pick<PrescriptionItem, "dose" | "route" | "frequency" | "asNeeded">;

/** "Losartan 50 mg" */
export function formatMedicineName(item: Pick<PrescriptionItem, "drugName" | "strength">): string {
  return joinParts([item.drugName, item.strength], " ");
}

/** Names a taper by all its steps, where `formatMedicineName` names today's. */
export function formatWholeCourseName(course: Course): string {
  return formatStepsName(course.steps.length > 0 ? course.steps : [course]);
}

/** "Losartan 50 mg, Losartan 25 mg". Doses that share a name are told apart by dose and frequency. */
export function formatDoseNames(courses: Course[]): string {
  const names = courses.map((course) => {
    const name = formatMedicineName(course);
    const isAmbiguous = courses.some(
      (other) =>
        formatMedicineName(other) === name &&
        (other.dose !== course.dose || other.frequency !== course.frequency),
    );
    return isAmbiguous ? `${name} (${joinParts([course.dose, course.frequency], ", ")})` : name;
  });
  return [...new Set(names)].join(", ");
}

/** "1 tablet · Oral · Once a day" */
export function formatRegimen(item: Regimen, language: Language, separator?: string): string {
  return joinParts([item.dose, item.route, formatFrequency(item, language)], separator);
}

/** "50 mg, 1 tablet, Once a day": what tells apart the doses of one medicine. */
export function formatStrengthAndDose(
  item: PrescriptionItem,
  language: Language,
  separator = ", ",
): string {
  return joinParts([item.strength, item.dose, formatFrequency(item, language)], separator);
}

/** "Adverse reaction (dry cough)", or an empty string for a course that was not stopped. */
export function formatStopReason(
  { stopReason, stopNote }: Pick<Course, "stopReason" | "stopNote">,
  language: Language,
): string {
  if (!stopReason) return "";
  const label = STOP_REASON_LABELS[language][stopReason];
  if (!stopNote) return label;
  return stopReason === "other" ? stopNote : `${label} (${stopNote})`;
}

/** Lower-cases a value in sentence case, such as "Once a day". "IV" and "Tablet XR" stay as typed. */
function toMidSentenceCase(text: string): string {
  return /^[A-Z][^A-Z]+$/.test(text) ? text.toLowerCase() : text;
}

function joinPhrases(phrases: string[]): string {
  return joinParts(
    phrases.map((phrase) => isolateDirection(toMidSentenceCase(phrase))),
    ", ",
  );
}

function formatInstructions({ instructions }: PrescriptionItem): string {
  return isolateDirection(instructions.replace(/\s+/g, " ").trim().replace(/\.$/, ""));
}

/** The steps that were or will be taken: a taper that was stopped has fewer than were signed. */
function listReachedSteps({ steps, endDate, status }: Course): PrescriptionItem[] {
  return steps.filter(
    ({ startDate }) => endDate === null || startDate <= endDate || status === "not-started",
  );
}

function hasOneProduct({ steps, strength, form }: Course): boolean {
  return steps.every((step) => step.strength === strength && step.form === form);
}

/** "1 tablet, oral, once a day", or each step of a taper with its duration. */
export function formatDosage(
  course: Course,
  language: Language,
  { includesInstructions = false } = {},
): string {
  const isTaper = course.steps.length > 0;
  const parts = (isTaper ? listReachedSteps(course) : [course]).map((step) => {
    const dosage = joinPhrases([
      ...(hasOneProduct(course)
        ? []
        : [joinParts([step.strength, toMidSentenceCase(step.form)], " ")]),
      step.dose,
      step.route,
      formatFrequency(step, language),
      isTaper && !step.continuousUse ? formatDuration(step, language) : "",
    ]);
    return joinParts([dosage, includesInstructions && formatInstructions(step)], " – ");
  });
  return parts.join(`; ${COURSE_WORDING[language].nextStep} `);
}

/** "Losartan 50 mg, tablet". A taper of several products has only the drug's name. */
export function formatCourseProduct(course: Course): string {
  if (!hasOneProduct(course)) return isolateDirection(course.drugName);
  const name = joinParts([course.drugName, course.strength].map(isolateDirection), " ");
  return joinParts([name, joinPhrases([course.form])], ", ");
}

/** The whole regimen: "Methotrexate 2.5 mg, tablet: 6 tablets, oral, at bedtime – Saturdays only" */
export function formatCourseLine(course: Course, language: Language): string {
  const dosage = formatDosage(course, language, { includesInstructions: true });
  return joinParts([formatCourseProduct(course), dosage], ": ");
}

function formatSource(course: Course, language: Language): string {
  // Nobody recorded who prescribed a past medicine.
  if (!isOutsideCourse(course) || course.recalledPeriod) return "";
  return joinParts([COURSE_WORDING[language].outside, course.prescriber], ": ");
}

/** "2019 to March 2021", or "Until 2021" when the start is unknown. */
export function formatRecalledPeriod(
  { start, end }: RecalledPeriod,
  language: Language,
  formatDate = formatLongPartialDate,
): string {
  const wording = COURSE_WORDING[language];
  const endText = formatDate(end, language);
  if (start === null) return wording.formatRecalledEnd(endText);
  return start === end ? endText : wording.formatPeriod(formatDate(start, language), endText);
}

/** The dates of `course`. A course that never had a duration has only its start. */
export function formatCoursePeriod(
  course: Pick<Course, "status" | "startDate" | "endDate" | "recalledPeriod">,
  language: Language,
): string {
  if (course.recalledPeriod) return formatRecalledPeriod(course.recalledPeriod, language);
  const wording = COURSE_WORDING[language];
  const start = formatLongDate(course.startDate, language);
  const hasUnknownEnd = course.status === "unstated" || course.status === "finished";
  if (hasUnknownEnd || course.endDate === course.startDate) return start;
  if (course.endDate === null) {
    return course.status === "upcoming" ? wording.formatFrom(start) : wording.formatSince(start);
  }
  return wording.formatPeriod(start, formatLongDate(course.endDate, language));
}

function formatStatus(course: Course, language: Language): string {
  const wording = COURSE_WORDING[language];
  switch (course.status) {
    case "current":
    case "upcoming":
      if (course.continuousUse || course.steps.at(-1)?.continuousUse) return wording.continuousUse;
      return course.endDate ? "" : wording.unstatedDuration;
    case "not-started":
      return wording.notStarted;
    case "ended":
      return course.endedByDeath ? wording.endedByDeath : wording.ended;
    case "unstated":
      return wording.unstatedDuration;
    case "finished":
      if (course.recalledPeriod) return wording.ended;
      return wording.formatFinished(formatLongDate(course.endDate ?? course.startDate, language));
    case "stopped":
      return `${wording.stopped}: ${formatStopReason(course, language)}`;
    default:
      return wording[course.status];
  }
}

/** How `course` stands or why it ended, and who prescribed it if that was someone else. */
export function formatCourseOutcome(course: Course, language: Language): string {
  const review = course.needsReview && COURSE_WORDING[language].needsReview;
  const laterReason = course.status !== "stopped" && formatStopReason(course, language);
  return joinParts(
    [formatStatus(course, language), laterReason, review, formatSource(course, language)],
    "; ",
  );
}
