import { toNestErrors } from "@hookform/resolvers";
import { localizeFieldErrors, toFieldErrors } from "@rubrica/clinical/common";
import type { FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";
import { getLanguage } from "../i18n/language";

/** Validates a form with `schema`, and words its errors in the app's language. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const { data, error } = schema.safeParse(values);
    if (!error) return { values: data, errors: {} };
    const messages = localizeFieldErrors(toFieldErrors(error.issues), getLanguage());
    const errors = Object.entries(messages).map(
      ([path, message]) => [path, { type: "validate", message }] as const,
    );
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}
