import { joinParts, type Language, type Localized } from "../common";
import { formatAllergies } from "../patients";
import type { DocumentContext } from "../printouts";
import type { FieldValues } from "./content";
import type { FieldOfType } from "./definition";
import { readRows, readStrings } from "./fieldValues";

/*
 * `fields.medicines` is true for "every current medicine", read from the history at each preview,
 * or the ticked lines. Unticked lines are never stored, so `fields.medicinesChecksum` records which
 * list the ticks were made on, and reveals a medicine that was added afterwards.
 */

type MedicinesField = FieldOfType<"medicines">;

export type TickedMedicine = { medicine: string; amount: string };

const ALLERGIES_LEFT_OUT: Localized = {
  en: "Not included in this letter.",
  "pt-BR": "Informação não incluída neste documento.",
};
const AMOUNT_LABEL: Localized = { en: "Amount carried", "pt-BR": "Quantidade transportada" };

const CHECKSUM_MODULUS = 2 ** 31 - 1;

export function listOfferedMedicines(context: DocumentContext): string[] {
  return [...new Set([...context.currentMedicines, ...context.unstatedMedicines])];
}

function computeMedicinesChecksum({ currentMedicines }: DocumentContext): string {
  let checksum = 0;
  for (const character of [...currentMedicines].sort().join("\n"))
    checksum = (checksum * 31 + character.charCodeAt(0)) % CHECKSUM_MODULUS;
  return String(checksum);
}

/** The ticked medicines that are still in the history, in the history's order. */
export function listTickedMedicines(
  field: MedicinesField,
  fields: FieldValues,
  context: DocumentContext,
): TickedMedicine[] {
  const value = fields.medicines ?? field.isTickedByDefault;
  const tickedLines = value === true ? context.currentMedicines : readStrings(value);
  const amountRows = readRows(fields.medicineAmounts);
  return listOfferedMedicines(context)
    .filter((medicine) => tickedLines.includes(medicine))
    .map((medicine) => ({
      medicine,
      amount: amountRows.find((row) => row.medicine === medicine)?.amount ?? "",
    }));
}

/** The field values that store `tickedMedicines` as chosen from the present history. */
export function createMedicineValues(
  field: MedicinesField,
  tickedMedicines: readonly TickedMedicine[],
  context: DocumentContext,
): FieldValues {
  return {
    medicines: tickedMedicines.map(({ medicine }) => medicine),
    medicinesChecksum: computeMedicinesChecksum(context),
    ...(field.hasAmounts && { medicineAmounts: tickedMedicines.filter(({ amount }) => amount) }),
  };
}

/** Says how the stored ticks differ from the present history, or returns null. */
export function findStaleMedicinesProblem(
  field: MedicinesField,
  fields: FieldValues,
  context: DocumentContext,
): string | null {
  const printedLines = listTickedMedicines(field, fields, context).map(({ medicine }) => medicine);
  const storedLines = new Set([
    ...readStrings(fields.medicines),
    ...readRows(fields.medicineAmounts).map((row) => row.medicine ?? ""),
  ]);
  const staleLines = [...storedLines].filter((line) => !printedLines.includes(line));
  if (staleLines.length > 0)
    return `No longer among the patient's current medicines: ${staleLines.join("; ")}.`;

  const { medicinesChecksum } = fields;
  if (medicinesChecksum !== undefined && medicinesChecksum !== computeMedicinesChecksum(context))
    return "The patient's medicines have changed since these were ticked.";
  return null;
}

/** One line for each ticked medicine. */
export function formatTickedMedicines(
  tickedMedicines: readonly TickedMedicine[],
  language: Language,
): string {
  return tickedMedicines
    .map(({ medicine, amount }) =>
      joinParts([medicine, amount.trim() && `${AMOUNT_LABEL[language]}: ${amount.trim()}`], ". "),
    )
    .join("\n");
}

export function areAllergiesTicked(field: FieldOfType<"allergies">, fields: FieldValues): boolean {
  return (fields.allergies ?? field.isTickedByDefault) === true;
}

export function formatTickedAllergies(
  field: FieldOfType<"allergies">,
  fields: FieldValues,
  { patient }: DocumentContext,
  language: Language,
): string {
  if (!areAllergiesTicked(field, fields))
    return field.isAlwaysPrinted ? ALLERGIES_LEFT_OUT[language] : "";
  const isRecorded = patient.allergies.length > 0 || patient.noKnownAllergies;
  return isRecorded || field.isAlwaysPrinted ? formatAllergies(patient, language) : "";
}
