import {
  formatLongDate,
  isolateDirection,
  joinParts,
  mapNestedTexts,
  type CalendarDate,
  type Language,
} from "../common";
import { formatLongPartialDate, type Condition } from "../conditions";
import {
  createConditionBlocks,
  createLatestValuesBlock,
  formatLatestValues,
} from "../generalDocuments";
import { listLatestValues, type MeasurementSeries } from "../measurements";
import {
  compareByStart,
  formatCourseOutcome,
  formatCoursePeriod,
  getReactionDate,
  formatCourseProduct,
  formatDosage,
  formatMedicineName,
  isPastCourse,
  listAllMedicines,
  listTreatmentPeriods,
  REACTION_GRADE_LABELS,
  type MedicineList,
  type TreatmentPeriod,
} from "../medicines";
import { formatAllergies, formatGuardian } from "../patients";
import {
  createPrintout,
  type Printout,
  type PrintoutBlock,
  type PrintoutContext,
} from "../printouts";
import { EXPORT_SECTIONS, type ExportOptions, type ExportSection } from "./exportOptions";
import { EXPORT_WORDING } from "./exportWording";

type ExportedRecord = {
  medicines: MedicineList;
  /** With the private ones. Empty, like `seriesList`, when its section is not chosen. */
  conditions: Condition[];
  seriesList: MeasurementSeries[];
  /** True when the timeline lists a file. */
  hasFiles: boolean;
  /** Says where the files are. By default, that they are left out. */
  fileDetails?: string;
};

function formatExportPeriod(options: ExportOptions, language: Language): string {
  const wording = EXPORT_WORDING[language];
  const from = options.from && formatLongDate(options.from, language);
  const to = options.to && formatLongDate(options.to, language);
  if (from) return to ? wording.formatPeriod(from, to) : wording.formatPeriodStart(from);
  return to ? wording.formatPeriodEnd(to) : wording.wholeRecord;
}

/** Tells the reader what the export leaves out. */
function buildScopeBlock(
  options: ExportOptions & { fileDetails?: string },
  today: CalendarDate,
  language: Language,
): PrintoutBlock {
  const wording = EXPORT_WORDING[language];
  const sectionNames = EXPORT_SECTIONS.filter((section) => options.sections.includes(section)).map(
    (section) => wording.sections[section],
  );
  const fields = [
    { label: wording.period, value: formatExportPeriod(options, language) },
    { label: wording.includedSections, value: sectionNames.join(", ") },
  ].filter(({ value }) => value);
  if (options.sections.includes("documents")) {
    const value = wording.documentDetails[options.documentDetail];
    fields.push({ label: wording.sections.documents, value });
  }
  if (options.sections.includes("files"))
    fields.push({
      label: wording.sections.files,
      value: options.fileDetails ?? wording.fileDetails,
    });
  fields.push({ label: wording.exportDate, value: formatLongDate(today, language) });
  return { type: "fields", title: null, fields };
}

function buildPeriodBlocks(
  title: string,
  periods: TreatmentPeriod[],
  language: Language,
): PrintoutBlock[] {
  const items = periods.map((period) => ({
    text: formatCourseProduct(period),
    details: [
      formatDosage(period, language, { includesInstructions: !isPastCourse(period) }),
      joinParts(
        [formatCoursePeriod(period, language), formatCourseOutcome(period, language)],
        "; ",
      ),
    ].filter(Boolean),
  }));
  return items.length > 0 ? [{ type: "list", title, ordered: false, items }] : [];
}

function buildReactionBlocks({ reactions }: MedicineList, language: Language): PrintoutBlock[] {
  const items = mapNestedTexts(reactions, isolateDirection).map((reaction) => ({
    text: formatMedicineName(reaction),
    details: [
      joinParts([
        formatLongPartialDate(getReactionDate(reaction), language),
        reaction.grade && REACTION_GRADE_LABELS[language][reaction.grade],
        reaction.note,
      ]),
    ],
  }));
  const title = EXPORT_WORDING[language].reactions;
  return items.length > 0 ? [{ type: "list", title, ordered: false, items }] : [];
}

/** Reactions and current medicines always print; past ones print when they overlap the period. */
function buildMedicineBlocks(
  list: MedicineList,
  { from, to }: ExportOptions,
  language: Language,
): PrintoutBlock[] {
  const wording = EXPORT_WORDING[language];
  const periods = listAllMedicines(list).flatMap(listTreatmentPeriods);
  const current = periods.filter((period) => period.status === "current");
  const unstated = periods.filter((period) => period.status === "unstated");
  const upcoming = periods.filter((period) => period.status === "upcoming");
  const past = periods
    .filter(isPastCourse)
    .filter(({ startDate }) => !to || startDate <= to)
    .filter(({ endDate }) => !from || !endDate || endDate >= from)
    .sort((first, second) => compareByStart(second, first));

  // The patient may be taking a medicine of no stated duration, so “None recorded” would mislead.
  const currentBlocks: PrintoutBlock[] =
    current.length > 0 || unstated.length > 0
      ? buildPeriodBlocks(wording.currentMedicines, current, language)
      : [{ type: "text", title: wording.currentMedicines, text: wording.noMedicines }];
  return [
    ...buildReactionBlocks(list, language),
    ...currentBlocks,
    ...buildPeriodBlocks(wording.unstatedMedicines, unstated, language),
    ...buildPeriodBlocks(wording.upcomingMedicines, upcoming, language),
    ...buildPeriodBlocks(wording.pastMedicines, past, language),
  ];
}

/** The last value of the period and the one before it. The timeline prints every one. */
function buildResultBlocks(
  seriesList: MeasurementSeries[],
  { from, to }: ExportOptions,
  language: Language,
): PrintoutBlock[] {
  const seriesInPeriod = seriesList.map((series) => ({
    ...series,
    points: series.points.filter(({ date }) => (!from || date >= from) && (!to || date <= to)),
  }));
  const lines = formatLatestValues(listLatestValues(seriesInPeriod), language);
  const block = createLatestValuesBlock(lines, language);
  return block ? [block] : [];
}

/** What the export prints above its timeline. */
export function buildHistoryPrintout(
  { medicines, conditions, seriesList, hasFiles, fileDetails }: ExportedRecord,
  options: ExportOptions,
  context: PrintoutContext,
): Printout {
  const language = context.professional.documentLanguage;
  const wording = EXPORT_WORDING[language];

  const statedConditions = conditions.filter(
    ({ isPrivate }) => options.includePrivate || !isPrivate,
  );
  const resultBlocks = buildResultBlocks(seriesList, options, language);
  // These are named only when they print: an empty "Conditions" would say that there are none.
  const isEmptySection: Partial<Record<ExportSection, boolean>> = {
    conditions: statedConditions.length === 0,
    results: resultBlocks.length === 0,
    files: !hasFiles,
  };
  const sections = options.sections.filter((section) => !isEmptySection[section]);

  const blocks = [buildScopeBlock({ ...options, sections, fileDetails }, context.today, language)];
  if (options.sections.includes("allergies")) {
    const text = formatAllergies(mapNestedTexts(context.patient, isolateDirection), language);
    blocks.push({ type: "text", title: wording.sections.allergies, text, boxed: true });
  }
  blocks.push(...createConditionBlocks(statedConditions, language));
  if (options.sections.includes("notes") && context.patient.notes) {
    blocks.push({ type: "text", title: wording.patientNotes, text: context.patient.notes });
  }
  if (options.sections.includes("medicines")) {
    blocks.push(...buildMedicineBlocks(medicines, options, language));
  }
  blocks.push(...resultBlocks);

  const printout = createPrintout(wording.title, blocks, context);
  const guardian = formatGuardian(mapNestedTexts(context.patient, isolateDirection));
  if (guardian) printout.patient.details.push({ label: wording.guardian, value: guardian });
  return printout;
}
