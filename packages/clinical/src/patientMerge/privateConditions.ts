import { findDuplicateCondition, type Condition } from "../conditions";
import type { MergedPair } from "./fields";

function listRepeatsOfPrivate(conditions: Condition[], otherConditions: Condition[]): Condition[] {
  const privateConditions = otherConditions.filter(({ isPrivate }) => isPrivate);
  return conditions.filter(
    (condition) => !condition.isPrivate && findDuplicateCondition(condition, privateConditions),
  );
}

/** The conditions of either record that would disclose what the other one keeps private. */
export function listConditionsToMakePrivate(pair: MergedPair<Condition[]>): Condition[] {
  return [
    ...listRepeatsOfPrivate(pair.kept, pair.duplicate),
    ...listRepeatsOfPrivate(pair.duplicate, pair.kept),
  ];
}
