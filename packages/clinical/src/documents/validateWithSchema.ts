import type { z } from "zod";
import { toFieldErrors, type LocalizedFieldErrors } from "../common";

/** The errors that the server would report: those of `schema`, and of `validate` on the parsed values. */
export function validateWithSchema<Values>(
  schema: z.ZodType<Values>,
  values: Values,
  validate: (values: Values) => LocalizedFieldErrors,
): LocalizedFieldErrors {
  const { data: parsedValues, error } = schema.safeParse(values);
  return { ...validate(parsedValues ?? values), ...toFieldErrors(error?.issues ?? []) };
}
