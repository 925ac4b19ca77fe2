import { z } from "zod";
import { joinParts, type CalendarDate, type Language, type Localized } from "../../common";
import { getLastCoveredDay, type PrescriptionItem, type RowText } from "../../documents";
import {
  formatCoursePeriod,
  formatRecalledPeriod,
  formatRegimen,
  formatStopReason,
  recalledPeriodSchema,
  stopReasonSchema,
} from "../../medicines";
import { defineEvent } from "../definition";

const factsSchema = z.object({
  type: z.literal("medicine"),
  /**
   * "resumed" undoes a stop. "reaction" is an adverse reaction to a course that was already over.
   * "outside" is a medicine prescribed elsewhere, "past" one that was entered with its stop, and
   * "removed" undoes either.
   */
  action: z.enum([
    "stopped",
    "resumed",
    "reaction",
    "reaction-removed",
    "outside",
    "past",
    "removed",
  ]),
  medicineName: z.string(),
  /** Id of the prescription item or outside medicine. */
  courseId: z.string(),
  /** For "stopped", "reaction" and "past". */
  stop: z.object({ reason: stopReasonSchema, note: z.string().nullable() }).optional(),
  /** For "outside" and "past". `prescriber` and `period` are for "outside" alone. */
  regimen: z
    .object({ dose: z.string(), route: z.string(), frequency: z.string(), asNeeded: z.boolean() })
    .optional(),
  prescriber: z.string().nullish(),
  /** The dates that the medicine was recorded with. Absent from the entries of the first release. */
  period: z.object({ startDate: z.iso.date(), endDate: z.iso.date().nullable() }).optional(),
  /** For "past". */
  recalledPeriod: recalledPeriodSchema.optional(),
  /** Never stored. An entry that the first release cached has this, and no `stop` or `regimen`. */
  summary: z.string().optional(),
});
type MedicineFacts = z.output<typeof factsSchema>;

const ACTION_LABELS: Record<MedicineFacts["action"], Localized> = {
  stopped: { en: "Stopped", "pt-BR": "Suspenso" },
  resumed: { en: "Stop undone", "pt-BR": "Suspensão desfeita" },
  reaction: { en: "Reaction recorded", "pt-BR": "Reação registrada" },
  "reaction-removed": { en: "Reaction removed", "pt-BR": "Reação removida" },
  outside: { en: "Prescribed elsewhere", "pt-BR": "Prescrito por outro profissional" },
  past: { en: "Past medicine", "pt-BR": "Medicamento anterior" },
  removed: { en: "Removed from medicines", "pt-BR": "Removido dos medicamentos" },
};

function formatSummary(facts: MedicineFacts, language: Language): string {
  const { stop, regimen, prescriber, period, recalledPeriod, summary = "" } = facts;
  if (!stop && !regimen) return summary;
  return joinParts([
    period && formatCoursePeriod({ ...period, status: "current", recalledPeriod: null }, language),
    recalledPeriod && formatRecalledPeriod(recalledPeriod, language),
    regimen && formatRegimen(regimen, language),
    prescriber,
    stop && formatStopReason({ stopReason: stop.reason, stopNote: stop.note }, language),
  ]);
}

function describeMedicineEvent(facts: MedicineFacts, language: Language): RowText {
  return {
    label: `${ACTION_LABELS[facts.action][language]}: ${facts.medicineName}`,
    summary: formatSummary(facts, language),
  };
}

export const medicineDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "Medicine change", "pt-BR": "Mudança de medicamento" },
  section: "medicines",

  describe: describeMedicineEvent,

  buildLines(facts, language) {
    const { label, summary } = describeMedicineEvent(facts, language);
    return { title: label, details: [summary] };
  },
});

export function extractOutsideMedicineFacts(
  item: PrescriptionItem,
  startDate: CalendarDate,
): Pick<MedicineFacts, "regimen" | "period"> {
  const { dose, route, frequency, asNeeded } = item;
  const endDate = item.continuousUse ? null : getLastCoveredDay(item, startDate);
  return { regimen: { dose, route, frequency, asNeeded }, period: { startDate, endDate } };
}
