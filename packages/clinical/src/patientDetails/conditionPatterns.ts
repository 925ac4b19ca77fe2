import type { Condition } from "../conditions";
import { createLiteralPattern } from "./textPatterns";

/** Matches each name as it was recorded, and each ICD code with or without its dot. */
export function createConditionPattern(conditions: readonly Condition[]): string {
  return createLiteralPattern(
    conditions.flatMap(({ name, icdCode }) =>
      icdCode ? [name, icdCode, icdCode.replace(".", "")] : [name],
    ),
  );
}
