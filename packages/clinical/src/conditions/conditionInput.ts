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
  type Condition,
  type ConditionFields,
} from "./condition";
import { findDuplicateCondition } from "./duplicates";
import { parseIcdCode } from "./icdCodes";
import { formatShortPartialDate, parsePartialDate } from "./partialDates";
import { isUsuallyPrivate } from "./sensitivity";

/** A form's unfinished condition, with its texts as typed. */
export const conditionInputSchema = conditionFieldsSchema.extend({
  icdCode: z.string(),
  since: z.string(),
  /** Null until the professional chooses. It then follows the name and the code. */
  isPrivate: z.boolean().nullable(),
  /** A repeat of a private condition would reveal it, so this suggests privacy too. */
  hasPrivateDuplicate: z.boolean().default(false),
});
export type ConditionInput = z.output<typeof conditionInputSchema>;

export const EMPTY_CONDITION_INPUT: ConditionInput = {
  ...DEFAULT_CONDITION_FIELDS,
  icdCode: "",
  since: "",
  isPrivate: null,
  hasPrivateDuplicate: false,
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

export function isPrivateInput(input: ConditionInput): boolean {
  const diagnosis = { name: input.name, icdCode: parseIcdCode(input.icdCode) };
  return input.isPrivate ?? (input.hasPrivateDuplicate || isUsuallyPrivate(diagnosis));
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
    hasPrivateDuplicate: false,
  };
}

/** The code, and a declined privacy, were for the earlier name. Case and accents do not count. */
export function renameConditionInput(input: ConditionInput, name: string): ConditionInput {
  if (foldText(name) === foldText(input.name)) return { ...input, name };
  return { ...input, name, icdCode: "", isPrivate: input.isPrivate || null };
}

export function inheritPrivacy(
  input: ConditionInput,
  otherConditions: Condition[],
): ConditionInput {
  const privateDuplicate = findDuplicateCondition(
    { name: input.name, icdCode: parseIcdCode(input.icdCode) },
    otherConditions.filter(({ isPrivate }) => isPrivate),
  );
  return { ...input, hasPrivateDuplicate: privateDuplicate !== undefined };
}
