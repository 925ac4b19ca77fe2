import { randomUUID } from "node:crypto";
import { ADULT_AGE, isYoungerThan, type CalendarDate } from "@rubrica/clinical/common";
import type { InvalidSheetRow, ValidSheetRow } from "@rubrica/clinical/patientImport";
import { foldPatientNames, getDisplayName, getTaxIdKey } from "@rubrica/clinical/patients";
import { createPersonIndex, type Person, type PersonIndex } from "./personIndex";
import type { StoredPerson } from "./storedPersons";

export type IdentifiedRow = ValidSheetRow & {
  person: Person;
  /** Of the row's own tax ID, which may be another person's. */
  taxIdKey: string | null;
  /** Only in the row that adds `person`. */
  similarPerson?: Person;
};

/** By tax ID key. Null for a tax ID that nobody keeps. */
export type TaxIdOwners = Map<string, Person | null>;

// Each spread comes last: on Node 20, a leading one gives every row a hidden class of its own.
function identifyRow(index: PersonIndex, row: ValidSheetRow): IdentifiedRow {
  const { birthDate, taxId } = row.patient;
  const identity = { foldedName: foldPatientNames(row.patient), birthDate };
  const taxIdKey = getTaxIdKey(taxId);

  const samePersons = index.listSamePersons(identity);
  const samePerson =
    samePersons.find((person) => taxIdKey !== null && person.taxIdKey === taxIdKey) ??
    samePersons.find((person) => !person.archived) ??
    samePersons[0];
  if (samePerson) return { person: samePerson, taxIdKey, ...row };

  const similarPerson = index.findSimilarPerson(identity);
  const person: Person = {
    id: randomUUID(),
    displayName: getDisplayName(row.patient),
    birthDate,
    taxIdKey,
    archived: row.patient.archived,
    firstRowNumber: row.rowNumber,
  };
  index.addPerson(identity, person);
  return { person, taxIdKey, similarPerson, ...row };
}

/** Gives each row its person: a stored one, one from an earlier row, or a new one. */
export function identifyRows(
  rows: ValidSheetRow[],
  storedPersons: StoredPerson[],
): IdentifiedRow[] {
  const index = createPersonIndex();
  for (const { person, identities } of storedPersons) {
    for (const identity of identities) index.addPerson(identity, person);
  }
  return rows.map((row) => identifyRow(index, row));
}

/**
 * A stored patient keeps their tax ID. One that several people of the file share goes to the oldest,
 * unless that is a minor too: it is then their parent's. An invalid row counts as sharing it.
 */
export function findTaxIdOwners(
  rows: IdentifiedRow[],
  invalidRows: InvalidSheetRow[],
  storedPersons: StoredPerson[],
  today: CalendarDate,
): TaxIdOwners {
  const owners: TaxIdOwners = new Map();
  const sharedKeys = new Set(invalidRows.flatMap(({ taxId }) => getTaxIdKey(taxId ?? null) ?? []));
  for (const { person, taxIdKey } of rows) {
    if (taxIdKey === null) continue;
    const oldestPerson = owners.get(taxIdKey);
    if (oldestPerson && oldestPerson !== person) sharedKeys.add(taxIdKey);
    if (!oldestPerson || person.birthDate < oldestPerson.birthDate) owners.set(taxIdKey, person);
  }
  for (const key of sharedKeys) {
    const owner = owners.get(key);
    if (owner && isYoungerThan(ADULT_AGE, owner.birthDate, today)) owners.set(key, null);
  }
  for (const { person } of storedPersons) {
    if (person.taxIdKey !== null) owners.set(person.taxIdKey, person);
  }
  return owners;
}
