import { randomUUID } from "node:crypto";
import { ADULT_AGE, isYoungerThan, type CalendarDate } from "@rubrica/clinical/common";
import type { SheetRow, ValidSheetRow } from "@rubrica/clinical/patientImport";
import { foldPatientNames, getDisplayName, getTaxIdKey } from "@rubrica/clinical/patients";
import type { Pacer } from "./pacer";
import { createPersonIndex, type Person, type PersonIndex } from "./personIndex";
import type { StoredPerson } from "./storedPersons";

/** All of a valid row that stays unpacked, as matching compares the rows with each other. */
export type RowIdentity = {
  person: Person;
  /** Of the row's own tax ID, which may be another person's. */
  taxIdKey: string | null;
  hasAllergies: boolean;
  /** Only in the row that adds `person`. */
  similarPerson?: Person;
};

/** By tax ID key. Null for a tax ID that nobody keeps. */
export type TaxIdOwners = Map<string, Person | null>;

function identifyRow(index: PersonIndex, row: ValidSheetRow): RowIdentity {
  const { birthDate, taxId } = row.patient;
  const identity = { foldedName: foldPatientNames(row.patient), birthDate };
  const taxIdKey = getTaxIdKey(taxId);
  const hasAllergies = row.patient.allergies.length > 0;

  const samePersons = index.listSamePersons(identity);
  const samePerson =
    samePersons.find((person) => taxIdKey !== null && person.taxIdKey === taxIdKey) ??
    samePersons.find((person) => !person.archived) ??
    samePersons[0];
  if (samePerson) return { person: samePerson, taxIdKey, hasAllergies };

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
  return { person, taxIdKey, hasAllergies, similarPerson };
}

/** Gives each valid row its person: a stored one, one from an earlier row, or a new one. */
export async function identifyRows(
  rows: Iterable<SheetRow>,
  storedPersons: StoredPerson[],
  pacer: Pacer,
): Promise<RowIdentity[]> {
  const index = createPersonIndex();
  await pacer.visitItems(storedPersons, ({ person, identities }) => {
    for (const identity of identities) index.addPerson(identity, person);
  });
  const rowIdentities: RowIdentity[] = [];
  await pacer.visitItems(rows, (row) => {
    if (row.patient) rowIdentities.push(identifyRow(index, row));
  });
  return rowIdentities;
}

/**
 * A stored patient keeps their tax ID. One that several people of the file share goes to the oldest,
 * unless that is a minor too: it is then their parent's. An invalid row counts as sharing it.
 */
export function findTaxIdOwners(
  rows: RowIdentity[],
  invalidRowKeys: Set<string>,
  storedPersons: StoredPerson[],
  today: CalendarDate,
): TaxIdOwners {
  const owners: TaxIdOwners = new Map();
  const sharedKeys = new Set(invalidRowKeys);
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
