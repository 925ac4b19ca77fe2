import { randomUUID } from "node:crypto";
import type { DocumentBatch } from "@rubrica/clinical/documents";
import { describe, expect, test, vi } from "vitest";
import { listAllItems } from "../support/pages";
import { issueDraft } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

const NO_ITEMS = { prescriptionItems: [], examItems: [] };

function requestApply(
  protocol: Protocol,
  fields: object = {},
  headers: Record<string, string> = {},
) {
  const body = { patientId: patient.id, ...fields };
  return account.request<DocumentBatch>("POST", `/protocols/${protocol.id}/apply`, body, headers);
}

describe("saving a protocol", () => {
  test.each([
    ["name", { name: "" }],
    ["indication", { indication: " " }],
    ["parts", NO_ITEMS],
    ["examItems", { examItems: Array(31).fill({ examName: "TSH" }) }],
    ["prescriptionItems.0.drugName", { prescriptionItems: [{ dose: "1 tablet" }] }],
  ])("refuses invalid %s", async (fieldPath, fields) => {
    await expect(createProtocol(account, fields)).rejects.toThrow(`"fields":{"${fieldPath}"`);
  });

  test("refuses a template that is not a general document", async () => {
    const template = await createTemplate(account, {
      type: "exam",
      body: { examItems: [{ examName: "INR" }] },
    });

    await expect(createProtocol(account, { templateIds: [template.id] })).rejects.toThrow(
      "returned 422",
    );
  });

  test("refuses an unknown template", async () => {
    await expect(createProtocol(account, { templateIds: ["unknown"] })).rejects.toThrow(
      "returned 404",
    );
  });

  test("an edit keeps the parts that the request omits", async () => {
    const protocol = await createProtocol(account);

    const edited = await account.patch(`/protocols/${protocol.id}`, { examItems: [] });

    expect(edited).toMatchObject({ examItems: [], prescriptionItems: protocol.prescriptionItems });
  });
});

describe("applying a protocol", () => {
  test("creates a prescription and an exam request from 1 drug and 2 exams", async () => {
    const protocol = await createProtocol(account);

    const { body } = await requestApply(protocol);

    expect(body.documents).toMatchObject([
      { status: "draft", type: "prescription", protocolId: protocol.id, summary: "Nitrofurantoin" },
      {
        status: "draft",
        type: "exam",
        protocolId: protocol.id,
        summary: "Urinalysis, Urine culture",
      },
    ]);
  });

  test("creates no draft for an empty part", async () => {
    const protocol = await createProtocol(account, { prescriptionItems: [] });

    expect((await requestApply(protocol)).body.documents).toMatchObject([{ type: "exam" }]);
  });

  test("fills a shared blank in an own and a starter template", async () => {
    const template = await createTemplate(account, {
      body: { title: "Note", bodyText: "Removed [[tooth]]." },
    });
    const protocol = await createProtocol(account, {
      ...NO_ITEMS,
      templateIds: ["extraction-aftercare", template.id],
    });

    const { body } = await requestApply(protocol, { blankValues: { Tooth: "36" } });

    expect(body.documents).toMatchObject([
      { kind: "aftercare", templateId: null, blankValues: { Tooth: "36" } },
      { kind: "letter", templateId: template.id, blankValues: { tooth: "36" } },
    ]);
  });

  test("parallel requests with one Idempotency-Key create the drafts once", async () => {
    const protocol = await createProtocol(account);
    const headers = { "idempotency-key": randomUUID() };

    await Promise.all([1, 2, 3].map(() => requestApply(protocol, {}, headers)));

    expect(await listAllItems(account, "/documents?limit=30")).toHaveLength(2);
  });

  test("creates no draft when the second one cannot be stored", async () => {
    const protocol = await createProtocol(account);
    await server.context.pool.query(
      `ALTER TABLE documents ADD CHECK (type <> 'exam' OR protocol_id <> '${protocol.id}')`,
    );
    vi.spyOn(console, "error").mockImplementationOnce(() => {});

    const response = await requestApply(protocol);

    expect(response.status).toBe(500);
    expect(await listAllItems(account, "/documents?limit=30")).toEqual([]);
  });

  test("is refused for an archived patient", async () => {
    const protocol = await createProtocol(account);
    await account.patch(`/patients/${patient.id}`, { revision: 1, archived: true });

    expect(await requestApply(protocol)).toMatchObject({
      status: 409,
      body: { code: "patient_archived" },
    });
  });

  test("is refused once its only template is deleted", async () => {
    const template = await createTemplate(account);
    const protocol = await createProtocol(account, { ...NO_ITEMS, templateIds: [template.id] });
    await account.delete(`/templates/${template.id}`);

    expect(await requestApply(protocol)).toMatchObject({
      status: 409,
      body: { code: "empty_protocol" },
    });
  });

  test("its drafts can be issued after the protocol is deleted", async () => {
    const protocol = await createProtocol(account);
    const { body } = await requestApply(protocol);
    await account.delete(`/protocols/${protocol.id}`);

    const document = await issueDraft(account, body.documents[0]!.id);

    expect(document).toMatchObject({ status: "issued", summary: "Nitrofurantoin" });
  });
});
