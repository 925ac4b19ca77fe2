import {
  formatLongDate,
  formatNumber,
  formatShortDate,
  joinParts,
  type Language,
  type Localized,
} from "../common";
import { findMeasurementDefinition } from "./catalog";
import type { MeasurementPoint } from "./series";
import type { Comparator, MeasuredQuantity, MeasuredValue, Measurement } from "./values";

/** Screens use "short", and whatever is printed "long". */
type DateStyle = "short" | "long";

const DATE_FORMATTERS = { short: formatShortDate, long: formatLongDate };

const COMPARATOR_SIGNS: Record<Comparator, string> = {
  "<": "<",
  "<=": "≤",
  ">=": "≥",
  ">": ">",
};

const DERIVATION_WORDING: Localized<Record<"from" | "and" | "years" | "female" | "male", string>> =
  {
    en: { from: "From", and: "and", years: "years", female: "female", male: "male" },
    "pt-BR": {
      from: "A partir de",
      and: "e",
      years: "anos",
      female: "sexo feminino",
      male: "sexo masculino",
    },
  };

/** "Blood pressure". A custom name is never translated. */
export function formatMeasurementName(
  measurement: Omit<Measurement, "unit">,
  language: Language,
): string {
  return findMeasurementDefinition(measurement)?.name[language] ?? measurement.code;
}

/** "BP", for a tile or a chip. */
export function formatMeasurementShortName(
  measurement: Omit<Measurement, "unit">,
  language: Language,
): string {
  const shortName = findMeasurementDefinition(measurement)?.shortName;
  return shortName?.[language] ?? formatMeasurementName(measurement, language);
}

/** "mmHg", a score's "/27", or nothing for a ratio. */
export function formatMeasurementUnit(measurement: Measurement, language: Language): string {
  const { portugueseUnit = measurement.unit } = findMeasurementDefinition(measurement) ?? {};
  return language === "pt-BR" ? portugueseUnit : measurement.unit;
}

/** Without the unit: "130/80", "7,2" or "<0.01". */
export function formatMeasuredNumber(
  measurement: Measurement,
  { value, secondValue, comparator }: MeasuredQuantity,
  language: Language,
): string {
  if (secondValue !== undefined) return `${value}/${secondValue}`;
  const minDecimalCount = findMeasurementDefinition(measurement)?.minDecimalCount;
  const sign = comparator ? COMPARATOR_SIGNS[comparator] : "";
  return sign + formatNumber(value, language, minDecimalCount);
}

/** With the unit: "130/80 mmHg", "7,2%" or "12/27". Show its date beside it. */
export function formatMeasuredQuantity(
  measurement: Measurement,
  quantity: MeasuredQuantity,
  language: Language,
): string {
  const unit = formatMeasurementUnit(measurement, language);
  const separator = /^[%/]/.test(unit) ? "" : " ";
  return joinParts([formatMeasuredNumber(measurement, quantity, language), unit], separator);
}

/** "3 250 ng/mL", for confirming typed text, in which a point or a comma may mean either thing. */
export function formatUnambiguousQuantity(
  measurement: Measurement,
  quantity: MeasuredQuantity,
  language: Language,
): string {
  const wholePart = formatNumber(Math.trunc(quantity.value), language);
  const text = formatMeasuredQuantity(measurement, quantity, language);
  return text.replace(wholePart, wholePart.replace(/[.,]/g, " "));
}

/** "Weight 72 kg", for a list under one date. */
export function formatNamedValue(value: MeasuredValue, language: Language): string {
  return `${formatMeasurementName(value, language)} ${formatMeasuredQuantity(value, value, language)}`;
}

/** "72 kg (31 January 2027)". */
export function formatDatedValue(
  measurement: Measurement,
  point: MeasurementPoint,
  language: Language,
  dateStyle: DateStyle,
): string {
  const date = DATE_FORMATTERS[dateStyle](point.date, language);
  return `${formatMeasuredQuantity(measurement, point, language)} (${date})`;
}

/** "From weight 72 kg (…) and height 172 cm (…)". Empty for a value that was measured. */
export function formatDerivation(
  { derivation }: MeasurementPoint,
  language: Language,
  dateStyle: DateStyle,
): string {
  if (!derivation) return "";
  const wording = DERIVATION_WORDING[language];
  const inputs = derivation.inputs.map((input) => {
    const name = formatMeasurementName(input, language).toLowerCase();
    return `${name} ${formatDatedValue(input, input, language, dateStyle)}`;
  });
  const { age, sex } = derivation;
  const equation = sex && `${age} ${wording.years}, ${wording[sex]}, CKD-EPI 2021`;
  return joinParts([`${wording.from} ${inputs.join(` ${wording.and} `)}`, equation], ", ");
}
