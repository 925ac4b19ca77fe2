import { randomUUID } from "node:crypto";
import type {
  ClinicalDocument,
  DocumentBatch,
  DocumentListItem,
} from "@rubrica/clinical/documents";
import type { Template } from "@rubrica/clinical/templates";
import { describe, expect, test } from "vitest";
import { getDocument } from "../support/documentRequests";
import { listAllItems } from "../support/pages";
import { createDraft, issueDocument, issueDraft } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

const TEMPLATE_NAME = "Gym clearance";
const BLANKS = [
  { name: "Effort", type: "choice", options: ["Light", "Vigorous"] },
  { name: "Advice", type: "paragraph", isOptional: true },
];
const BODY = {
  title: "Exercise",
  bodyText: "Effort: [[Effort]]\nAdvice: [[Advice]]",
  blanks: BLANKS,
};

function createOwnTemplate(): Promise<Template> {
  return createTemplate(account, { name: TEMPLATE_NAME, body: BODY });
}

function buildDraftBody({ id, body }: Template, blankValues: object = { Effort: "light" }): object {
  return { ...body, templateId: id, blankValues };
}

async function issueFromTemplate(): Promise<ClinicalDocument> {
  return issueDocument(account, patient.id, buildDraftBody(await createOwnTemplate()));
}

describe("pinning", () => {
  test("a template starts unpinned", async () => {
    expect(await createOwnTemplate()).toMatchObject({ isPinned: false });
  });

  test("a pin outlasts a later edit", async () => {
    const { id } = await createOwnTemplate();
    await account.patch(`/templates/${id}`, { isPinned: true });

    expect(await account.patch(`/templates/${id}`, { name: "Gym" })).toMatchObject({
      isPinned: true,
    });
  });

  test("a retried pin changes nothing", async () => {
    const { id, revision } = await createOwnTemplate();
    const pinnedTemplate = await account.patch(`/templates/${id}`, { isPinned: true, revision });

    expect(await account.patch(`/templates/${id}`, { isPinned: true, revision })).toEqual(
      pinnedTemplate,
    );
  });

  test("a certificate's template cannot be pinned", async () => {
    const fields = { type: "certificate", body: { certificateDays: 2 }, isPinned: true };

    await expect(createTemplate(account, fields)).rejects.toThrow('"fields":{"isPinned"');
  });
});

describe("blanks", () => {
  test.each([
    ["bodyText", { ...BODY, bodyText: "Do [[Advice]] daily." }],
    ["blanks.0.options", { ...BODY, blanks: [{ name: "Effort", type: "choice" }] }],
    ["body.blanks.0.type", { ...BODY, blanks: [{ name: "Effort", type: "colour" }] }],
  ])("a template is refused at %s", async (path, body) => {
    await expect(createTemplate(account, { body })).rejects.toThrow(`"fields":{"${path}"`);
  });

  test("an edit of a template that omits the definitions keeps them", async () => {
    const { id } = await createOwnTemplate();

    const { body } = await account.patch<Template>(`/templates/${id}`, {
      body: { title: "Sport" },
    });

    expect(body.blanks).toEqual(BLANKS);
  });

  test("an empty optional line does not print", async () => {
    const { printout } = await issueFromTemplate();

    expect(printout?.blocks).toMatchObject([{ text: "Effort: Light" }]);
  });

  test("a long paragraph prints with its line breaks", async () => {
    const advice = `${"Warm up first. ".repeat(20)}\nDrink water.`;
    const body = buildDraftBody(await createOwnTemplate(), { Effort: "Light", Advice: advice });

    const { printout } = await issueDocument(account, patient.id, body);

    expect(printout?.blocks).toMatchObject([{ text: `Effort: Light\nAdvice: ${advice}` }]);
  });

  test("a draft keeps its definitions when the template's change", async () => {
    const template = await createOwnTemplate();
    const draft = await createDraft(account, patient.id, buildDraftBody(template));
    await account.patch(`/templates/${template.id}`, { body: { blanks: [] } });

    expect((await issueDraft(account, draft.id)).blanks).toEqual(BLANKS);
  });

  test("a draft that names a template and sends no definitions takes the template's", async () => {
    const body = { ...buildDraftBody(await createOwnTemplate()), blanks: undefined };

    expect((await createDraft(account, patient.id, body)).blanks).toEqual(BLANKS);
  });
});

describe("a template's name", () => {
  test.each([
    ["the documents list", () => `/documents?patientId=${patient.id}`],
    ["a search by that name", () => `/documents?patientId=${patient.id}&q=gym`],
    ["the timeline", () => `/patients/${patient.id}/history?limit=10`],
  ])("labels its document in %s", async (_list, getPath) => {
    await issueFromTemplate();

    const rows = await listAllItems<DocumentListItem>(account, getPath());

    expect(rows.map(({ label }) => label)).toEqual([TEMPLATE_NAME]);
  });

  test("stays on an issued document when the template is renamed", async () => {
    const { id, templateId } = await issueFromTemplate();
    await account.patch(`/templates/${templateId}`, { name: "Sport" });

    expect(await getDocument(account, id)).toMatchObject({ label: TEMPLATE_NAME });
  });

  test("passes to a duplicate after the template is deleted", async () => {
    const { id, templateId } = await issueFromTemplate();
    await account.delete(`/templates/${templateId}`);

    const duplicate = await account.post(`/documents/${id}/duplicate`, { id: randomUUID() });

    expect(duplicate).toMatchObject({ label: TEMPLATE_NAME, blanks: BLANKS });
  });

  test("labels a protocol's draft", async () => {
    const templateIds = [(await createOwnTemplate()).id];
    const { id } = await createProtocol(account, {
      prescriptionItems: [],
      examItems: [],
      templateIds,
    });

    const { documents } = await account.post<DocumentBatch>(`/protocols/${id}/apply`, {
      patientId: patient.id,
    });

    expect(documents).toMatchObject([{ label: TEMPLATE_NAME, blanks: BLANKS }]);
  });

  test("goes when the draft leaves the template", async () => {
    const { id, revision } = await createDraft(
      account,
      patient.id,
      buildDraftBody(await createOwnTemplate()),
    );

    const draft = await account.patch<ClinicalDocument>(`/documents/${id}`, {
      revision,
      templateId: null,
    });

    expect(draft.label).toBe("Exercise");
  });

  test.each([
    ["the printed page", (documentId: string) => `/documents/${documentId}/html`],
    ["the record PDF", () => `/patients/${patient.id}/export`],
    ["the FHIR export", () => `/patients/${patient.id}/fhir`],
  ])("gives way to the title in %s", async (_output, getPath) => {
    const { id } = await issueFromTemplate();

    const output = JSON.stringify(await account.get(getPath(id)));

    expect(output).toContain("Exercise");
    expect(output).not.toContain(TEMPLATE_NAME);
  });
});
