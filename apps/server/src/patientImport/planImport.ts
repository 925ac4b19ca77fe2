import { foldText, MAX_LIST_LENGTH, type Localized } from "@rubrica/clinical/common";
import { MAX_CONDITION_COUNT, type ConditionFields } from "@rubrica/clinical/conditions";
import type { ImportOutcome, SheetPatient, SheetRow } from "@rubrica/clinical/patientImport";
import { getDisplayName, subtractTags } from "@rubrica/clinical/patients";
import { createBusyError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import {
  findTaxIdOwners,
  identifyRows,
  type IdentifiedRow,
  type TaxIdOwners,
} from "./identifyRows";
import type { Person } from "./personIndex";
import {
  ARCHIVED_MESSAGE,
  describeNewAllergies,
  describeRepeatedRow,
  describeSharedTaxId,
  describeSimilarPerson,
  OTHER_TAX_ID_MESSAGE,
  TOO_MANY_ALLERGIES_MESSAGE,
  TOO_MANY_CONDITIONS_MESSAGE,
  UNRECORDED_DEATH_MESSAGE,
} from "./rowMessages";
import { getStoredAllergies, listStoredPersons } from "./storedPersons";

export type PlannedRow = {
  rowNumber: number;
  outcome: ImportOutcome;
  name: string;
  messages: Localized[];
  /** An invalid row has neither this nor `patient`. */
  person?: Person;
  patient?: SheetPatient;
  newAllergies?: string[];
};

export type NewPatient = { id: string; rowNumber: number; patient: SheetPatient };

export type ImportPlan = {
  rows: PlannedRow[];
  /** By id, in the order of the rows. */
  newPatients: Map<string, NewPatient>;
  /** By the stored patient's id. */
  newAllergies: Map<string, string[]>;
};

type PlanOptions = {
  addAllergies: boolean;
  /** Locks the stored patients whose allergies are compared. */
  isLocking: boolean;
  /** Stored patients to treat as absent. */
  ignoredIds: Set<string>;
};

type PlanState = Omit<ImportPlan, "rows"> & {
  taxIdOwners: TaxIdOwners;
  storedAllergies: Map<string, string[]>;
  addAllergies: boolean;
};

const PATIENTS_CHANGED_MESSAGE: Localized = {
  en: "A patient in this file was just deleted or merged.",
  "pt-BR": "Um paciente deste arquivo acabou de ser excluído ou unificado.",
};

function createRow(row: IdentifiedRow, outcome: ImportOutcome, messages: Localized[]): PlannedRow {
  const { rowNumber, person, patient } = row;
  const name = getDisplayName(patient);
  if (outcome === "invalid") return { rowNumber, outcome, name, messages };
  return { rowNumber, outcome, name, messages, person, patient };
}

function isOwnTaxId({ taxIdOwners }: PlanState, taxIdKey: string | null, person: Person): boolean {
  return taxIdKey !== null && taxIdOwners.get(taxIdKey) === person;
}

function planNewRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { rowNumber, person, taxIdKey, similarPerson } = row;
  // Later rows of the same person add to this copy.
  const patient = { ...row.patient };
  const messages = [...row.warnings];
  if (taxIdKey !== null && !isOwnTaxId(state, taxIdKey, person)) {
    patient.taxId = null;
    messages.push(describeSharedTaxId(state.taxIdOwners.get(taxIdKey) ?? null));
  }
  if (similarPerson) messages.push(describeSimilarPerson(similarPerson));
  state.newPatients.set(person.id, { id: person.id, rowNumber, patient });
  return createRow({ ...row, patient }, "new", messages);
}

/** A condition that either list has as private is private. */
function combineConditions(first: ConditionFields[], second: ConditionFields[]): ConditionFields[] {
  const conditionsByName = new Map(first.map((condition) => [foldText(condition.name), condition]));
  for (const condition of second) {
    const key = foldText(condition.name);
    const earlier = conditionsByName.get(key) ?? condition;
    conditionsByName.set(key, { ...earlier, isPrivate: earlier.isPrivate || condition.isPrivate });
  }
  return [...conditionsByName.values()];
}

function planRepeatedRow(row: IdentifiedRow, { rowNumber, patient }: NewPatient): PlannedRow {
  const allergies = [
    ...patient.allergies,
    ...subtractTags(row.patient.allergies, patient.allergies),
  ];
  if (allergies.length > MAX_LIST_LENGTH) {
    return createRow(row, "invalid", [TOO_MANY_ALLERGIES_MESSAGE]);
  }
  patient.allergies = allergies;
  patient.noKnownAllergies =
    allergies.length === 0 && (patient.noKnownAllergies || row.patient.noKnownAllergies);

  const messages = [describeRepeatedRow(rowNumber)];
  if (row.patient.deathDate && !patient.deathDate) messages.push(UNRECORDED_DEATH_MESSAGE);
  const conditions = combineConditions(patient.conditions, row.patient.conditions);
  if (conditions.length > MAX_CONDITION_COUNT) messages.push(TOO_MANY_CONDITIONS_MESSAGE);
  else patient.conditions = conditions;
  return createRow(row, "existing", messages);
}

function planStoredRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { id, archived } = row.person;
  const messages = archived ? [ARCHIVED_MESSAGE] : [];
  if (row.patient.deathDate && !archived) messages.push(UNRECORDED_DEATH_MESSAGE);
  const earlierAllergies = state.newAllergies.get(id) ?? [];
  const knownAllergies = [...(state.storedAllergies.get(id) ?? []), ...earlierAllergies];
  const newAllergies = subtractTags(row.patient.allergies, knownAllergies);
  if (newAllergies.length === 0) return createRow(row, "existing", messages);
  if (knownAllergies.length + newAllergies.length > MAX_LIST_LENGTH) {
    return createRow(row, "invalid", [TOO_MANY_ALLERGIES_MESSAGE]);
  }

  state.newAllergies.set(id, [...earlierAllergies, ...newAllergies]);
  messages.push(describeNewAllergies(newAllergies, state.addAllergies));
  return { newAllergies, ...createRow(row, "existing", messages) };
}

/** The row may be a namesake's, so nothing of it is added, and its allergies are named. */
function planOtherTaxIdRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { id } = row.person;
  const knownAllergies =
    state.newPatients.get(id)?.patient.allergies ?? state.storedAllergies.get(id) ?? [];
  const allergies = subtractTags(row.patient.allergies, knownAllergies);
  const allergyMessages = allergies.length > 0 ? [describeNewAllergies(allergies, false)] : [];
  return createRow(row, "existing", [OTHER_TAX_ID_MESSAGE, ...allergyMessages]);
}

function planRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { person, taxIdKey } = row;
  if (person.firstRowNumber === row.rowNumber) return planNewRow(state, row);

  const hasTwoTaxIds =
    taxIdKey !== person.taxIdKey &&
    isOwnTaxId(state, taxIdKey, person) &&
    isOwnTaxId(state, person.taxIdKey, person);
  if (hasTwoTaxIds) return planOtherTaxIdRow(state, row);

  const newPatient = state.newPatients.get(person.id);
  return newPatient ? planRepeatedRow(row, newPatient) : planStoredRow(state, row);
}

async function getComparedAllergies(
  tenant: Tenant,
  rows: IdentifiedRow[],
  options: PlanOptions,
): Promise<Map<string, string[]>> {
  const ids = new Set(
    rows
      .filter(
        ({ person, patient }) => person.firstRowNumber === null && patient.allergies.length > 0,
      )
      .map(({ person }) => person.id),
  );
  const storedAllergies = await getStoredAllergies(tenant, [...ids], options);
  if (storedAllergies.size < ids.size) throw createBusyError(PATIENTS_CHANGED_MESSAGE);
  return storedAllergies;
}

/** Decides what becomes of each row. It writes nothing. */
export async function planImport(
  tenant: Tenant,
  sheetRows: SheetRow[],
  options: PlanOptions,
): Promise<ImportPlan> {
  const validRows = sheetRows.filter((row) => row.patient !== null);
  const invalidRows = sheetRows.filter((row) => row.patient === null);
  const sheetPatients = validRows.map(({ patient }) => patient);
  const storedPersons = (await listStoredPersons(tenant, sheetPatients)).filter(
    ({ person }) => !options.ignoredIds.has(person.id),
  );
  const identifiedRows = identifyRows(validRows, storedPersons);
  const state: PlanState = {
    newPatients: new Map(),
    newAllergies: new Map(),
    taxIdOwners: findTaxIdOwners(identifiedRows, invalidRows, storedPersons, tenant.today),
    storedAllergies: await getComparedAllergies(tenant, identifiedRows, options),
    addAllergies: options.addAllergies,
  };

  const rows = identifiedRows.map((row) => planRow(state, row));
  for (const { rowNumber, name, error } of invalidRows) {
    rows.push({ rowNumber, outcome: "invalid", name, messages: [error] });
  }
  rows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { rows, newPatients: state.newPatients, newAllergies: state.newAllergies };
}
