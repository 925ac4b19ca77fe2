import type { Patient } from "@rubrica/clinical/patients";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import {
  DEFAULT_CELLS,
  getRowPatientId,
  importRows,
  undoImport,
  type SheetCells,
} from "../support/patientImports";
import { mergePatients, undoLatestMerge } from "../support/patientMerges";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const CPF = "529.982.247-25";
const OTHER_CPF = "111.444.777-35";
const CHILD = { name: "Davi Nunes", birthDate: "2021-02-20", taxId: CPF };
const ADD_ALLERGIES = { addAllergies: "true" };

const server = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

function createClara(fields: object = {}): Promise<Patient> {
  return createPatient(account, { ...DEFAULT_CELLS, ...fields });
}

function getPatient(id: string): Promise<Patient> {
  return account.get(`/patients/${id}`);
}

async function listOutcomes(rows: SheetCells[]): Promise<string[]> {
  return (await importRows(account, rows)).rows.map(({ outcome }) => outcome);
}

describe("a row is existing", () => {
  test("whatever the case, accents and spacing of its name", async () => {
    const { id } = await createClara({ name: "Cláudia D'Ávila-Reis" });

    const { rows } = await importRows(account, [{ name: "CLAUDIA  DAVILA REIS" }]);

    expect(rows).toMatchObject([{ outcome: "existing", patient: { id } }]);
  });

  test("and leaves the record as it was", async () => {
    const patient = await createClara();

    await importRows(account, [{ phone: "11987654321", notes: "New", conditions: "Gout" }]);

    expect(await getPatient(patient.id)).toEqual(patient);
    expect(await account.get(`/patients/${patient.id}/history`)).toMatchObject({ items: [] });
  });

  test("when the record is archived, and says so", async () => {
    await createClara({ archived: true });

    expect((await importRows(account, [{}])).rows).toMatchObject([
      { outcome: "existing", message: "This patient's record is archived." },
    ]);
  });

  test("and names a date of death that it did not record", async () => {
    await createClara();

    const { rows } = await importRows(account, [{ deathDate: "2020-03-25" }]);

    expect(rows[0]?.message).toContain("date of death was left out");
  });

  test.each([
    ["civil name", { name: "Clara Nunes" }],
    ["social name", { name: "Caio Nunes" }],
  ])("under the record's %s", async (_description, row) => {
    await createClara({ socialName: "Caio Nunes" });

    expect(await listOutcomes([row])).toEqual(["existing"]);
  });

  test("when its social name is the record's only name", async () => {
    await createClara({ name: "Caio Nunes" });

    expect(await listOutcomes([{ socialName: "Caio Nunes" }])).toEqual(["existing"]);
  });

  test("in the kept record, when its own was merged away", async () => {
    const kept = await createPatient(account, { name: "Clara Nunes Prado" });
    await mergePatients(account, kept.id, (await createClara()).id, {
      isSamePersonConfirmed: true,
    });

    const { rows } = await importRows(account, [{}]);

    expect(rows).toMatchObject([{ outcome: "existing", patient: { id: kept.id } }]);
  });

  test("in the kept record, when a merge replaced that record's name", async () => {
    const kept = await createClara();
    const duplicate = await createClara({ name: "Clara Prado" });
    await mergePatients(account, kept.id, duplicate.id, { choices: { name: "duplicate" } });

    const { rows } = await importRows(account, [{}]);

    expect(rows).toMatchObject([{ outcome: "existing", patient: { id: kept.id } }]);
  });

  test("in its own record again, when the merge was undone", async () => {
    const [kept, duplicate] = [await createClara({ name: "Clara Prado" }), await createClara()];
    await mergePatients(account, kept.id, duplicate.id);
    await undoLatestMerge(account, kept.id);

    expect(getRowPatientId(await importRows(account, [{}]))).toBe(duplicate.id);
  });

  test("in the namesake's record that has its tax ID", async () => {
    const patients = [await createClara({ taxId: CPF }), await createClara({ taxId: OTHER_CPF })];

    const { rows } = await importRows(account, [{ taxId: CPF }, { taxId: OTHER_CPF }]);

    expect(rows.map(({ patient }) => patient?.id)).toEqual(patients.map(({ id }) => id));
  });
});

describe("a row is new", () => {
  test.each([
    ["another birth date", { birthDate: "1981-05-17" }],
    ["a twin's name", { name: "Laura Nunes" }],
    ["only the social name in common", { name: "Laura Dias", socialName: "Caio" }],
  ])("with %s", async (_description, row) => {
    await createClara({ socialName: "Caio" });

    expect(await listOutcomes([row])).toEqual(["new"]);
  });

  test("when only another account has the patient", async () => {
    await createPatient(await createAccount(server), DEFAULT_CELLS);

    expect(await listOutcomes([{}])).toEqual(["new"]);
  });

  test("with a similar name, and names the likely duplicate", async () => {
    await createClara({ name: "Clara da Silva Nunes" });

    expect((await importRows(account, [{}])).rows).toMatchObject([
      { outcome: "new", message: expect.stringContaining("Clara da Silva Nunes has the same") },
    ]);
  });
});

describe("a shared tax ID", () => {
  test("is left out of a child's row when a stored parent has it", async () => {
    await createClara({ taxId: "52998224725" });

    expect((await importRows(account, [CHILD])).rows).toMatchObject([
      {
        outcome: "new",
        patient: { taxId: null },
        message: "The tax ID was left out: Clara Nunes has it.",
      },
    ]);
  });

  test("goes to the parent, also when the child's row comes first", async () => {
    const report = await importRows(account, [CHILD, { taxId: CPF }]);

    expect(await getPatient(getRowPatientId(report, 0))).toMatchObject({ taxId: null });
    expect(await getPatient(getRowPatientId(report, 1))).toMatchObject({ taxId: CPF });
  });

  test("does not go to the child of a parent who is stored without it", async () => {
    await createClara();

    const { rows } = await importRows(account, [CHILD, { taxId: CPF }]);

    expect(rows[0]).toMatchObject({ outcome: "new", patient: { taxId: null } });
  });

  test("does not go to a child whose parent's row is invalid", async () => {
    const child = { name: "Davi Nunes", birthDate: "2020-01-20", taxId: CPF };

    const report = await importRows(account, [{ birthDate: "soon", taxId: CPF }, child]);

    expect(report.rows[1]).toMatchObject({ outcome: "new", patient: { taxId: null } });
  });

  test("goes to neither of two children", async () => {
    const { rows } = await importRows(account, [CHILD, { ...CHILD, name: "Theo Nunes" }]);

    expect(rows.map(({ patient }) => patient?.taxId)).toEqual([null, null]);
  });

  test("is not assumed for a child who alone has one", async () => {
    expect((await importRows(account, [CHILD])).rows[0]?.patient?.taxId).toBe(CPF);
  });
});

describe("a row that repeats an earlier one", () => {
  test("is existing, and names that row", async () => {
    expect((await importRows(account, [{}, {}])).rows[1]).toMatchObject({
      outcome: "existing",
      message: expect.stringContaining("row 2"),
    });
  });

  test.each([
    [["Latex", "latex; Penicillin"], ["Latex", "Penicillin"], false],
    [["none", "Penicillin"], ["Penicillin"], false],
    [["Penicillin", "none"], ["Penicillin"], false],
    [["", "none"], [], true],
  ])("combines the allergy cells %j", async (cells, allergies, noKnownAllergies) => {
    const report = await importRows(
      account,
      cells.map((cell) => ({ allergies: cell })),
    );

    expect(await getPatient(getRowPatientId(report))).toMatchObject({
      allergies,
      noKnownAllergies,
    });
  });

  test("adds its conditions, and privacy wins", async () => {
    const report = await importRows(account, [
      { conditions: "Gout" },
      { conditions: "Asthma", privateConditions: "Gout" },
    ]);

    expect(await account.get(`/patients/${getRowPatientId(report)}/conditions`)).toMatchObject({
      items: [
        { name: "Gout", isPrivate: true },
        { name: "Asthma", isPrivate: false },
      ],
    });
  });
});

describe("allergies that an existing record lacks", () => {
  const rows = [{ allergies: "LATEX; Penicillin" }];

  test("are offered, and not added", async () => {
    const patient = await createClara({ allergies: ["Latex"] });

    expect(await importRows(account, rows)).toMatchObject({
      newAllergyPatientCount: 1,
      rows: [{ outcome: "existing", newAllergies: ["Penicillin"] }],
    });
    expect(await getPatient(patient.id)).toEqual(patient);
  });

  test("are added on request, as a new revision with a timeline entry", async () => {
    const { id } = await createClara({ allergies: ["Latex", "Iodine"] });

    await importRows(account, rows, ADD_ALLERGIES);

    expect(await getPatient(id)).toMatchObject({
      allergies: ["Latex", "Iodine", "Penicillin"],
      revision: 2,
    });
    expect(await account.get(`/patients/${id}/history`)).toMatchObject({
      items: [{ type: "allergy", added: ["Penicillin"], removed: [] }],
    });
  });

  test("are added from each of the patient's rows", async () => {
    const { id } = await createClara();

    await importRows(account, [...rows, { allergies: "Penicillin; Iodine" }], ADD_ALLERGIES);

    expect((await getPatient(id)).allergies).toEqual(["LATEX", "Penicillin", "Iodine"]);
  });

  test("replace none known", async () => {
    const { id } = await createClara({ noKnownAllergies: true });

    await importRows(account, rows, ADD_ALLERGIES);

    expect((await getPatient(id)).noKnownAllergies).toBe(false);
  });

  test("are not added in a dry run", async () => {
    const patient = await createClara();

    await importRows(account, rows, { ...ADD_ALLERGIES, dryRun: "true" });

    expect(await getPatient(patient.id)).toEqual(patient);
  });

  test("stay after the undo", async () => {
    const { id } = await createClara();

    await undoImport(account, await importRows(account, rows, ADD_ALLERGIES));

    expect((await getPatient(id)).allergies).toEqual(["LATEX", "Penicillin"]);
  });

  test("are named, and not added, when the row has another tax ID", async () => {
    const patient = await createClara({ taxId: CPF });

    const report = await importRows(account, [{ ...rows[0], taxId: OTHER_CPF }], ADD_ALLERGIES);

    expect(report.rows[0]?.message).toMatch(/tax ID differs.*LATEX, Penicillin/);
    expect(await getPatient(patient.id)).toEqual(patient);
  });

  test("are added to a child whose row has the parent's tax ID", async () => {
    await createClara({ taxId: CPF });
    const { id } = await createClara({ ...CHILD, taxId: OTHER_CPF });

    await importRows(account, [{ ...CHILD, allergies: "Egg" }], ADD_ALLERGIES);

    expect((await getPatient(id)).allergies).toEqual(["Egg"]);
  });

  test("make the row invalid when the record cannot hold them", async () => {
    await createClara({
      allergies: Array.from({ length: 100 }, (_value, index) => `Dye ${index}`),
    });

    expect((await importRows(account, rows, ADD_ALLERGIES)).invalidCount).toBe(1);
  });
});

test("a cell that says none never removes a stored allergy", async () => {
  const patient = await createClara({ allergies: ["Latex"] });

  await importRows(account, [{ allergies: "none" }], ADD_ALLERGIES);

  expect(await getPatient(patient.id)).toEqual(patient);
});

test("any file has the outcomes of its dry run, and a second run adds nobody", async () => {
  const rowArbitrary = fc.record({
    name: fc.constantFrom("Clara Nunes", "CLARA NUNES", "Caio Nunes", "Davi Nunes"),
    socialName: fc.constantFrom("", "", "Caio Nunes"),
    birthDate: fc.constantFrom("1980-05-17", "2021-02-20"),
    taxId: fc.constantFrom("", CPF, OTHER_CPF),
    allergies: fc.constantFrom("", "none", "Latex", "Latex; Egg"),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 8 }), async (rows) => {
      const preview = await importRows(account, rows, { dryRun: "true" });
      const firstReport = await importRows(account, rows);
      const secondReport = await importRows(account, rows);
      await undoImport(account, firstReport);

      expect(firstReport.rows).toMatchObject(
        preview.rows.map(({ patient, ...outcomeFields }) => outcomeFields),
      );
      expect(secondReport.newCount).toBe(0);
    }),
    { numRuns: 30 },
  );
});
