import { foldText, MAX_LIST_LENGTH, type Localized } from "@rubrica/clinical/common";
import { MAX_CONDITION_COUNT, type ConditionFields } from "@rubrica/clinical/conditions";
import type {
  ImportOutcome,
  InvalidSheetRow,
  SheetPatient,
  SheetRow,
  ValidSheetRow,
} from "@rubrica/clinical/patientImport";
import { getDisplayName, getTaxIdKey, subtractTags } from "@rubrica/clinical/patients";
import { createBusyError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { findTaxIdOwners, identifyRows, type RowIdentity, type TaxIdOwners } from "./identifyRows";
import type { Pacer } from "./pacer";
import { createPackedList, type PackedList } from "./packedList";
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
import { getStoredAllergies, listStoredPersons, type SheetKeys } from "./storedPersons";

export type PlannedRow = {
  rowNumber: number;
  outcome: ImportOutcome;
  name: string;
  messages: Localized[];
  /** An invalid row has neither this nor `patient`. */
  person?: Pick<Person, "id" | "firstRowNumber">;
  patient?: SheetPatient;
  newAllergies?: string[];
};

export type NewPatient = { id: string; rowNumber: number; patient: SheetPatient };

export type ImportPlan = {
  rows: Iterable<PlannedRow>;
  outcomeCounts: Record<ImportOutcome, number>;
  /** In the order of the rows. */
  newPatients: Iterable<NewPatient>;
  /** By the stored patient's id. */
  newAllergies: Map<string, string[]>;
};

type PlanOptions = {
  addAllergies: boolean;
  /** Locks the stored patients whose allergies are compared. */
  isLocking: boolean;
  /** Stored patients to treat as absent. */
  ignoredIds: Set<string>;
  pacer: Pacer;
};

type IdentifiedRow = ValidSheetRow & RowIdentity;

type PlanState = Pick<ImportPlan, "newAllergies"> & {
  /** As their first rows give them. */
  newPatients: PackedList<NewPatient>;
  /** Of the persons who have several rows. */
  repeatedIds: Set<string>;
  /** The new patients among those, by id. Their later rows add to them, so they stay unpacked. */
  repeatedPatients: Map<string, NewPatient>;
  taxIdOwners: TaxIdOwners;
  storedAllergies: Map<string, string[]>;
  addAllergies: boolean;
};

const PATIENTS_CHANGED_MESSAGE: Localized = {
  en: "A patient in this file was just deleted or merged.",
  "pt-BR": "Um paciente deste arquivo acabou de ser excluído ou unificado.",
};

function createRow(row: IdentifiedRow, outcome: ImportOutcome, messages: Localized[]): PlannedRow {
  const { rowNumber, patient } = row;
  const name = getDisplayName(patient);
  if (outcome === "invalid") return { rowNumber, outcome, name, messages };
  const person = { id: row.person.id, firstRowNumber: row.person.firstRowNumber };
  return { rowNumber, outcome, name, messages, person, patient };
}

function isOwnTaxId({ taxIdOwners }: PlanState, taxIdKey: string | null, person: Person): boolean {
  return taxIdKey !== null && taxIdOwners.get(taxIdKey) === person;
}

function planNewRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { rowNumber, person, patient, taxIdKey, similarPerson } = row;
  const messages = [...row.warnings];
  if (taxIdKey !== null && !isOwnTaxId(state, taxIdKey, person)) {
    patient.taxId = null;
    messages.push(describeSharedTaxId(state.taxIdOwners.get(taxIdKey) ?? null));
  }
  if (similarPerson) messages.push(describeSimilarPerson(similarPerson));
  const newPatient = { id: person.id, rowNumber, patient };
  state.newPatients.push(newPatient);
  if (state.repeatedIds.has(person.id)) state.repeatedPatients.set(person.id, newPatient);
  return createRow(row, "new", messages);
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
    state.repeatedPatients.get(id)?.patient.allergies ?? state.storedAllergies.get(id) ?? [];
  const allergies = subtractTags(row.patient.allergies, knownAllergies);
  const allergyMessages = allergies.length > 0 ? [describeNewAllergies(allergies, false)] : [];
  return createRow(row, "existing", [OTHER_TAX_ID_MESSAGE, ...allergyMessages]);
}

function planInvalidRow({ rowNumber, name, error }: InvalidSheetRow): PlannedRow {
  return { rowNumber, outcome: "invalid", name, messages: [error] };
}

function planRow(state: PlanState, row: IdentifiedRow): PlannedRow {
  const { person, taxIdKey } = row;
  if (person.firstRowNumber === row.rowNumber) return planNewRow(state, row);

  const hasTwoTaxIds =
    taxIdKey !== person.taxIdKey &&
    isOwnTaxId(state, taxIdKey, person) &&
    isOwnTaxId(state, person.taxIdKey, person);
  if (hasTwoTaxIds) return planOtherTaxIdRow(state, row);

  const newPatient = state.repeatedPatients.get(person.id);
  return newPatient ? planRepeatedRow(row, newPatient) : planStoredRow(state, row);
}

async function getComparedAllergies(
  tenant: Tenant,
  rows: RowIdentity[],
  options: PlanOptions,
): Promise<Map<string, string[]>> {
  const ids = new Set(
    rows
      .filter(({ person, hasAllergies }) => person.firstRowNumber === null && hasAllergies)
      .map(({ person }) => person.id),
  );
  const storedAllergies = await getStoredAllergies(tenant, [...ids], options);
  if (storedAllergies.size < ids.size) throw createBusyError(PATIENTS_CHANGED_MESSAGE);
  return storedAllergies;
}

async function collectKeys(
  rows: Iterable<SheetRow>,
  pacer: Pacer,
): Promise<SheetKeys & { invalidRowKeys: Set<string> }> {
  const birthDates = new Set<string>();
  const taxIdKeys = new Set<string>();
  const invalidRowKeys = new Set<string>();
  await pacer.visitItems(rows, (row) => {
    if (row.patient) birthDates.add(row.patient.birthDate);
    const taxIdKey = getTaxIdKey(row.patient ? row.patient.taxId : (row.taxId ?? null));
    if (taxIdKey !== null) (row.patient ? taxIdKeys : invalidRowKeys).add(taxIdKey);
  });
  return { birthDates, taxIdKeys, invalidRowKeys };
}

function findRepeatedIds(identities: RowIdentity[]): Set<string> {
  const seenPersons = new Set<Person>();
  const repeatedIds = new Set<string>();
  for (const { person } of identities) {
    if (seenPersons.has(person)) repeatedIds.add(person.id);
    seenPersons.add(person);
  }
  return repeatedIds;
}

/** Shows each repeated patient with what their later rows added. */
function createPlan(
  { newPatients, repeatedPatients, newAllergies }: PlanState,
  rows: Iterable<PlannedRow>,
  outcomeCounts: ImportPlan["outcomeCounts"],
): ImportPlan {
  return {
    outcomeCounts,
    newAllergies,
    rows: {
      *[Symbol.iterator]() {
        for (const row of rows) {
          const repeated = row.outcome === "new" && repeatedPatients.get(row.person?.id ?? "");
          yield repeated ? { ...row, patient: repeated.patient } : row;
        }
      },
    },
    newPatients: {
      *[Symbol.iterator]() {
        for (const newPatient of newPatients)
          yield repeatedPatients.get(newPatient.id) ?? newPatient;
      },
    },
  };
}

/** Decides what becomes of each row. It writes nothing. */
export async function planImport(
  tenant: Tenant,
  sheetRows: Iterable<SheetRow>,
  options: PlanOptions,
): Promise<ImportPlan> {
  const { pacer } = options;
  const keys = await collectKeys(sheetRows, pacer);
  const storedPersons = (await listStoredPersons(tenant, keys)).filter(
    ({ person }) => !options.ignoredIds.has(person.id),
  );
  const identities = await identifyRows(sheetRows, storedPersons, pacer);
  const state: PlanState = {
    newPatients: createPackedList(),
    repeatedIds: findRepeatedIds(identities),
    repeatedPatients: new Map(),
    newAllergies: new Map(),
    taxIdOwners: findTaxIdOwners(identities, keys.invalidRowKeys, storedPersons, tenant.today),
    storedAllergies: await getComparedAllergies(tenant, identities, options),
    addAllergies: options.addAllergies,
  };

  const rows = createPackedList<PlannedRow>();
  const outcomeCounts = { new: 0, existing: 0, invalid: 0 };
  const nextIdentities = identities.values();
  await pacer.visitItems(sheetRows, (sheetRow) => {
    const row = sheetRow.patient
      ? planRow(state, Object.assign(sheetRow, nextIdentities.next().value))
      : planInvalidRow(sheetRow);
    rows.push(row);
    outcomeCounts[row.outcome] += 1;
  });
  return createPlan(state, rows, outcomeCounts);
}
