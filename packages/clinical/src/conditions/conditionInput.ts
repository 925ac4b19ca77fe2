import { z } from "zod";
import {
  hasVisibleText,
  toFieldErrors,
  type CalendarDate,
  type LocalizedFieldErrors,
} from "../common";
import {
  conditionFieldsSchema,
  DEFAULT_CONDITION_FIELDS,
  findSinceError,
  typedConditionSchema,
} from "./condition";
import { parsePartialDate } from "./partialDates";

/** A form's unfinished condition, with its texts as typed. */
export const conditionInputSchema = conditionFieldsSchema.extend({
  icdCode: z.string(),
  since: z.string(),
  /** Null until the professional chooses. It then follows the name and the code. */
  isPrivate: z.boolean().nullable(),
});
export type ConditionInput = z.output<typeof conditionInputSchema>;

export const EMPTY_CONDITION_INPUT: ConditionInput = {
  ...DEFAULT_CONDITION_FIELDS,
  icdCode: "",
  since: "",
  isPrivate: null,
};

export function isEmptyConditionInput({ name, icdCode, since }: ConditionInput): boolean {
  return !hasVisibleText(name + icdCode + since);
}

/** Keyed by `name`, `icdCode` and `since`. An empty input lacks its name. */
export function validateConditionInput(
  input: ConditionInput,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): LocalizedFieldErrors {
  const { error } = typedConditionSchema.omit({ isPrivate: true }).safeParse(input);
  const sinceError = findSinceError(parsePartialDate(input.since), limits);
  return { ...toFieldErrors(error?.issues ?? []), ...(sinceError && { since: sinceError }) };
}
