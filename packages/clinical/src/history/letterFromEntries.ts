import type { Condition } from "../conditions";
import {
  createConditionValues,
  createHistoryLetterContent,
  findConditionsField,
  listTickedConditions,
  type FieldValues,
  type GeneralContent,
} from "../generalDocuments";
import type { MedicineList } from "../medicines";
import type { DocumentContext } from "../printouts";
import type { HistoryEntry } from "./entry";
import { buildTreatmentLines } from "./treatmentLines";

/** Empty when `content` already ticks them, so that its list goes on following the record. */
function tickEntryConditions(
  content: GeneralContent,
  entries: HistoryEntry[],
  conditions: Condition[],
): FieldValues {
  const field = findConditionsField(content);
  const tickedConditions = field ? listTickedConditions(field, content.fields, conditions) : [];
  const addedConditions = conditions.filter(
    (condition) =>
      !condition.isPrivate &&
      !tickedConditions.includes(condition) &&
      entries.some((entry) => entry.type === "condition" && entry.conditionId === condition.id),
  );
  if (addedConditions.length === 0) return {};
  return createConditionValues([...tickedConditions, ...addedConditions], conditions);
}

/**
 * A letter that quotes `entries`. A condition's entry ticks that condition instead: quoted text would
 * print without the patient's agreement, and after the condition is made private or removed.
 */
export function createLetterFromEntries(
  kind: "referral" | "report" | "insurer-letter",
  entries: HistoryEntry[],
  medicines: MedicineList,
  context: DocumentContext & { conditions: Condition[] },
): GeneralContent {
  const lines = buildTreatmentLines(
    entries.filter(({ type }) => type !== "condition"),
    medicines,
    context.professional.documentLanguage,
  );
  const content = createHistoryLetterContent(kind, lines, context);
  const ticks = tickEntryConditions(content, entries, context.conditions);
  return { ...content, fields: { ...content.fields, ...ticks } };
}
