import {
  isolateDirection,
  joinParts,
  MAX_LIST_LENGTH,
  type Language,
  type Localized,
} from "../common";
import { formatConditionLine, type Condition } from "../conditions";
import type { FieldValue, FieldValues } from "./content";
import type { FieldOfType } from "./definition";
import { readStrings } from "./fieldValues";

/*
 * `fields.conditions` is true for "every active one that is not private", read from the record at
 * each preview, or the ticked ids. A private one prints only from `privateConditions`, so it loses
 * a tick that it had before. `untickedConditions` tells one that was left out from one added later.
 */

type ConditionsField = FieldOfType<"conditions">;

/** Every field value that the ticks are read from. */
export type ConditionTickValues = Partial<
  Record<"conditions" | "privateConditions" | "untickedConditions", FieldValue>
>;

const RESOLVED_REMARK: Localized = { en: "resolved", "pt-BR": "condição resolvida" };

const REMOVED_MESSAGE: Localized = {
  en: "A ticked condition is no longer in the patient's record.",
  "pt-BR": "Uma condição marcada não está mais no prontuário.",
};

/** True for a condition that a letter to a colleague, or the merge field, takes without a tick. */
export function isStatedByDefault({ status, isPrivate }: Condition): boolean {
  return status === "active" && !isPrivate;
}

/** True while the ticks follow the record, and so would gain a condition that is added later. */
export function followsRecord(field: ConditionsField, fields: ConditionTickValues): boolean {
  return (fields.conditions ?? field.isForColleague) === true;
}

/** The ticked ones of `conditions`, in their order. */
export function listTickedConditions(
  field: ConditionsField,
  fields: ConditionTickValues,
  conditions: Condition[],
): Condition[] {
  return conditions.filter((condition) => {
    if (readStrings(fields.privateConditions).includes(condition.id)) return true;
    if (followsRecord(field, fields)) return isStatedByDefault(condition);
    return !condition.isPrivate && readStrings(fields.conditions).includes(condition.id);
  });
}

/** A record holds more conditions than a field's list. The excess is neither ticked nor unticked. */
function listIds(conditions: Condition[]): string[] {
  return conditions.slice(0, MAX_LIST_LENGTH).map(({ id }) => id);
}

/** The field values that store `tickedConditions` as chosen from `conditions`. */
export function createConditionValues(
  tickedConditions: Condition[],
  conditions: Condition[],
): FieldValues {
  const untickedConditions = conditions.filter((other) => !tickedConditions.includes(other));
  return {
    conditions: listIds(tickedConditions.filter(({ isPrivate }) => !isPrivate)),
    privateConditions: listIds(tickedConditions.filter(({ isPrivate }) => isPrivate)),
    untickedConditions: listIds(untickedConditions.filter(isStatedByDefault)),
  };
}

/** Says how the stored ticks differ from `conditions`, or returns null. */
export function findStaleConditionsProblem(
  field: ConditionsField,
  fields: ConditionTickValues,
  conditions: Condition[],
): Localized | null {
  const tickedIds = [...readStrings(fields.conditions), ...readStrings(fields.privateConditions)];
  const decidedIds = [...tickedIds, ...readStrings(fields.untickedConditions)];
  // An API caller's bare array does not say which list it was chosen from.
  const canTellAdditions =
    field.isForColleague &&
    Array.isArray(fields.conditions) &&
    fields.untickedConditions !== undefined;
  const addedNames = conditions
    .filter((condition) => isStatedByDefault(condition) && !decidedIds.includes(condition.id))
    .map(({ name }) => name)
    .join("; ");
  if (canTellAdditions && addedNames) {
    return {
      en: `The patient's conditions have changed since these were ticked. Not ticked: ${addedNames}.`,
      "pt-BR": `As condições do paciente mudaram depois desta seleção. Sem marcação: ${addedNames}.`,
    };
  }
  const hasRemovedTick = tickedIds.some(
    (tickedId) => !conditions.some(({ id }) => id === tickedId),
  );
  return hasRemovedTick ? REMOVED_MESSAGE : null;
}

export function formatStatedCondition(condition: Condition, language: Language): string {
  const { name, kind, status } = condition;
  const line = formatConditionLine({ ...condition, name: isolateDirection(name) }, language);
  const isResolved = kind === "condition" && status === "resolved";
  return joinParts([line, isResolved && RESOLVED_REMARK[language]], ", ");
}
