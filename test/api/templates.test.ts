import type { Template } from "@rubrica/clinical/templates";
import { describe, expect, test } from "vitest";
import { buildCertificateBody, getDocument } from "../support/documentRequests";
import { listAllItems } from "../support/pages";
import { createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const account = setUpAccount(server);
const patient = setUpPatient(account);

test("line breaks survive a template, a draft and issue", async () => {
  const bodyText = "1. Bite on gauze\n2. Do not rinse\n\nCall if bleeding";
  const template = await createTemplate(account, { body: { title: "Aftercare", bodyText } });

  const { printout } = await issueDocument(account, patient.id, {
    ...template.body,
    templateId: template.id,
  });

  expect(printout?.blocks).toMatchObject([{ text: bodyText }]);
});

test("a prescription template may leave the dose open", async () => {
  const template = await createTemplate(account, {
    type: "prescription",
    body: { prescriptionItems: [{ drugName: "Amoxicillin" }] },
  });

  expect(template.body.prescriptionItems).toMatchObject([{ drugName: "Amoxicillin", dose: "" }]);
});

test("a template stores no start date, consent or blank value", async () => {
  const body = buildCertificateBody("2027-03-10", {
    diagnosisConsent: true,
    blankValues: { Tooth: "36" },
  });

  const template = await createTemplate(account, { type: "certificate", body });

  expect(template.body).toMatchObject({
    certificateDays: 3,
    certificateStart: null,
    diagnosisConsent: false,
  });
  expect(template.body.blankValues).toEqual({});
});

test.each([
  ["name", { name: " " }],
  ["title", { body: { title: "{{patient.nmae}}" } }],
  ["bodyText", { type: "certificate", body: { bodyText: "{{patient.nmae}}" } }],
  ["certificateDays", { type: "certificate", body: { certificateDays: 366 } }],
  [
    "prescriptionItems",
    { type: "prescription", body: { prescriptionItems: Array(21).fill({ drugName: "Losartan" }) } },
  ],
])("an invalid %s is refused", async (fieldPath, fields) => {
  await expect(createTemplate(account, fields)).rejects.toThrow(`"fields":{"${fieldPath}"`);
});

test("a repeated create returns the same template", async () => {
  const template = await createTemplate(account);

  expect(await createTemplate(account, { id: template.id })).toEqual(template);
});

test("renaming keeps the body", async () => {
  const template = await createTemplate(account);

  const renamed = await account.patch(`/templates/${template.id}`, { name: "Review" });

  expect(renamed).toMatchObject({ name: "Review", body: template.body });
});

test("templates are paged by name, ignoring case and accents", async () => {
  for (const name of ["Zoster", "asthma", "Úlcera", "Bronchitis"])
    await createTemplate(account, { name });

  const templates = await listAllItems<Template>(account, "/templates?limit=3");

  expect(templates.map((template) => template.name)).toEqual([
    "asthma",
    "Bronchitis",
    "Úlcera",
    "Zoster",
  ]);
});

describe("deleting a template", () => {
  test("leaves an issued document unchanged", async () => {
    const template = await createTemplate(account);
    const document = await issueDocument(account, patient.id, {
      ...template.body,
      templateId: template.id,
    });

    await account.delete(`/templates/${template.id}`);

    expect(await getDocument(account, document.id)).toEqual(document);
  });

  test("leaves a draft editable", async () => {
    const { id: templateId, body } = await createTemplate(account);
    const draft = await createDraft(account, patient.id, { ...body, templateId });
    await account.delete(`/templates/${templateId}`);

    const edited = await account.patch(`/documents/${draft.id}`, {
      revision: 1,
      templateId,
      title: "Edited",
    });

    expect(edited).toMatchObject({ title: "Edited", bodyText: body.bodyText });
  });

  test("removes it from protocols", async () => {
    const template = await createTemplate(account);
    const protocol = await createProtocol(account, { templateIds: [template.id, "attendance"] });

    await account.delete(`/templates/${template.id}`);

    expect(await account.get(`/protocols/${protocol.id}`)).toMatchObject({
      templateIds: ["attendance"],
    });
  });
});
