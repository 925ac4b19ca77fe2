import { z } from "zod";
import { formatShortDate, type Language } from "../../common";
import type { SignedPlan } from "../../dentistry";
import type { RowText } from "../../documents";
import { defineEvent } from "../definition";

const WORDING = {
  en: {
    archived: "Treatment plan archived",
    restored: "Treatment plan restored",
    formatPlanName: (date: string) => `Plan of ${date}`,
  },
  "pt-BR": {
    archived: "Plano de tratamento arquivado",
    restored: "Plano de tratamento restaurado",
    formatPlanName: (date: string) => `Plano de ${date}`,
  },
};

export const planFactsSchema = z.object({
  type: z.literal("plan"),
  planId: z.uuid(),
  firstPlanId: z.uuid(),
  planDate: z.iso.date(),
  isArchived: z.boolean(),
});
type PlanFacts = z.output<typeof planFactsSchema>;

export function buildPlanFacts(
  { id, firstPlanId, date }: SignedPlan,
  isArchived: boolean,
): PlanFacts {
  return { type: "plan", planId: id, firstPlanId, planDate: date, isArchived };
}

function describeMark({ planDate, isArchived }: PlanFacts, language: Language): RowText {
  const { archived, restored, formatPlanName } = WORDING[language];
  return {
    label: isArchived ? archived : restored,
    summary: formatPlanName(formatShortDate(planDate, language)),
  };
}

export const planDefinition = defineEvent({
  factsSchema: planFactsSchema,
  filterLabel: { en: "Archived plan", "pt-BR": "Plano arquivado" },
  section: "documents",
  describe: describeMark,

  buildLines(mark, language) {
    const { label, summary } = describeMark(mark, language);
    return { title: label, details: [summary] };
  },
});

export const planEntrySchema = planDefinition.entrySchema;
export type PlanHistoryEntry = z.output<typeof planEntrySchema>;
