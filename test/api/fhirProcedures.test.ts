import { randomUUID } from "node:crypto";
import type { Bundle } from "@medplum/fhirtypes";
import { Fhir } from "fhir";
import { expect, test } from "vitest";
import { issuePlan, tickRow } from "../support/dentalRecords";
import { createNote } from "../support/historyRecords";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);
const note = createBeforeEach(async () => {
  const rows = [{ procedure: "Sealant", teeth: "75, 36" }, { procedure: "Scaling" }];
  return tickRow(account, await issuePlan(account, patient.id, rows), 0, { date: "2026-06-01" });
});

async function listProcedures() {
  const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
  return entry.flatMap(({ resource }) => (resource?.resourceType === "Procedure" ? resource : []));
}

function addAddendum(text: string) {
  const amendment = { id: randomUUID(), kind: "addendum", text };
  return account.post(`/patients/${patient.id}/notes/${note.id}/amendments`, amendment);
}

test("a done row of a plan is a Procedure, with its date and teeth", async () => {
  expect(await listProcedures()).toMatchObject([
    {
      status: "completed",
      code: { text: "Sealant" },
      performedDateTime: "2026-06-01",
      bodySite: [
        { text: "Lower left first molar (FDI 36)" },
        { text: "Lower left second primary molar (FDI 75)" },
      ],
      report: [{ reference: `DocumentReference/${note.id}` }],
    },
  ]);
});

test("a Procedure has the addenda of its note", async () => {
  await addAddendum("Resin, with no anaesthetic");

  expect(await listProcedures()).toMatchObject([
    { note: [{ text: "Resin, with no anaesthetic" }] },
  ]);
});

test("a Procedure passes the fhir package's validator", async () => {
  await addAddendum("Resin");
  const [procedure] = await listProcedures();

  const { messages } = new Fhir().validate(procedure!, { errorOnUnexpected: true });

  expect(messages.filter(({ severity }) => severity !== "info")).toEqual([]);
});

test("an undone tick is no Procedure", async () => {
  await account.request("DELETE", `/patients/${patient.id}/plan-ticks/${note.id}`);

  expect(await listProcedures()).toEqual([]);
});

test("a typed procedure note adds no Procedure", async () => {
  await createNote(account, patient.id, { category: "procedure", text: "Put off until Monday" });

  expect(await listProcedures()).toHaveLength(1);
});
