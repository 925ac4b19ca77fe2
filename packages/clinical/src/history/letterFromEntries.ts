import type { Condition } from "../conditions";
import {
  createConditionValues,
  createHistoryLetterContent,
  createValueTick,
  findConditionsField,
  listTickedConditions,
  type FieldValues,
  type GeneralContent,
} from "../generalDocuments";
import { getSeriesKey, listUnstruckValues, type LatestValue } from "../measurements";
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

function tickEntryValues(entries: HistoryEntry[], latestValues: LatestValue[]): FieldValues {
  const keys = entries
    .flatMap((entry) => (entry.type === "measurement" ? listUnstruckValues(entry) : []))
    .map(getSeriesKey);
  const ticks = latestValues.filter(({ key }) => keys.includes(key)).map(createValueTick);
  return ticks.length > 0 ? { latestValues: ticks } : {};
}

/**
 * A letter that quotes `entries`. Conditions and values are ticked instead: quoted text would print
 * without the patient's agreement, and after they are made private, removed or struck out.
 */
export function createLetterFromEntries(
  kind: "referral" | "report" | "insurer-letter",
  entries: HistoryEntry[],
  medicines: MedicineList,
  context: DocumentContext & { conditions: Condition[]; latestValues: LatestValue[] },
): GeneralContent {
  const lines = buildTreatmentLines(
    entries.filter(({ type }) => type !== "condition" && type !== "measurement"),
    medicines,
    context.professional.documentLanguage,
  );
  const content = createHistoryLetterContent(kind, lines, context);
  const ticks = {
    ...tickEntryConditions(content, entries, context.conditions),
    ...tickEntryValues(entries, context.latestValues),
  };
  return { ...content, fields: { ...content.fields, ...ticks } };
}
