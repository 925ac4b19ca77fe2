import type { CalendarDate } from "@rubrica/clinical/common";
import {
  createMedicineRow,
  type Medicine,
  type MedicineSummary,
  type MedicineRowParts,
} from "@rubrica/clinical/medicines";

type Section = "current" | "unstated" | "upcoming" | "past";

/** A row repeats the fields of its first course, which would double what a read has to parse. */
type StoredSummary = Omit<MedicineSummary, Section | "today"> & Record<Section, MedicineRowParts[]>;

function toRowParts(medicine: Medicine): MedicineRowParts {
  const { key, courses, earlierCourses, earlierCourseCount } = medicine;
  return { key, courses, earlierCourses, earlierCourseCount };
}

export function serializeSummary(summary: MedicineSummary): string {
  const stored: StoredSummary = {
    current: summary.current.map(toRowParts),
    unstated: summary.unstated.map(toRowParts),
    upcoming: summary.upcoming.map(toRowParts),
    past: summary.past.map(toRowParts),
    pastCount: summary.pastCount,
    reactions: summary.reactions,
  };
  return JSON.stringify(stored);
}

/** `json` needs no validation, since only the code that wrote it reads it; see `SOURCE_HASH`. */
export function parseSummary(json: string, today: CalendarDate): MedicineSummary {
  const stored = JSON.parse(json) as StoredSummary;
  return {
    today,
    current: stored.current.flatMap(createMedicineRow),
    unstated: stored.unstated.flatMap(createMedicineRow),
    upcoming: stored.upcoming.flatMap(createMedicineRow),
    past: stored.past.flatMap(createMedicineRow),
    pastCount: stored.pastCount,
    reactions: stored.reactions,
  };
}
