import { z } from "zod";
import { joinParts, type Language, type Localized } from "../../common";
import {
  CONDITION_STATUS_LABELS,
  conditionFieldsSchema,
  formatConditionDetails,
  formatConditionLine,
  listChangedFieldNames,
  pickConditionFields,
  type Condition,
  type ConditionFields,
} from "../../conditions";
import { defineEvent } from "../definition";

const factsSchema = z.object({
  type: z.literal("condition"),
  action: z.enum([
    "added",
    "edited",
    "resolved",
    "reactivated",
    "marked-private",
    "unmarked-private",
    "removed",
  ]),
  conditionId: z.uuid(),
  /** The condition's revision and fields after the change. */
  revision: z.int(),
  condition: conditionFieldsSchema,
  /** Its fields before the change. Null for "added" and "removed". */
  previous: conditionFieldsSchema.nullable(),
  /** What later happened to the condition. Each kind is appended once, and stays. */
  amendments: z.array(z.object({ kind: z.enum(["private", "removed"]) })),
});
export type ConditionFacts = z.output<typeof factsSchema>;
type ConditionAction = ConditionFacts["action"];
export type ConditionAmendment = ConditionFacts["amendments"][number];

const TITLES: Record<ConditionFields["kind"], Record<ConditionAction, Localized>> = {
  condition: {
    added: { en: "Condition added", "pt-BR": "Condição incluída" },
    edited: { en: "Condition edited", "pt-BR": "Condição alterada" },
    resolved: { en: "Condition resolved", "pt-BR": "Condição resolvida" },
    reactivated: { en: "Condition active again", "pt-BR": "Condição reativada" },
    "marked-private": { en: "Condition marked private", "pt-BR": "Condição posta em sigilo" },
    "unmarked-private": { en: "Condition no longer private", "pt-BR": "Condição sem sigilo" },
    removed: { en: "Condition removed", "pt-BR": "Condição removida" },
  },
  procedure: {
    added: { en: "Past procedure added", "pt-BR": "Procedimento anterior incluído" },
    edited: { en: "Past procedure edited", "pt-BR": "Procedimento anterior alterado" },
    resolved: { en: "Procedure no longer relevant", "pt-BR": "Procedimento sem relevância atual" },
    reactivated: { en: "Procedure relevant again", "pt-BR": "Procedimento relevante de novo" },
    "marked-private": { en: "Procedure marked private", "pt-BR": "Procedimento posto em sigilo" },
    "unmarked-private": { en: "Procedure no longer private", "pt-BR": "Procedimento sem sigilo" },
    removed: { en: "Past procedure removed", "pt-BR": "Procedimento anterior removido" },
  },
};

const WORDING: Localized<Record<"previous" | "withdrawn", string>> = {
  en: { previous: "Before", withdrawn: "Entry withdrawn" },
  "pt-BR": { previous: "Antes", withdrawn: "Registro retirado" },
};

function getAction(condition: ConditionFields, previous: ConditionFields | null): ConditionAction {
  if (!previous) return "added";
  const changedNames = listChangedFieldNames(previous, condition);
  if (changedNames.includes("status")) {
    return condition.status === "resolved" ? "resolved" : "reactivated";
  }
  if (!changedNames.includes("isPrivate")) return "edited";
  return condition.isPrivate ? "marked-private" : "unmarked-private";
}

/** `previous` is null for a new condition. */
export function buildConditionFacts(
  condition: Condition,
  previous: ConditionFields | null,
  action = getAction(condition, previous),
): ConditionFacts {
  return {
    type: "condition",
    action,
    conditionId: condition.id,
    revision: condition.revision,
    condition: pickConditionFields(condition),
    previous: previous && pickConditionFields(previous),
    amendments: [],
  };
}

/** What the title leaves unsaid: the wording that an edit replaced, or a resolved start. */
function formatRemark({ action, condition, previous }: ConditionFacts, language: Language): string {
  if (action === "added" && condition.status === "resolved") {
    return CONDITION_STATUS_LABELS[condition.kind].resolved[language];
  }
  const previousLine = previous && formatConditionLine(previous, language);
  const isReworded = previousLine && previousLine !== formatConditionLine(condition, language);
  return isReworded ? `${WORDING[language].previous}: ${previousLine}` : "";
}

function isRemoved({ action, amendments }: ConditionFacts): boolean {
  return action === "removed" || amendments.some(({ kind }) => kind === "removed");
}

export const conditionDefinition = defineEvent({
  factsSchema,
  filterLabel: { en: "Condition", "pt-BR": "Condição" },
  section: "conditions",

  describe(facts, language) {
    const { action, condition } = facts;
    return {
      label: TITLES[condition.kind][action][language],
      summary: joinParts([
        condition.name,
        formatConditionDetails(condition, language),
        formatRemark(facts, language),
      ]),
    };
  },

  buildLines(facts, language) {
    // A removed condition may be another patient's.
    if (isRemoved(facts)) return { title: WORDING[language].withdrawn, details: [] };

    const { action, condition } = facts;
    const parts = [formatConditionLine(condition, language), formatRemark(facts, language)];
    return { title: TITLES[condition.kind][action][language], details: [joinParts(parts, ". ")] };
  },

  // The code as people type it, without its dot.
  listSearchTexts: ({ condition }) => [condition.icdCode?.replace(".", "") ?? ""],

  isVoid: isRemoved,

  isPrivate: ({ condition, previous, amendments }) =>
    condition.isPrivate ||
    previous?.isPrivate === true ||
    amendments.some(({ kind }) => kind === "private"),
});

export const conditionEntrySchema = conditionDefinition.entrySchema;
