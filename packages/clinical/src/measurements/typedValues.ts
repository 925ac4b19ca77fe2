import { z } from "zod";
import {
  addSchemaIssue,
  hasVisibleText,
  joinParts,
  lineSchema,
  type Language,
  type LocalizedFieldErrors,
} from "../common";
import {
  findMeasurementCode,
  findMeasurementDefinition,
  getCatalogMeasurement,
  MEASUREMENT_DEFINITIONS,
} from "./catalog";
import { formatMeasurementName } from "./formatting";
import {
  createListedNameMessage,
  createUnitMessage,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  MESSAGES,
} from "./messages";
import { parseQuantity } from "./parseQuantity";
import { findUnitExponent } from "./units";
import type { MeasuredValue, Measurement } from "./values";

/** A form's values, unfinished ones included. It changes no text. */
export const typedValuesSchema = z.array(
  z.object({ code: z.string(), value: z.string(), unit: z.string().optional() }),
);
export type TypedValue = z.output<typeof typedValuesSchema>[number];

type TypedMeasurement = Omit<TypedValue, "value">;

/** `code` is a code or a name of the catalogue, and anything else names a custom measurement. */
export function resolveMeasurement({ code, unit = "" }: TypedMeasurement): Measurement {
  const catalogCode = findMeasurementCode(code);
  return catalogCode ? getCatalogMeasurement(catalogCode) : { code, unit, isCustom: true };
}

export function toTypedValue({ code, unit, isCustom }: Measurement, value: string): TypedValue {
  return isCustom ? { code, value, unit } : { code, value };
}

/** Keyed by `code` or `unit`. */
export function validateMeasurement({ code, unit = "" }: TypedMeasurement): LocalizedFieldErrors {
  const catalogCode = findMeasurementCode(code);
  if (catalogCode) {
    const definition = MEASUREMENT_DEFINITIONS[catalogCode];
    if (definition.isDerived) return { code: MESSAGES.derived };
    const isConvertible = unit === "" || findUnitExponent(definition, unit) !== undefined;
    return isConvertible ? {} : { unit: createUnitMessage(unit, definition) };
  }
  if (!hasVisibleText(code)) return { code: MESSAGES.missingName };
  if (code.length > MAX_NAME_LENGTH) return { code: MESSAGES.longName };
  if (!hasVisibleText(unit)) return { unit: MESSAGES.missingUnit };
  return unit.length > MAX_UNIT_LENGTH ? { unit: MESSAGES.longUnit } : {};
}

/** A field takes numbers in its measurement's unit, so a listed name cannot have another. */
function validateFieldName({ code, unit }: Required<TypedMeasurement>): LocalizedFieldErrors {
  const definition = findMeasurementDefinition(resolveMeasurement({ code }));
  const hasOtherUnit = definition && unit !== "" && findUnitExponent(definition, unit) !== 0;
  return hasOtherUnit
    ? { code: createListedNameMessage(unit) }
    : validateMeasurement({ code, unit });
}

/** A measurement that a professional names, with its unit. */
export const namedMeasurementSchema = z
  .object({ code: lineSchema, unit: lineSchema })
  .superRefine((measurement, context) => {
    for (const [fieldName, message] of Object.entries(validateFieldName(measurement))) {
      addSchemaIssue(context, message, [fieldName]);
    }
  })
  .transform(resolveMeasurement);

type ParsedValues = {
  /** Only those that have no error. */
  values: MeasuredValue[];
  /** Keyed like `values.0.value`. */
  errors: LocalizedFieldErrors;
};

/** A blank value is a field that was left empty, and is skipped. */
export function parseTypedValues(typedValues: TypedValue[]): ParsedValues {
  const parsed: ParsedValues = { values: [], errors: {} };
  for (const [index, typedValue] of typedValues.entries()) {
    if (!hasVisibleText(typedValue.value)) continue;
    const measurement = resolveMeasurement(typedValue);
    const [measurementError] = Object.entries(validateMeasurement(typedValue));
    const { quantity, error } = parseQuantity(measurement, typedValue.value, typedValue.unit);
    if (measurementError) {
      const [fieldName, message] = measurementError;
      parsed.errors[`values.${index}.${fieldName}`] = message;
    } else if (error) {
      parsed.errors[`values.${index}.value`] = error;
    } else {
      parsed.values.push({ ...measurement, ...quantity });
    }
  }
  return parsed;
}

export function listFilledValues(typedValues: TypedValue[]): TypedValue[] {
  return typedValues.filter(({ value }) => hasVisibleText(value));
}

/** "Blood pressure 13x8 · Weight 72", exactly as typed. */
export function formatTypedValues(typedValues: TypedValue[], language: Language): string {
  const texts = listFilledValues(typedValues).map(({ code, value, unit }) =>
    joinParts([formatMeasurementName({ code }, language), value.trim(), unit], " "),
  );
  return joinParts(texts);
}
