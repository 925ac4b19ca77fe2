import { formatShortDate, joinParts, type Language, type Localized } from "../common";
import type { MedicineChange } from "../documents";
import {
  getEndType,
  type CourseChange,
  type EndType,
  type InstructionChange,
} from "./courseChange";
import { isOutsideCourse, type Course } from "./medicine";
import { formatDosage, formatWholeCourseName } from "./medicineLines";

type ChangeWording = {
  labels: Record<MedicineChange["type"], string>;
  instructions: Record<InstructionChange, string>;
  outside: string;
  formatStart: (date: string) => string;
  formatEnds: (date: string) => Record<EndType, string>;
  formatOtherDoses: (doses: string[]) => string;
};

const WORDING: Localized<ChangeWording> = {
  en: {
    labels: {
      new: "New",
      renewed: "Renewed",
      changed: "Dose changed",
      added: "Added",
      corrected: "Corrected",
      ends: "Ends",
      review: "Awaits review",
      removed: "Removed",
      resumed: "Continues",
    },
    instructions: { changed: "instructions changed", removed: "instructions removed" },
    outside: "prescribed elsewhere",
    formatStart: (date) => `starts on ${date}`,
    formatEnds: (date) => ({
      "not-started": "will not start",
      continuous: "continuous use",
      unstated: "duration not stated",
      stopped: `stopped on ${date}`,
      ended: `ended on ${date}`,
      ends: `ends on ${date}`,
    }),
    formatOtherDoses: (doses) => `beside ${doses.join(" and ")}`,
  },
  // Nouns and verbs, because an adjective would have to agree with the drug's name.
  "pt-BR": {
    labels: {
      new: "Início",
      renewed: "Renovação",
      changed: "Dose alterada",
      added: "Dose adicional",
      corrected: "Correção",
      ends: "Termina",
      review: "Aguarda revisão",
      removed: "Sai da lista",
      resumed: "Continua",
    },
    instructions: { changed: "instruções alteradas", removed: "instruções removidas" },
    outside: "prescrição externa",
    formatStart: (date) => `começa em ${date}`,
    formatEnds: (date) => ({
      "not-started": "não vai começar",
      continuous: "uso contínuo",
      unstated: "duração não informada",
      stopped: `uso suspenso em ${date}`,
      ended: `terminou em ${date}`,
      ends: `termina em ${date}`,
    }),
    formatOtherDoses: (doses) => `além de ${doses.join(" e ")}`,
  },
};

/** `formatDosage` names the strengths only of a taper that has several. */
function formatStrengthAndDosage(course: Course, language: Language): string {
  const hasOneStrength = course.steps.every(({ strength }) => strength === course.strength);
  return joinParts([hasOneStrength && course.strength, formatDosage(course, language)], ", ");
}

function joinDistinct(texts: string[]): string {
  return [...new Set(texts)].join("; ");
}

export function describeChange(change: CourseChange, language: Language): MedicineChange {
  const { type, course } = change;
  const { startDate, endDate } = course;
  const wording = WORDING[language];
  const regimenChange = joinDistinct(change.regimenChanges.map((text) => text[language]));
  const otherDoses = change.otherDoses.map((dose) => formatStrengthAndDosage(dose, language));
  return {
    type,
    label: wording.labels[type],
    medicineName: formatWholeCourseName(course),
    detail: joinParts([
      regimenChange,
      formatDosage(course, language),
      course.status === "upcoming" && wording.formatStart(formatShortDate(startDate, language)),
      wording.formatEnds(formatShortDate(endDate ?? startDate, language))[getEndType(course)],
      isOutsideCourse(course) && wording.outside,
      joinDistinct(change.instructionChanges.map((key) => wording.instructions[key])),
      otherDoses.length > 0 && wording.formatOtherDoses(otherDoses),
    ]),
    regimenChange,
    startDate,
    endDate,
  };
}
