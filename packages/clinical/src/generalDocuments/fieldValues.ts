import type { FieldRow, FieldValue, FieldValues } from "./content";
import type { FieldDefinition } from "./definition";

// A draft may hold a value of the wrong type. The readers treat it as empty; validation names it.

export function readText(value: FieldValue | undefined): string {
  return typeof value === "string" ? value : "";
}

export function readStrings(value: FieldValue | undefined): string[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === "string") : [];
}

export function readRows(value: FieldValue | undefined): FieldRow[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === "object") : [];
}

export function hasValue(value: FieldValue | undefined): boolean {
  if (typeof value === "string") return value.trim() !== "";
  return Array.isArray(value) ? value.length > 0 : value === true;
}

export function isFieldApplicable({ condition }: FieldDefinition, fields: FieldValues): boolean {
  return !condition || condition.values.includes(readText(fields[condition.key]));
}

/** Applies `changes` to `field`, and removes the values that a filled `field` excludes. */
export function applyFieldChanges(
  fields: FieldValues,
  field: FieldDefinition,
  changes: FieldValues,
): FieldValues {
  const removedKeys = hasValue(changes[field.key]) ? (field.excludedKeys ?? []) : [];
  const keptEntries = Object.entries(fields).filter(([key]) => !removedKeys.includes(key));
  return { ...Object.fromEntries(keptEntries), ...changes };
}
