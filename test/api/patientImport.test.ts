import { randomUUID } from "node:crypto";
import { MAX_FILE_BYTES, type Page } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import type { HistoryEntry } from "@rubrica/clinical/history";
import { patientImportReportSchema } from "@rubrica/clinical/patientImport";
import type { Patient } from "@rubrica/clinical/patients";
import { sql } from "kysely";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { addAcceptLanguage, type TestAccount } from "../support/apiClient";
import {
  buildCsv,
  buildNumberedRows,
  getRowPatientId,
  importFile,
  importRows,
  listPatientNames,
  sendImport,
  undoImport,
} from "../support/patientImports";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const CPF = "529.982.247-25";
const TWO_ROWS = [{}, { name: "Bruno Lima", sex: "male" }];

const server = setUpTestServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

async function listHistory(patientId: string): Promise<HistoryEntry[]> {
  return (await account.get<Page<HistoryEntry>>(`/patients/${patientId}/history`)).items;
}

describe("a new row", () => {
  test("is stored with every field", async () => {
    const fields = {
      socialName: "Caio Nunes",
      taxId: CPF,
      email: "caio@example.test",
      guardianName: "Rita Nunes",
      guardianRelationship: "Mother",
      notes: "Prefers mornings",
    };

    const report = await importRows(account, [
      { ...fields, phone: "(11) 98765-4321", allergies: "Latex; Penicillin" },
    ]);

    expect(await account.get(`/patients/${getRowPatientId(report)}`)).toMatchObject({
      ...fields,
      name: "Clara Nunes",
      birthDate: "1980-05-17",
      sex: "female",
      phone: "+5511987654321",
      allergies: ["Latex", "Penicillin"],
      archived: false,
    });
  });

  test.each(["clara", "caio", "52998224725"])("is found by a search for %s", async (searchText) => {
    await importRows(account, [{ socialName: "Caio Nunes", taxId: CPF }]);

    expect((await account.get<Page<Patient>>(`/patients?q=${searchText}`)).items).toHaveLength(1);
  });

  test("keeps its conditions in the cell's order", async () => {
    const names = ["Gout", "Asthma", "Migraine", "Glaucoma"];

    const report = await importRows(account, [{ conditions: names.join("; ") }]);

    const url = `/patients/${getRowPatientId(report)}/conditions`;
    const { items } = await account.get<Page<Condition>>(url);
    expect(items.map(({ name }) => name)).toEqual(names);
  });

  test("has a timeline entry for each condition, which a search finds", async () => {
    const report = await importRows(account, [{ conditions: "Gout; Asthma" }]);

    expect(await account.get(`/patients/${getRowPatientId(report)}/history?q=gout`)).toMatchObject({
      items: [{ type: "condition", condition: { name: "Gout" } }],
    });
  });

  test("with a date of death is deceased, with the timeline entry", async () => {
    const id = getRowPatientId(await importRows(account, [{ deathDate: "2020-03-25" }]));

    expect(await account.get(`/patients/${id}`)).toMatchObject({
      deathDate: "2020-03-25",
      archived: true,
    });
    expect(await listHistory(id)).toMatchObject([{ type: "death", date: "2020-03-25" }]);
  });

  test("with a bad optional value comes in without it, and says so", async () => {
    const { rows } = await importRows(account, [{ email: "clara at home" }]);

    expect(rows).toMatchObject([
      { outcome: "new", patient: { email: null }, message: expect.stringMatching(/e-mail/i) },
    ]);
  });
});

describe("the report", () => {
  const rows = [{}, { name: "Bruno Lima", birthDate: "soon" }, { name: "Davi Rocha" }];

  test("lists an invalid row by its number, between the others", async () => {
    expect(await importRows(account, rows)).toMatchObject({
      newCount: 2,
      existingCount: 0,
      invalidCount: 1,
      rows: [
        { rowNumber: 2, outcome: "new" },
        { rowNumber: 3, outcome: "invalid", name: "Bruno Lima", message: expect.any(String) },
        { rowNumber: 4, outcome: "new" },
      ],
    });
  });

  test("with rows=flagged counts every row and lists only those with a message", async () => {
    expect(await importRows(account, rows, { rows: "flagged" })).toMatchObject({
      newCount: 2,
      rows: [{ rowNumber: 3 }],
    });
  });

  test("has exactly the fields of its schema", async () => {
    const report = await importRows(account, [...rows, { conditions: "Gout" }]);

    expect(report).toEqual(patientImportReportSchema.parse(report));
  });

  test("is in the reader's language", async () => {
    const report = await importRows(addAcceptLanguage(account, "pt-BR"), [{}, {}]);

    expect(report.rows[1]?.message).toContain("Mesmo nome e data de nascimento da linha 2");
  });
});

test("a dry run stores nothing", async () => {
  const report = await importRows(account, TWO_ROWS, { dryRun: "true" });

  expect(report).toMatchObject({ id: null, newCount: 2, rows: [{ patient: { id: null } }, {}] });
  expect(await listPatientNames(account)).toEqual([]);
});

describe("a file that leaves a question open", () => {
  const ambiguousFile = buildCsv([{ birthDate: "03/04/1980" }]);
  const unnamedFile = Buffer.from("Xyz,Birth date,Sex\nClara Nunes,1980-05-17,female");

  test("gives a dry run the question and the columns", async () => {
    expect(await importFile(account, ambiguousFile, { dryRun: "true" })).toMatchObject({
      question: { code: "ambiguous_dates", example: { dmy: "1980-04-03", mdy: "1980-03-04" } },
      columns: [{ field: "name" }, { field: "birthDate" }, { field: "sex" }],
      rows: [],
    });
  });

  test.each([
    ["ambiguous_dates", ambiguousFile],
    ["missing_columns", unnamedFile],
  ])("is refused with %s", async (code, file) => {
    expect(await sendImport(account, file)).toMatchObject({ status: 422, body: { code } });
  });

  test("is read in the given dateOrder", async () => {
    const { rows } = await importFile(account, ambiguousFile, { dateOrder: "mdy" });

    expect(rows).toMatchObject([{ patient: { birthDate: "1980-03-04" } }]);
  });

  test("is read with the given columns", async () => {
    await importFile(account, unnamedFile, { columns: "0:name" });

    expect(await listPatientNames(account)).toEqual(["Clara Nunes"]);
  });
});

test("a column can be left out", async () => {
  const { rows } = await importRows(account, [{ notes: "Owes 200" }], { columns: "3:ignore" });

  expect(rows).toMatchObject([{ patient: { notes: null } }]);
});

test.each([
  ["an unknown field in columns", buildCsv([{}]), { columns: "0:height" }, 422, "invalid"],
  ["an empty body", Buffer.alloc(0), {}, 422, "empty_file"],
  ["a PDF", Buffer.from("%PDF-1.7"), {}, 422, "unsupported_file"],
  ["a file of over 10 MB", Buffer.alloc(MAX_FILE_BYTES + 1, "a"), {}, 413, "too_large"],
  ["20,001 rows", buildCsv(buildNumberedRows(20_001)), {}, 413, "too_many_rows"],
])("%s is refused", async (_description, file, query, status, code) => {
  expect(await sendImport(account, file, query)).toMatchObject({ status, body: { code } });
});

test("the uploaded file is not kept", async () => {
  await importRows(account, TWO_ROWS);

  const files = server.context.ownerDb
    .selectFrom("files")
    .where("professional_id", "=", account.id);
  expect(await files.select("id").execute()).toEqual([]);
});

test("a failure after the first batches stores nobody", async () => {
  const { ownerDb } = server.context;
  await sql`ALTER TABLE conditions ADD CONSTRAINT no_scurvy CHECK (name <> 'Scurvy')`.execute(
    ownerDb,
  );
  onTestFinished(async () => {
    await sql`ALTER TABLE conditions DROP CONSTRAINT no_scurvy`.execute(ownerDb);
  });

  const file = buildCsv([...buildNumberedRows(1200), { conditions: "Scurvy" }]);

  expect((await sendImport(account, file)).status).toBe(500);
  expect(await listPatientNames(account)).toEqual([]);
});

describe("a repeated request", () => {
  const file = buildCsv([
    { taxId: CPF },
    { name: "Davi Nunes", taxId: CPF, birthDate: "2020-01-20" },
  ]);

  test("without an id finds every row existing", async () => {
    await importFile(account, file);

    expect(await importFile(account, file)).toMatchObject({ newCount: 0, existingCount: 2 });
  });

  test("with the same id gives the first report and adds nobody", async () => {
    const query = { id: randomUUID() };
    const firstReport = await importFile(account, file, query);

    expect(await importFile(account, file, query)).toEqual(firstReport);
    expect(await listPatientNames(account)).toHaveLength(2);
  });

  test("with the same Idempotency-Key gives the first report", async () => {
    const headers = { "idempotency-key": randomUUID() };
    const { body: firstReport } = await sendImport(account, file, {}, headers);

    expect((await sendImport(account, file, {}, headers)).body).toEqual(firstReport);
  });

  test("with the same id and another file is refused", async () => {
    const query = { id: randomUUID() };
    await importFile(account, file, query);

    expect(await sendImport(account, buildCsv(TWO_ROWS), query)).toMatchObject({
      status: 409,
      body: { code: "id_in_use" },
    });
  });

  test("that arrives after the undo adds nobody", async () => {
    const query = { id: randomUUID() };
    await undoImport(account, await importFile(account, file, query));

    expect((await sendImport(account, file, query)).body.code).toBe("import_undone");
    expect(await listPatientNames(account)).toEqual([]);
  });
});
