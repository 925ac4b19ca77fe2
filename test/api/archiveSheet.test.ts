import type { Language, Page } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { downloadArchive, getFile, listPaths } from "../support/archives";
import { createCondition } from "../support/conditionRecords";
import { copyRow, generateLongText } from "../support/largeRecords";
import { importFile } from "../support/patientImports";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

async function getOnlyPatient(account: TestAccount): Promise<Patient> {
  const pages = await Promise.all(
    [false, true].map((archived) => account.get<Page<Patient>>(`/patients?archived=${archived}`)),
  );
  const patients = pages.flatMap(({ items }) => items);
  expect(patients).toHaveLength(1);
  return patients[0]!;
}

async function getDetails(account: TestAccount): Promise<object> {
  const patient = await getOnlyPatient(account);
  return { ...patientFieldsSchema.parse(patient), deathDate: patient.deathDate };
}

describe.each<Language>(["en", "pt-BR"])("the sheet in %s", (language) => {
  async function downloadSheet(account: TestAccount): Promise<Buffer> {
    return getFile(await downloadArchive(account, `?language=${language}`), ".xlsx");
  }

  async function importIntoNewAccount(account: TestAccount) {
    const target = await createAccount(server);
    return { target, report: await importFile(target, await downloadSheet(account)) };
  }

  test.each([
    {
      socialName: "Léo D'Ávila",
      sex: "other",
      taxId: "001.234.567-97",
      phone: "+5511987654321",
      guardianName: "Rita Souza",
      guardianRelationship: "Mãe",
      notes: "First line\n\nSecond; with, marks",
    },
    { sex: "male", birthDate: "1925-02-01", taxId: "AB123456", phone: "+351912345678" },
    { name: "=SUM(A1:A9) 李", notes: '=HYPERLINK("x") <b> & +1' },
    { allergies: ["Dipirona", "latex (rash, hives)", "AAS 0,5 g"] },
    { allergies: [], noKnownAllergies: true },
    { allergies: [], noKnownAllergies: false },
    { archived: true },
  ])("brings back %j", async (fields) => {
    const account = await createAccount(server);
    await createPatient(account, fields);

    const { target, report } = await importIntoNewAccount(account);

    expect(await getDetails(target)).toEqual(await getDetails(account));
    expect(report.rows[0]!.message).toBeUndefined();
  });

  test("brings back a death", async () => {
    const account = await createAccount(server);
    await account.put(`/patients/${(await createPatient(account)).id}/death`, {
      date: "2020-03-04",
    });

    const { target } = await importIntoNewAccount(account);

    expect(await getDetails(target)).toMatchObject({ deathDate: "2020-03-04", archived: true });
  });

  test("brings back the active conditions, with their codes and privacy", async () => {
    const account = await createAccount(server);
    const { id } = await createPatient(account);
    const activeConditions = [
      { name: "Asthma", icdCode: null, isPrivate: false },
      { name: "Diabetes, type 2", icdCode: "E11.9", isPrivate: false },
      { name: "Migraine, with aura", icdCode: "G43.1", isPrivate: true },
    ];
    for (const fields of activeConditions) await createCondition(account, id, fields);
    await createCondition(account, id, { name: "Pneumonia", status: "resolved" });
    await createCondition(account, id, { name: "Appendectomy", kind: "procedure" });

    const { target } = await importIntoNewAccount(account);

    const { items } = await target.get<Page<Condition>>(
      `/patients/${(await getOnlyPatient(target)).id}/conditions`,
    );
    expect(items.sort((first, second) => first.name.localeCompare(second.name))).toMatchObject(
      activeConditions,
    );
  });

  test("adds nobody to its own account", async () => {
    const account = await createAccount(server);
    await createPatient(account, { socialName: "Léo Teste", allergies: ["Dipirona"] });

    const report = await importFile(account, await downloadSheet(account));

    expect(report).toMatchObject({ newCount: 0, existingCount: 1, newAllergyPatientCount: 0 });
  });
});

test("patients who do not fit one import are split over sheets that each import", async () => {
  const account = await createAccount(server);
  const { id } = await createPatient(account, { notes: generateLongText() });
  await copyRow(
    server.context.pool,
    { table: "patients", id, copyCount: 209 },
    { birth_date: "birth_date + generate_series" },
  );
  const archive = await downloadArchive(account);
  const target = await createAccount(server);

  const newCountsByPath: Record<string, number> = {};
  for (const path of listPaths(archive, /xlsx$/))
    newCountsByPath[path] = (await importFile(target, getFile(archive, path))).newCount;

  expect(newCountsByPath).toEqual({ "patients.xlsx": 200, "patients_2.xlsx": 10 });
}, 60_000);
