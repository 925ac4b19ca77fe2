import { z } from "zod";
import type { FieldRow, FieldValue, FieldValues } from "./content";
import type { FieldDefinition } from "./definition";

/** `HH:mm`. It also accepts "9:15" and "9h15". */
export const timeSchema = z
  .string()
  .trim()
  .overwrite((time) => time.replace(/h/i, ":").replace(/^\d:/, "0$&"))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/);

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
