import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { isRequestError } from "../api/errors";

/** Shows the API's field errors beside their fields. Returns false when none matches a field. */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries((isRequestError(error) && error.fields) || {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message });
  return fieldErrors.length > 0;
}
