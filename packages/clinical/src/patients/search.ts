import { z } from "zod";
import { foldText, lineSchema, pageQuerySchema } from "../common";
import { listPatientNames, type PatientNames } from "./names";
import { patientFieldsSchema, type PatientFields } from "./patient";

export const patientListQuerySchema = pageQuerySchema.extend({
  q: lineSchema.default(""),
  archived: z.stringbool().default(false),
});
export type PatientListQuery = z.output<typeof patientListQuerySchema>;

export const patientMatchQuerySchema = patientFieldsSchema
  .pick({ name: true, socialName: true, birthDate: true })
  .partial({ socialName: true });
export type PatientMatchQuery = z.output<typeof patientMatchQuerySchema>;

/** A patient matches when their names hold every word, or the tax ID holds `taxIdKey`. */
type PatientSearch = { nameWords: string[]; taxIdKey: string | null };

/** Sort and search key of a name. "D'Ávila-Reis" and "davila reis" have the same key. */
export function foldName(name: string): string {
  return foldText(name)
    .replaceAll("'", "")
    .replace(/[\s.,-]+/g, " ")
    .trim();
}

/** Never in a folded name, and sorts before a space: "Ana" stays ahead of "Ana Beatriz". */
export const FOLDED_NAME_SEPARATOR = "\t";

/** Sort and search key of a patient: each of `listPatientNames`, folded. */
export function foldPatientNames(patient: PatientNames): string {
  return listPatientNames(patient).map(foldName).join(FOLDED_NAME_SEPARATOR);
}

/** Connecting words that people leave out of a name. */
export const NAME_PARTICLES = "da das de del della der di do dos du e la van von y".split(" ");

/** The folded words of `name` without the particles after its first word. */
export function listMainNameWords(name: string): string[] {
  return foldName(name)
    .split(" ")
    .filter((word, index) => index === 0 || !NAME_PARTICLES.includes(word));
}

/** The letters and digits of `taxId` without a "CPF" label. Null when it has no digit, as in "N/A". */
export function getTaxIdKey(taxId: string | null): string | null {
  const key = foldText(taxId ?? "").replace(/^cpf|[^a-z\d]/g, "");
  return /\d/.test(key) ? key : null;
}

export function parsePatientSearch(searchText: string): PatientSearch {
  return {
    nameWords: foldName(searchText).split(" ").filter(Boolean),
    taxIdKey: getTaxIdKey(searchText),
  };
}

/** In-memory equivalent of the server's search, for unsynced and cached patients. */
export function matchesPatientSearch(
  patient: Pick<PatientFields, "name" | "socialName" | "taxId">,
  { nameWords, taxIdKey }: PatientSearch,
): boolean {
  if (taxIdKey !== null && getTaxIdKey(patient.taxId)?.includes(taxIdKey)) return true;
  const foldedNames = foldPatientNames(patient);
  return nameWords.every((word) => foldedNames.includes(word));
}
