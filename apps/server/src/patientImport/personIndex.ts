import type { CalendarDate } from "@rubrica/clinical/common";
import { FOLDED_NAME_SEPARATOR, listMainNameWords } from "@rubrica/clinical/patients";

/** Above this, a birth date is a placeholder, and comparing every pair of names would be slow. */
const MAX_COMPARED_NAME_COUNT = 30;

/** A stored patient, or one whom the file adds. */
export type Person = {
  id: string;
  displayName: string;
  birthDate: CalendarDate;
  taxIdKey: string | null;
  archived: boolean;
  /** The row that adds the person. Null for a stored patient. */
  firstRowNumber: number | null;
};

/** `foldedName` is as in `patients.folded_name`. A merged patient has several identities. */
export type Identity = { foldedName: string; birthDate: CalendarDate };

export type PersonIndex = {
  addPerson(identity: Identity, person: Person): void;
  /** Those with the same birth date, where one's civil name is a name of the other. */
  listSamePersons(identity: Identity): Person[];
  /** One with the same birth date, where one's name holds every main word of the other's. */
  findSimilarPerson(identity: Identity): Person | undefined;
};

type Entry = { foldedName: string; person: Person };

function splitNames(foldedName: string): string[] {
  return foldedName.split(FOLDED_NAME_SEPARATOR);
}

function includesEveryWord(name: string, otherName: string): boolean {
  const words = name.split(" ");
  return listMainNameWords(otherName).every((word) => words.includes(word));
}

function isSimilarName(first: string, second: string): boolean {
  return splitNames(first).some((name) =>
    splitNames(second).some(
      (otherName) => includesEveryWord(name, otherName) || includesEveryWord(otherName, name),
    ),
  );
}

function appendEntry(entriesByKey: Map<string, Entry[]>, key: string, entry: Entry): void {
  const entries = entriesByKey.get(key);
  if (entries) entries.push(entry);
  else entriesByKey.set(key, [entry]);
}

/** Without a social name, both keys are those of the civil name. */
function getNameKeys({ foldedName, birthDate }: Identity): { display: string; civil: string } {
  const [displayName, civilName = displayName] = splitNames(foldedName);
  return { display: `${birthDate} ${displayName}`, civil: `${birthDate} ${civilName}` };
}

export function createPersonIndex(): PersonIndex {
  const entriesByCivilKey = new Map<string, Entry[]>();
  const entriesBySocialKey = new Map<string, Entry[]>();
  const entriesByBirthDate = new Map<string, Entry[]>();

  return {
    addPerson(identity, person) {
      const entry = { foldedName: identity.foldedName, person };
      const { display, civil } = getNameKeys(identity);
      appendEntry(entriesByCivilKey, civil, entry);
      if (display !== civil) appendEntry(entriesBySocialKey, display, entry);
      appendEntry(entriesByBirthDate, identity.birthDate, entry);
    },
    listSamePersons(identity) {
      const { display, civil } = getNameKeys(identity);
      const entries =
        entriesByCivilKey.get(civil) ??
        entriesBySocialKey.get(civil) ??
        entriesByCivilKey.get(display) ??
        [];
      return entries.map((entry) => entry.person);
    },
    findSimilarPerson({ foldedName, birthDate }) {
      const entries = entriesByBirthDate.get(birthDate) ?? [];
      if (entries.length > MAX_COMPARED_NAME_COUNT) return undefined;
      return entries.find((entry) => isSimilarName(entry.foldedName, foldedName))?.person;
    },
  };
}
