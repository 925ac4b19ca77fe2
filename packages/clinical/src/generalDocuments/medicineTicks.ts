import {
  createLocalized,
  joinParts,
  languageSchema,
  type Language,
  type Localized,
} from "../common";
import type { LetterMedicine } from "../printouts";
import type { FieldValue, FieldValues } from "./content";
import type { FieldOfType } from "./definition";
import { readRows, readStrings } from "./fieldValues";
import { joinMessages } from "./joinMessages";
import { computeChecksum, describeTick, isSameMedicine, maskTickId } from "./tickIds";

/*
 * `fields.medicines` is true for "every medicine", read from the history at each preview, or the
 * ticks. The app adds `draftMedicines`, the ticks on unsigned items, and `untickedMedicines`, whose
 * masked ids tell a medicine that was left out from one that was added afterwards.
 */

type MedicinesField = FieldOfType<"medicines">;

/** Every field value that the ticks are read from. */
export type TickValues = Record<
  "medicines" | "draftMedicines" | "untickedMedicines" | "medicineAmounts" | "medicinesChecksum",
  FieldValue | undefined
>;

export type TickedMedicine = { medicine: LetterMedicine; amount: string };

type TickState = "ticked" | "unticked" | "undecided";

const AMOUNT_LABEL: Localized = { en: "Amount carried", "pt-BR": "Quantidade transportada" };

const PROBLEM_INTRODUCTIONS = {
  ended: {
    en: "No longer among the patient's current medicines",
    "pt-BR": "O paciente não está mais em uso de",
  },
  added: {
    en: "The patient's medicines have changed since these were ticked. Not ticked",
    "pt-BR": "Os medicamentos do paciente mudaram depois desta seleção. Sem marcação",
  },
  changed: {
    en: "The dose has changed, so check the amount carried",
    "pt-BR": "A dose mudou. Confira a quantidade transportada",
  },
};

export function isSelectedBy(medicine: LetterMedicine, tick = ""): boolean {
  return (
    medicine.id === tick ||
    medicine.aliases.includes(tick) ||
    medicine.firstReleaseLines.some((lines) => lines.en === tick || lines["pt-BR"] === tick)
  );
}

function getTickState(
  field: MedicinesField,
  fields: Partial<TickValues>,
  medicine: LetterMedicine,
): TickState {
  const value = fields.medicines ?? field.isTickedByDefault;
  if (!Array.isArray(value)) return value === true ? "ticked" : "unticked";

  const ticks = [...readStrings(value), ...readStrings(fields.draftMedicines)];
  const untickedIds = readStrings(fields.untickedMedicines);
  const maskedId = maskTickId(medicine.id);
  if (ticks.some((tick) => isSelectedBy(medicine, tick))) return "ticked";
  if (untickedIds.includes(maskedId)) return "unticked";

  // A changed or added dose follows the choice for its medicine, if that was the same for every dose.
  const hasTickedDose = ticks.some((tick) => isSameMedicine(medicine.id, tick));
  const hasUntickedDose = untickedIds.some((id) => isSameMedicine(maskedId, id));
  if (hasTickedDose === hasUntickedDose) return "undecided";
  return hasTickedDose ? "ticked" : "unticked";
}

/** The ticked ones of `medicines`, in their order. */
export function listTickedMedicines(
  field: MedicinesField,
  fields: Partial<TickValues>,
  medicines: LetterMedicine[],
): TickedMedicine[] {
  const amountRows = readRows(fields.medicineAmounts);
  return medicines
    .filter((medicine) => getTickState(field, fields, medicine) === "ticked")
    .map((medicine) => {
      // A bridging supply may have had a line, and so an amount, of its own.
      const rows = amountRows.filter((row) => isSelectedBy(medicine, row.medicine));
      return { medicine, amount: rows.map((row) => row.amount).join(" + ") };
    });
}

/** The field values that store `tickedMedicines` as chosen from `medicines`. */
export function createMedicineValues(
  field: MedicinesField,
  tickedMedicines: readonly TickedMedicine[],
  medicines: LetterMedicine[],
): FieldValues {
  const tickedIds = new Set(tickedMedicines.map(({ medicine }) => medicine.id));
  const ticked = medicines.filter(({ id }) => tickedIds.has(id));
  const unticked = medicines.filter(({ id }) => !tickedIds.has(id));
  const medicineAmounts = tickedMedicines
    .filter(({ amount }) => amount)
    .map(({ medicine, amount }) => ({ medicine: medicine.id, amount }));
  return {
    medicines: ticked.filter(({ isDraft }) => !isDraft).map(({ id }) => id),
    draftMedicines: ticked.filter(({ isDraft }) => isDraft).map(({ id }) => id),
    untickedMedicines: unticked.map(({ id }) => maskTickId(id)),
    ...(field.hasAmounts && { medicineAmounts }),
  };
}

/** True when `medicinesChecksum`, which the first release stored, is that of other current lines. */
function hasOutdatedChecksum(fields: Partial<TickValues>, medicines: LetterMedicine[]): boolean {
  if (fields.medicinesChecksum === undefined) return false;
  const currentLines = medicines
    .flatMap((medicine) => medicine.firstReleaseLines)
    .filter(({ isCurrent }) => isCurrent);
  return languageSchema.options.every((language) => {
    const lines = currentLines.map((localizedLine) => localizedLine[language]);
    return computeChecksum(lines.sort().join("\n")) !== fields.medicinesChecksum;
  });
}

/** The stored ticks and amounts that select none of `tickedMedicines`, even at another dose. */
function listStaleTicks(fields: Partial<TickValues>, tickedMedicines: TickedMedicine[]): string[] {
  const draftTicks = readStrings(fields.draftMedicines);
  const amountTicks = readRows(fields.medicineAmounts).map((row) => row.medicine ?? "");
  return [...readStrings(fields.medicines), ...amountTicks].filter(
    (tick) =>
      !draftTicks.includes(tick) &&
      !tickedMedicines.some(
        ({ medicine }) => isSelectedBy(medicine, tick) || isSameMedicine(medicine.id, tick),
      ),
  );
}

/** True when the tick followed a change of dose, and the amount carried was for the earlier one. */
function hasOutdatedAmount(fields: Partial<TickValues>, medicine: LetterMedicine): boolean {
  const ticks = [...readStrings(fields.medicines), ...readStrings(fields.draftMedicines)];
  return (
    !ticks.includes(medicine.id) &&
    readRows(fields.medicineAmounts).some((row) => isSameMedicine(medicine.id, row.medicine ?? ""))
  );
}

function formatProblem(introduction: Localized, names: string[]): Localized | null {
  if (names.length === 0) return null;
  const nameList = [...new Set(names)].join("; ");
  return createLocalized((language) => `${introduction[language]}: ${nameList}.`);
}

/** Says how the stored ticks differ from `medicines`, or returns null. */
export function findStaleMedicinesProblem(
  field: MedicinesField,
  fields: Partial<TickValues>,
  medicines: LetterMedicine[],
): Localized | null {
  const tickedMedicines = listTickedMedicines(field, fields, medicines);
  const changedMedicines = tickedMedicines
    .map(({ medicine }) => medicine)
    .filter((medicine) => hasOutdatedAmount(fields, medicine));
  // An API caller's bare array does not say which list it was chosen from.
  const canTellAdditions =
    fields.untickedMedicines !== undefined || hasOutdatedChecksum(fields, medicines);
  const addedMedicines = medicines.filter(
    (medicine) => canTellAdditions && getTickState(field, fields, medicine) === "undecided",
  );

  return joinMessages([
    formatProblem(
      PROBLEM_INTRODUCTIONS.ended,
      listStaleTicks(fields, tickedMedicines).map(describeTick),
    ),
    formatProblem(
      PROBLEM_INTRODUCTIONS.added,
      addedMedicines.map(({ name }) => name),
    ),
    formatProblem(
      PROBLEM_INTRODUCTIONS.changed,
      changedMedicines.map(({ name }) => name),
    ),
  ]);
}

/** One line for each ticked medicine. */
export function formatTickedMedicines(
  tickedMedicines: readonly TickedMedicine[],
  language: Language,
): string {
  return tickedMedicines
    .map(({ medicine, amount }) => {
      const amountText = amount.trim() && `${AMOUNT_LABEL[language]}: ${amount.trim()}`;
      return joinParts([medicine.line, amountText], ". ");
    })
    .join("\n");
}
