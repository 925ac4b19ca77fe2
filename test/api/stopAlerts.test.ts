import { randomUUID } from "node:crypto";
import type { ClinicalDocument, DocumentBatch } from "@rubrica/clinical/documents";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { getPreview, requestIssue } from "../support/documentRequests";
import { buildPrescriptionBody, createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const ENALAPRIL = { drugName: "Enalapril", strength: "10 mg", continuousUse: true };
const REACTION = { reason: "adverse-reaction", note: "angioedema" };

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);
let prescription: ClinicalDocument;
let actionUrl: string;

beforeEach(() => server.setTime("2027-03-01T15:00:00Z"));

async function prescribeAndStop(stop: object, item: object = ENALAPRIL): Promise<void> {
  prescription = await issueDocument(account, patient.id, buildPrescriptionBody(item));
  server.setTime("2027-03-05T15:00:00Z");
  const actionsUrl = `/patients/${patient.id}/medications/actions`;
  const action = {
    id: randomUUID(),
    type: "stop",
    courseId: prescription.prescriptionItems[0]!.id,
  };
  await account.post(actionsUrl, { ...action, ...stop });
  actionUrl = `${actionsUrl}/${action.id}`;
}

async function listAlerts(drugName: string) {
  const draft = await createDraft(account, patient.id, buildPrescriptionBody({ drugName }));
  return (await getPreview(account, draft.id)).alerts;
}

async function listSeverities(drugName: string) {
  return (await listAlerts(drugName)).map(({ severity }) => severity);
}

test.each([
  ["serious", "Renitec", ["major"]],
  ["serious", "Ramipril", ["major"]],
  ["serious", "Amlodipine", []],
  [null, "Enalapril", ["major"]],
  [null, "Ramipril", ["major"]],
  ["side-effect", "Renitec", ["moderate"]],
  ["side-effect", "Ramipril", []],
  ["side-effect", "Losartan", []],
])(
  "after a reaction to enalapril graded %s, %s raises %j",
  async (reactionGrade, drugName, expected) => {
    await prescribeAndStop({ ...REACTION, reactionGrade });
    expect(await listSeverities(drugName)).toEqual(expected);
  },
);

test.each([
  ["a class that shares only its action", { drugName: "Furosemide" }, "Bumetanide"],
  ["another benzamide antiemetic", { drugName: "Plasil" }, "Bromoprida"],
  ["another Z-drug", { drugName: "Zolpidem" }, "Eszopiclone"],
  ["another antihistamine", { drugName: "Loratadine" }, "Desloratadine"],
  [
    "an ingredient typed in the strength",
    { drugName: "Paracetamol", strength: "500 mg + codeine 30 mg" },
    "Codeine",
  ],
  ["an unlisted name", { drugName: "Zorbamine 5 mg" }, "zorbamine"],
])("a reaction extends to %s", async (_description, item, drugName) => {
  await prescribeAndStop(REACTION, item);
  expect((await listAlerts(drugName))[0]).toMatchObject({ kind: "reaction", severity: "major" });
});

test.each([
  [REACTION, "Reação adversa a Enalapril 10 mg em 05/03/2027 (angioedema)."],
  [{ reason: "ineffective" }, "O uso de Enalapril 10 mg foi suspenso em 05/03/2027: Sem eficácia."],
])("a Portuguese reader sees the stop %j as %j", async (stop, message) => {
  await prescribeAndStop(stop);
  const draft = await createDraft(account, patient.id, buildPrescriptionBody(ENALAPRIL));
  const { alerts } = await getPreview(addAcceptLanguage(account, "pt-BR"), draft.id);
  expect(alerts).toMatchObject([{ message }]);
});

describe("after enalapril is stopped for angioedema", () => {
  beforeEach(() => prescribeAndStop(REACTION));

  test("the alert says what happened, when, and why it applies", async () => {
    expect(await listAlerts("Ramipril")).toMatchObject([
      {
        message:
          "Adverse reaction to Enalapril 10 mg on 5 Mar 2027 (angioedema). Ramipril is in the same class: ACE inhibitors.",
      },
    ]);
  });

  test("a protocol that holds it cannot be issued without review", async () => {
    const { prescriptionItems } = prescription;
    const { id } = await createProtocol(account, { prescriptionItems });
    const { documents } = await account.post<DocumentBatch>(`/protocols/${id}/apply`, {
      patientId: patient.id,
    });
    expect((await requestIssue(account, documents[0]!.id)).body.code).toBe("unreviewed_alerts");
  });

  test("the alert outlives the cancelling of its prescription", async () => {
    await account.post(`/documents/${prescription.id}/cancel`, { reason: "Reaction" });
    expect(await listSeverities("Enalapril")).toEqual(["major"]);
  });

  test("the alert outlives the replacing of its prescription", async () => {
    const body = buildPrescriptionBody({ drugName: "Amlodipine" });
    await issueDocument(account, patient.id, { ...body, replacesId: prescription.id });
    expect(await listSeverities("Enalapril")).toEqual(["major"]);
  });

  test("the alert follows a change of grade", async () => {
    await account.request("PATCH", actionUrl, { reactionGrade: "side-effect" });
    expect(await listSeverities("Enalapril")).toEqual(["moderate"]);
  });

  test("Undo removes the alert", async () => {
    await account.request("DELETE", actionUrl);
    expect(await listAlerts("Enalapril")).not.toContainEqual(
      expect.objectContaining({ kind: "reaction" }),
    );
  });
});

describe("after a stop for another reason", () => {
  beforeEach(() => prescribeAndStop({ reason: "ineffective" }));

  test("prescribing it says when and why", async () => {
    expect(await listAlerts("Enalapril")).toMatchObject([
      {
        kind: "stop",
        severity: "minor",
        message: "Enalapril 10 mg was stopped on 5 Mar 2027: Not effective.",
      },
    ]);
  });

  test("an interaction that needs a washout is still raised", async () => {
    expect(await listAlerts("Entresto")).toMatchObject([
      { severity: "major", message: expect.stringContaining("36 hours") },
    ]);
  });

  test("nothing is said once it has been restarted", async () => {
    server.setTime("2027-03-06T15:00:00Z");
    await issueDocument(account, patient.id, buildPrescriptionBody({ drugName: "Enalapril" }));
    expect(await listAlerts("Enalapril")).toEqual([]);
  });
});
