import type { z } from "zod";
import type { FieldErrors } from "../common";

/** The errors that the server would report: those of `schema`, and of `validate` on the parsed values. */
export function validateWithSchema<Values>(
  schema: z.ZodType<Values>,
  values: Values,
  validate: (values: Values) => FieldErrors,
): FieldErrors {
  const { data: parsedValues, error } = schema.safeParse(values);
  const schemaErrors = (error?.issues ?? []).map(
    ({ path, message }) => [path.join("."), message] as const,
  );
  return { ...validate(parsedValues ?? values), ...Object.fromEntries(schemaErrors) };
}
