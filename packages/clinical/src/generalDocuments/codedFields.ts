import { calendarDateSchema, formatLongDate, type Language } from "../common";
import type { FieldValue } from "./content";
import type { FieldDefinition } from "./definition";
import { readStrings, readText, timeSchema } from "./fieldValues";

// Dates, times and choices hold no typed text, so each language words them from one stored code.

/** Empty when `value` is not valid for `field`. */
export function readFieldCode(
  field: FieldDefinition,
  value: FieldValue | undefined,
): string | string[] {
  switch (field.type) {
    case "date":
      return calendarDateSchema.safeParse(value).data ?? "";
    case "time":
      return timeSchema.safeParse(value).data ?? "";
    case "choice":
      return field.options.find((option) => option.value === value)?.value ?? "";
    case "multiChoice":
      return field.options
        .map((option) => option.value)
        .filter((optionValue) => readStrings(value).includes(optionValue));
    default:
      return "";
  }
}

export function formatFieldCode(
  field: FieldDefinition,
  code: string | string[],
  language: Language,
): string {
  if (field.type === "choice" || field.type === "multiChoice") {
    return field.options
      .filter(({ value }) => value === code || readStrings(code).includes(value))
      .map(({ label, wording }) => (wording ?? label)[language])
      .join("\n");
  }
  const text = readText(code);
  return field.type === "date" && text ? formatLongDate(text, language) : text;
}
