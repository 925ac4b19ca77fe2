import {
  formatLongDate,
  joinParts,
  type CalendarDate,
  type Language,
  type Localized,
} from "../common";
import { getLastCoveredDay, type ItemDates, type PrescriptionItem } from "../documents";
import { getKindDefinition } from "../generalDocuments";
import {
  isDocumentEntry,
  isEnteredInError,
  type AllergyHistoryEntry,
  type DocumentHistoryEntry,
  type HistoryEntry,
  type MedicineHistoryEntry,
  type NoteHistoryEntry,
} from "../history";
import { stopReasonSchema } from "./medicine";
import { formatCoursePeriod, formatRegimen } from "./medicineLines";
import { STOP_REASON_LABELS } from "./wording";

const ENGLISH_WORDING = {
  prescription: "Prescription",
  exam: "Exam request",
  certificate: "Certificate",
  visit: "Visit",
  call: "Call",
  procedure: "Procedure",
  tooth: "tooth",
  teeth: "teeth",
  addendum: "Addendum",
  withdrawn: "Entry withdrawn",
  allergies: "Allergies updated",
  allergyAdded: "Added",
  allergyRemoved: "Removed",
  noKnownAllergies: "No known allergies",
  stopped: "Stopped",
  resumed: "Stop undone",
  reaction: "Reaction recorded",
  "reaction-removed": "Reaction removed",
  outside: "Prescribed elsewhere",
  removed: "Removed from medicines",
};
type EntryWording = typeof ENGLISH_WORDING;

const ENTRY_WORDING: Localized<EntryWording> = {
  en: ENGLISH_WORDING,
  "pt-BR": {
    prescription: "Receita",
    exam: "Solicitação de exames",
    certificate: "Atestado",
    visit: "Consulta",
    call: "Telefonema",
    procedure: "Procedimento",
    tooth: "dente",
    teeth: "dentes",
    addendum: "Adendo",
    withdrawn: "Registro retirado",
    allergies: "Alergias atualizadas",
    allergyAdded: "Incluída",
    allergyRemoved: "Removida",
    noKnownAllergies: "Sem alergias conhecidas",
    stopped: "Suspenso",
    resumed: "Suspensão desfeita",
    reaction: "Reação registrada",
    "reaction-removed": "Reação removida",
    outside: "Prescrito por outro profissional",
    removed: "Removido dos medicamentos",
  },
};

type EntryText = { title: string; details: string[] };

export function getDocumentTypeName(
  { type, kind }: DocumentHistoryEntry,
  language: Language,
): string {
  return type === "other" ? getKindDefinition(kind).title[language] : ENTRY_WORDING[language][type];
}

function describeDocumentEntry(entry: DocumentHistoryEntry, language: Language): EntryText {
  const title = language === "en" ? entry.label : getDocumentTypeName(entry, language);
  return { title, details: [entry.summary] };
}

function describeNoteEntry(entry: NoteHistoryEntry, language: Language): EntryText {
  const wording = ENTRY_WORDING[language];
  // The note may be another patient's, and the reason for withdrawing it may name them.
  if (isEnteredInError(entry)) return { title: wording.withdrawn, details: [] };

  const toothLabel = entry.teeth.length === 1 ? wording.tooth : wording.teeth;
  const site = entry.teeth.length > 0 && `${toothLabel} ${entry.teeth.join(", ")}`;
  const subject = joinParts([wording[entry.category], site], ", ");
  const addenda = entry.amendments.map(
    ({ date, text }) => `${wording.addendum}, ${formatLongDate(date, language)}: ${text}`,
  );
  return { title: subject, details: [entry.summary, ...addenda] };
}

function describeAllergyEntry(entry: AllergyHistoryEntry, wording: EntryWording): EntryText {
  const { added, removed, noKnownAllergies } = entry;
  const changes = [
    added.length > 0 && `${wording.allergyAdded}: ${added.join(", ")}`,
    removed.length > 0 && `${wording.allergyRemoved}: ${removed.join(", ")}`,
    noKnownAllergies && wording.noKnownAllergies,
  ];
  return { title: wording.allergies, details: [joinParts(changes, "; ")] };
}

/** The timeline stores a stop as `formatStopReason` wrote it in English. */
function translateStopSummary(summary: string, language: Language): string {
  const reason = stopReasonSchema.options.find((option) => {
    const label = STOP_REASON_LABELS.en[option];
    return summary === label || summary.startsWith(`${label} (`);
  });
  if (!reason) return summary;
  return summary.replace(STOP_REASON_LABELS.en[reason], STOP_REASON_LABELS[language][reason]);
}

function formatOutsidePeriod(period: ItemDates, language: Language): string {
  return formatCoursePeriod({ ...period, status: "current" }, language);
}

/** The timeline row of an outside medicine, with the dates that it was recorded with. */
export function summarizeOutsideMedicine(
  item: PrescriptionItem,
  startDate: CalendarDate,
  prescriber: string | null,
): Pick<MedicineHistoryEntry, "summary" | "period"> {
  const period = {
    startDate,
    endDate: item.continuousUse ? null : getLastCoveredDay(item, startDate),
  };
  return {
    period,
    summary: joinParts([formatOutsidePeriod(period, "en"), formatRegimen(item), prescriber]),
  };
}

function translateMedicineSummary(
  { summary, period }: MedicineHistoryEntry,
  language: Language,
): string {
  if (!period) return translateStopSummary(summary, language);
  return summary.replace(formatOutsidePeriod(period, "en"), formatOutsidePeriod(period, language));
}

function buildEntryText(entry: HistoryEntry, language: Language): EntryText {
  const wording = ENTRY_WORDING[language];
  if (isDocumentEntry(entry)) return describeDocumentEntry(entry, language);
  if (entry.type === "note") return describeNoteEntry(entry, language);
  if (entry.type === "allergy") return describeAllergyEntry(entry, wording);
  return {
    title: `${wording[entry.action]}: ${entry.medicineName}`,
    details: [translateMedicineSummary(entry, language)],
  };
}

/** A timeline entry as it is printed in a letter or an export. */
export function describeHistoryEntry(entry: HistoryEntry, language: Language): EntryText {
  const { title, details } = buildEntryText(entry, language);
  return { title, details: details.filter(Boolean) };
}
