import { z } from "zod";
import {
  foldText,
  hasVisibleText,
  toFieldErrors,
  type CalendarDate,
  type Language,
  type LocalizedFieldErrors,
} from "../common";
import {
  conditionFieldsSchema,
  DEFAULT_CONDITION_FIELDS,
  findSinceError,
  typedConditionSchema,
  type ConditionFields,
} from "./condition";
import { parseIcdCode } from "./icdCodes";
import { formatShortPartialDate, parsePartialDate } from "./partialDates";
import { isUsuallyPrivate } from "./sensitivity";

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

export function isPrivateInput({ name, icdCode, isPrivate }: ConditionInput): boolean {
  return isPrivate ?? isUsuallyPrivate({ name, icdCode: parseIcdCode(icdCode) });
}

/** Throws unless `input` is valid. */
export function parseConditionInput(input: ConditionInput): ConditionFields {
  return typedConditionSchema.parse({ ...input, isPrivate: isPrivateInput(input) });
}

export function toConditionInput(condition: ConditionFields, language: Language): ConditionInput {
  const { name, kind, icdCode, since, status, isPrivate } = condition;
  // Where privacy was never in question, a new name can still suggest it.
  const isPrivacyChosen = isPrivate || isUsuallyPrivate(condition);
  return {
    name,
    kind,
    icdCode: icdCode ?? "",
    since: since ? formatShortPartialDate(since, language) : "",
    status,
    isPrivate: isPrivacyChosen ? isPrivate : null,
  };
}

/** Drops the code, which was given for the earlier name, unless only case or accents changed. */
export function renameConditionInput(input: ConditionInput, name: string): ConditionInput {
  return { ...input, name, icdCode: foldText(name) === foldText(input.name) ? input.icdCode : "" };
}
