import { randomUUID } from "node:crypto";
import type { Page } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { isPrivateEntry } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { changeDigits } from "../support/changeDigits";
import { createCondition } from "../support/conditionRecords";
import { deliverDocument, getLatestLinkPath, submitLinkForm } from "../support/deliveries";
import { getDocument, getPreview } from "../support/documentRequests";
import { createNote } from "../support/historyRecords";
import { recordValues } from "../support/measurementRecords";
import {
  listCurrentDrugs,
  listEntries,
  listEntryIds,
  mergePatients,
  prescribeDrug,
  previewMerge,
  requestMerge,
  stopDrug,
} from "../support/patientMerges";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { listWorklistRows } from "../support/worklist";

const CPF = "111.444.777-35";
const OTHER_CPF = "529.982.247-25";

const server = setUpTestServer();
const account = setUpAccount(server);
const kept = setUpPatient(account, { name: "Ana Souza", email: "ana@example.com" });
const duplicate = setUpPatient(account, { name: "Ana de Souza", email: "souza@example.com" });

async function editPatient(patient: Patient, changes: object): Promise<void> {
  const body = { revision: patient.revision, ...changes };
  Object.assign(patient, await account.patch(`/patients/${patient.id}`, body));
}

const mergeRecords = (fields?: object) => mergePatients(account, kept.id, duplicate.id, fields);
const sendMerge = (fields?: object) => requestMerge(account, kept.id, duplicate.id, fields);
const previewRecords = () => previewMerge(account, kept.id, duplicate.id);

describe("fields", () => {
  test("the preview lists the fields that differ, with their default choices", async () => {
    await editPatient(duplicate, { taxId: CPF });

    const preview = await previewRecords();

    expect(preview).toMatchObject({ identityConflicts: [], refusal: null });
    expect(preview.differingFields).toEqual(["name", "taxId", "email"]);
    expect(preview.defaultChoices).toEqual({ name: "kept", taxId: "duplicate", email: "kept" });
  });

  test("by default the kept record gains what it lacked, and both records' notes", async () => {
    await editPatient(kept, { notes: "Prefers mornings." });
    await editPatient(duplicate, { taxId: CPF, notes: "Uses a wheelchair." });

    expect(await mergeRecords()).toMatchObject({
      id: kept.id,
      name: "Ana Souza",
      taxId: CPF,
      notes: "Prefers mornings.\n\nUses a wheelchair.",
    });
  });

  test("a chosen field takes the duplicate's value", async () => {
    const merged = await mergeRecords({ choices: { name: "duplicate" } });

    expect(merged).toMatchObject({ name: "Ana de Souza", email: "ana@example.com" });
  });

  test("an allergy of either record outweighs none known in the other", async () => {
    await editPatient(kept, { noKnownAllergies: true });
    await editPatient(duplicate, { allergies: ["Penicillin"] });

    expect(await mergeRecords()).toMatchObject({
      allergies: ["Penicillin"],
      noKnownAllergies: false,
    });
  });

  test("prescribing on the kept record checks the duplicate's allergies", async () => {
    await editPatient(duplicate, { allergies: ["Penicillin"] });
    await mergeRecords();

    const body = buildPrescriptionBody({ drugName: "Amoxicillin" });
    const { alerts } = await getPreview(account, (await createDraft(account, kept.id, body)).id);

    expect(alerts).toMatchObject([{ kind: "allergy" }]);
  });

  test("the duplicate leaves the active and the archived list", async () => {
    await editPatient(duplicate, { archived: true });

    await mergeRecords();

    expect((await account.get<Page<Patient>>("/patients")).items).toMatchObject([{ id: kept.id }]);
    expect((await account.get<Page<Patient>>("/patients?archived=true")).items).toEqual([]);
  });
});

describe("refusals", () => {
  test.each([
    [{ birthDate: "1990-01-01" }, { birthDate: "1991-01-01" }],
    [{ taxId: CPF }, { taxId: OTHER_CPF }],
  ])("%j against %j takes a second confirmation", async (keptFields, duplicateFields) => {
    await editPatient(kept, keptFields);
    await editPatient(duplicate, duplicateFields);

    expect((await sendMerge()).body.code).toBe("identity_differs");
    expect((await sendMerge({ isSamePersonConfirmed: true })).status).toBe(200);
  });

  test("a wrong PIN merges nothing", async () => {
    const { status } = await sendMerge({ pin: changeDigits(account.pin) });

    expect(status).toBe(403);
    expect(await account.get(`/patients/${duplicate.id}`)).toEqual(duplicate);
  });

  test("a merge needs a credential", async () => {
    expect((await sendMerge({ pin: undefined })).status).toBe(422);
  });

  test("a signing secret stands for the PIN", async () => {
    const secret = await account.post<object>("/me/signing-secret", { pin: account.pin });

    expect((await sendMerge({ pin: undefined, ...secret })).status).toBe(200);
  });

  test("a record cannot be merged with itself", async () => {
    expect((await requestMerge(account, kept.id, kept.id)).status).toBe(422);
  });

  test("a prescription issued after the preview makes it stale", async () => {
    const { fingerprint } = await previewRecords();
    await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });

    expect((await sendMerge({ fingerprint })).body.code).toBe("stale_preview");
  });

  test("a retry returns the kept record, although its preview is stale", async () => {
    const { fingerprint } = await previewRecords();
    const merged = await mergeRecords({ fingerprint });

    expect(await mergeRecords({ fingerprint })).toEqual(merged);
  });

  test("notes that do not fit together ask for a choice", async () => {
    await editPatient(kept, { notes: "a".repeat(15_000) });
    await editPatient(duplicate, { notes: "b".repeat(15_000) });

    expect((await sendMerge()).body.fields).toHaveProperty(["choices.notes"]);
  });

  test("the preview and the merge refuse more allergies than a record holds", async () => {
    for (const [index, patient] of [kept, duplicate].entries()) {
      const allergies = Array.from({ length: 60 }, (_tag, count) => `Tag ${index} ${count}`);
      await editPatient(patient, { allergies });
    }

    expect((await previewRecords()).refusal?.code).toBe("limit_reached");
    expect((await sendMerge()).body.code).toBe("limit_reached");
  });

  test("more conditions than a record holds are refused", async () => {
    await server.context.pool.query(
      `INSERT INTO conditions (professional_id, id, patient_id, name, kind, status, is_private,
         recorded_date, created_at)
       SELECT $1, gen_random_uuid(), patient_id, 'Condition ' || number, 'condition', 'active', false,
         current_date, now()
       FROM unnest($2::uuid[]) AS patient_id, generate_series(1, 101) AS number`,
      [account.id, [kept.id, duplicate.id]],
    );

    expect((await sendMerge()).body.message).toContain("at most 200 conditions");
  });
});

describe("medicines", () => {
  test("the preview lists the duplicate's current medicine, and not its past one", async () => {
    await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });
    const stopped = await prescribeDrug(account, duplicate.id, { drugName: "Metformin" });
    await stopDrug(account, duplicate.id, stopped);

    const { medicineChanges } = await previewRecords();

    expect(medicineChanges).toMatchObject([{ type: "new", medicineName: "Losartan" }]);
  });

  test("the preview shows a medicine that the other record's stop ends", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Losartan", strength: "50 mg" });
    const stopped = await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });
    await stopDrug(account, duplicate.id, stopped);

    const { medicineChanges } = await previewRecords();
    await mergeRecords();

    expect(medicineChanges).toMatchObject([{ type: "ends", medicineName: "Losartan 50 mg" }]);
    expect(await listCurrentDrugs(account, kept.id)).toEqual([]);
  });

  test("the preview flags a medicine by the other record's allergy", async () => {
    await prescribeDrug(account, duplicate.id, { drugName: "Amoxicillin" });
    await editPatient(kept, { allergies: ["Penicillin"] });

    const { allergyFlags } = await previewRecords();

    expect(allergyFlags).toMatchObject([{ medicineName: "Amoxicillin", severity: "major" }]);
  });

  test("the preview flags a medicine by the other record's earlier reaction", async () => {
    const stopped = await prescribeDrug(account, duplicate.id, { drugName: "Enalapril" });
    await stopDrug(account, duplicate.id, stopped, { reason: "adverse-reaction", note: "cough" });
    await prescribeDrug(account, kept.id, { drugName: "Enalapril" });

    const { allergyFlags } = await previewRecords();

    expect(allergyFlags).toMatchObject([{ message: expect.stringContaining("(cough)") }]);
  });

  test("the preview shows an interaction between the two records' medicines", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Warfarin" });
    await prescribeDrug(account, duplicate.id, { drugName: "Ibuprofen" });

    const { interactions } = await previewRecords();

    expect(interactions.alerts).toMatchObject([
      { severity: "major", message: expect.stringMatching(/^Ibuprofen with Warfarin/) },
    ]);
  });

  test("the preview leaves out an interaction within one record", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Loratadine" });
    await prescribeDrug(account, duplicate.id, { drugName: "Warfarin" });
    await prescribeDrug(account, duplicate.id, { drugName: "Ibuprofen" });

    expect((await previewRecords()).interactions).toEqual({ alerts: [], unchecked: [] });
  });

  test("the preview shows no overlap for a medicine that the other record renews", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Losartan" });
    await prescribeDrug(account, duplicate.id, { drugName: "Losartan" });

    expect((await previewRecords()).interactions.alerts).toEqual([]);
  });

  test("the preview names a medicine that it could not check", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Warfarin" });
    await prescribeDrug(account, duplicate.id, { drugName: "Zorblaxin" });

    expect((await previewRecords()).interactions.unchecked).toEqual(["Zorblaxin"]);
  });

  test("an interaction that arose after the preview makes it stale", async () => {
    await prescribeDrug(account, duplicate.id, { drugName: "Ibuprofen" });
    const { fingerprint } = await previewRecords();
    await prescribeDrug(account, kept.id, { drugName: "Warfarin" });

    expect((await sendMerge({ fingerprint })).body.code).toBe("stale_preview");
  });

  test("a preview read in Portuguese is worded in it, and has the same fingerprint", async () => {
    await prescribeDrug(account, duplicate.id, { drugName: "Losartana" });

    const preview = await previewMerge(addAcceptLanguage(account, "pt-BR"), kept.id, duplicate.id);

    expect(preview.medicineChanges).toMatchObject([{ label: "Início" }]);
    expect(preview.fingerprint).toBe((await previewRecords()).fingerprint);
  });

  test("both records' renewals become one row of the worklist", async () => {
    await prescribeDrug(account, kept.id, { drugName: "Losartan" });
    await prescribeDrug(account, duplicate.id, { drugName: "Metformin" });

    await mergeRecords();

    expect(await listWorklistRows(account, "renewals")).toMatchObject([
      { patientId: kept.id, medicines: [{}, {}] },
    ]);
  });
});

describe("history", () => {
  test("the kept record's timeline holds the entries of both", async () => {
    const entries = [
      await createNote(account, kept.id),
      await createNote(account, duplicate.id),
      await issueDocument(account, duplicate.id),
      await createDraft(account, duplicate.id),
    ];

    await mergeRecords();

    expect(await listEntryIds(account, kept.id)).toEqual(entries.map(({ id }) => id).sort());
  });

  test("the latest values include the duplicate's", async () => {
    await recordValues(account, kept.id, { weight: "70" }, { date: "2025-01-01" });
    await recordValues(account, duplicate.id, { weight: "81" }, { date: "2025-02-01" });

    await mergeRecords();

    expect(await account.get(`/patients/${kept.id}/history?includeOverview=true`)).toMatchObject({
      overview: { latestValues: [{ latest: { value: 81 }, previous: { value: 70 } }] },
    });
  });

  test("a condition that either record keeps private becomes private with its entries", async () => {
    await createCondition(account, kept.id, { name: "Hypertension", isPrivate: false });
    await createCondition(account, duplicate.id, { name: "Hipertensão", isPrivate: true });

    const { privateConditionNames } = await previewRecords();
    await mergeRecords();

    const { items } = await account.get<Page<Condition>>(`/patients/${kept.id}/conditions`);
    expect(privateConditionNames).toEqual(["Hypertension"]);
    expect(items.map(({ isPrivate }) => isPrivate)).toEqual([true, true]);
    expect((await listEntries(account, kept.id)).every(isPrivateEntry)).toBe(true);
  });
});

describe("signed documents", () => {
  test("the printout and the check page are unchanged", async () => {
    const { id, printout, verificationCode } = await issueDocument(account, duplicate.id);
    const checkPath = new URL(printout!.issuance!.verificationUrl).pathname;
    const checkPage = await createClient(server).get(checkPath);

    await mergeRecords();

    const document = await getDocument(account, id);
    expect(document).toMatchObject({ patientId: kept.id, printout, verificationCode });
    expect(await createClient(server).get(checkPath)).toBe(checkPage);
  });

  test.each([
    { choice: "kept", expectedStatuses: ["active", "revoked"] },
    { choice: "duplicate", expectedStatuses: ["revoked", "active"] },
  ])("choosing the $choice e-mail revokes the links sent to the other", async (testCase) => {
    const ids = [];
    for (const patient of [kept, duplicate]) {
      ids.push((await deliverDocument(account, (await issueDocument(account, patient.id)).id)).id);
    }

    await mergeRecords({ choices: { email: testCase.choice } });

    const documents = await Promise.all(ids.map((id) => getDocument(account, id)));
    const statuses = documents.map(({ deliveries }) => deliveries[0]!.linkStatus);
    expect(statuses).toEqual(testCase.expectedStatuses);
  });

  test("a link that stays live opens with the chosen birth year", async () => {
    await editPatient(duplicate, { birthDate: "1909-01-01" });
    const { id } = await issueDocument(account, duplicate.id);
    await deliverDocument(account, id);
    await mergeRecords({ choices: { email: "duplicate" }, isSamePersonConfirmed: true });

    await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990", format: "html" });

    expect((await getDocument(account, id)).status).toBe("viewed");
  });
});

describe("work that another phone holds for the duplicate", () => {
  test("a note arrives in the kept record", async () => {
    await mergeRecords();

    const note = await createNote(account, duplicate.id);

    expect(await listEntryIds(account, kept.id)).toEqual([note.id]);
  });

  test("an edit of its draft needs no new revision", async () => {
    const { id, revision } = await createDraft(account, duplicate.id);
    await mergeRecords();

    const changes = { revision, patientId: duplicate.id, bodyText: "Edited" };
    const draft = await account.patch(`/documents/${id}`, changes);

    expect(draft).toMatchObject({ patientId: kept.id, bodyText: "Edited" });
  });

  test("an edit of its draft that was stored before the merge can be replayed", async () => {
    const { id, revision } = await createDraft(account, duplicate.id);
    const changes = { revision, patientId: duplicate.id, bodyText: "Edited" };
    await account.patch(`/documents/${id}`, changes);
    await mergeRecords();

    expect((await account.request("PATCH", `/documents/${id}`, changes)).status).toBe(200);
  });

  test("an edit of its fields is stale, whichever record had more revisions", async () => {
    await editPatient(duplicate, { notes: "Edited" });
    await mergeRecords();

    const changes = { revision: duplicate.revision, allergies: [] };
    const { body } = await account.request("PATCH", `/patients/${duplicate.id}`, changes);

    expect(body).toMatchObject({ code: "stale_revision" });
  });

  test("an edit on the current revision changes the kept record", async () => {
    await mergeRecords();

    const { revision } = await account.get<Patient>(`/patients/${duplicate.id}`);
    const edited = await account.patch(`/patients/${duplicate.id}`, {
      revision,
      allergies: ["Latex"],
    });

    expect(edited).toMatchObject({ id: kept.id, allergies: ["Latex"] });
  });

  test("its replayed creation returns the kept record", async () => {
    await editPatient(duplicate, { taxId: CPF });
    const merged = await mergeRecords();

    expect(await createPatient(account, { id: duplicate.id, taxId: CPF })).toEqual(merged);
  });

  test("after two merges in a chain, it arrives in the last record", async () => {
    const last = await createPatient(account);
    await mergeRecords();
    await mergePatients(account, last.id, kept.id);

    const note = await createNote(account, duplicate.id);

    expect(await listEntryIds(account, last.id)).toEqual([note.id]);
    expect(await account.get("/patients/merged")).toEqual({
      items: [kept, duplicate].map(({ id }) => ({ duplicateId: id, keptId: last.id })),
    });
  });

  test("a note for an unknown patient is still a 404", async () => {
    await mergeRecords();

    await expect(createNote(account, randomUUID())).rejects.toThrow("404");
  });
});

test("deleting the kept record deletes the tombstone, and tells phones of both ids", async () => {
  await mergeRecords();

  await account.delete(`/patients/${kept.id}`);

  const { ids } = await account.get<{ ids: string[] }>("/patients/deleted");
  expect(ids.sort()).toEqual([kept.id, duplicate.id].sort());
  expect(await account.get("/patients/merged")).toEqual({ items: [] });
});
