import type { ErrorBody } from "@rubrica/clinical/common";
import { documentKindSchema } from "@rubrica/clinical/generalDocuments";
import type { Protocol } from "@rubrica/clinical/protocols";
import { addEmptyFields, type Template } from "@rubrica/clinical/templates";
import { describe, expect, test } from "vitest";
import { createCompleteContent } from "../support/generalDocuments";
import { setUpAccount } from "../support/setUpRecords";
import { createProtocol, createTemplate } from "../support/templateRecords";
import { parseBody } from "../support/templateReviews";
import { setUpTestServer } from "../support/testServer";

const REFERRAL_BODY = {
  kind: "referral",
  title: "Chest pain",
  bodyText: "Thank you.",
  fields: { specialty: "Cardiology", question: "Is it ischaemic?" },
};

const server = setUpTestServer();
const account = setUpAccount(server);

async function patchBody({ id }: Template, body: object): Promise<Template["body"]> {
  return (await account.patch<Template>(`/templates/${id}`, { body })).body;
}

describe("a PATCH", () => {
  test.each([
    ["other", REFERRAL_BODY, { title: "Angina" }],
    [
      "certificate",
      { certificateDays: 3, bodyText: "Rest.", icdCode: "J11" },
      { certificateDays: 5 },
    ],
    ["prescription", { prescriptionItems: [{ drugName: "Losartan" }] }, {}],
    ["exam", { examItems: [{ examName: "INR" }] }, {}],
  ])("keeps what it omits from a template of the type %s", async (type, body, changes) => {
    const template = await createTemplate(account, { type, body });
    expect(await patchBody(template, changes)).toEqual({ ...template.body, ...changes });
  });

  test("keeps the kind's fields that it omits", async () => {
    const template = await createTemplate(account, { body: REFERRAL_BODY });
    const { fields } = await patchBody(template, { fields: { specialty: "Neurology" } });
    expect(fields).toEqual({ ...REFERRAL_BODY.fields, specialty: "Neurology" });
  });

  test("clears what it sends as empty", async () => {
    const template = await createTemplate(account, { body: REFERRAL_BODY });
    const { bodyText, fields } = await patchBody(template, {
      bodyText: "",
      fields: { question: "" },
    });
    expect([bodyText, fields]).toEqual(["", { specialty: "Cardiology" }]);
  });

  test.each(documentKindSchema.options)(
    "from the app replaces every field of the kind %s",
    async (kind) => {
      const template = await createTemplate(account, {
        body: { ...createCompleteContent(kind), title: "Theirs" },
      });
      const { fields } = await patchBody(
        template,
        addEmptyFields(parseBody({ kind, title: "Mine" })),
      );
      expect(fields).toEqual({});
    },
  );

  test("drops the old kind's fields with a change of kind", async () => {
    const template = await createTemplate(account, { body: REFERRAL_BODY });
    const { fields } = await patchBody(template, { kind: "report", fields: { history: "None." } });
    expect(fields).toEqual({ history: "None." });
  });

  test("keeps what it omits from a protocol", async () => {
    const { id, name, indication, prescriptionItems, templateIds } = await createProtocol(account, {
      templateIds: ["attendance"],
    });
    expect(await account.patch(`/protocols/${id}`, { examItems: [] })).toMatchObject({
      name,
      indication,
      prescriptionItems,
      templateIds,
    });
  });

  test("keeps a simultaneous change to another part of a template", async () => {
    const template = await createTemplate(account);
    await Promise.all([
      patchBody(template, { title: "A" }),
      patchBody(template, { bodyText: "B" }),
    ]);
    expect(await account.get(`/templates/${template.id}`)).toMatchObject({
      body: { title: "A", bodyText: "B" },
    });
  });

  test("keeps a simultaneous change to another part of a protocol", async () => {
    const path = `/protocols/${(await createProtocol(account)).id}`;
    await Promise.all([
      account.patch(path, { name: "A" }),
      account.patch(path, { indication: "B" }),
    ]);
    expect(await account.get(path)).toMatchObject({ name: "A", indication: "B" });
  });
});

describe.each([
  ["templates", createTemplate],
  ["protocols", createProtocol],
])("the revision of %s", (collection, createRecord) => {
  /** The record has revision 2. */
  async function createRenamedRecord(): Promise<string> {
    const { id, revision } = await createRecord(account);
    await account.patch(`/${collection}/${id}`, { revision, name: "Once a week" });
    return `/${collection}/${id}`;
  }

  test("refuses a stale save", async () => {
    const path = await createRenamedRecord();
    const { status, body } = await account.request<ErrorBody>("PATCH", path, {
      revision: 1,
      name: "Once a day",
    });
    expect([status, body.code]).toEqual([409, "stale_revision"]);
    expect(await account.get(path)).toMatchObject({ name: "Once a week", revision: 2 });
  });

  test("lets a save be repeated after a lost response", async () => {
    const path = await createRenamedRecord();
    expect(await account.patch(path, { revision: 1, name: "Once a week" })).toMatchObject({
      revision: 2,
    });
  });

  test("is optional", async () => {
    const path = await createRenamedRecord();
    expect(await account.patch(path, { name: "Once a day" })).toMatchObject({
      name: "Once a day",
      revision: 3,
    });
  });
});

test("deleting a template makes the protocols that listed it stale", async () => {
  const template = await createTemplate(account);
  const { id, revision } = await createProtocol(account, { templateIds: [template.id] });
  await account.delete(`/templates/${template.id}`);
  expect((await account.get<Protocol>(`/protocols/${id}`)).revision).toBe(revision + 1);
});

describe("an empty template", () => {
  test.each([
    ["other", {}],
    ["other", { kind: "report", bodyText: " \n", fields: { diagnosis: "I10" } }],
    ["other", { fields: { sections: [{ heading: "", style: "bullets", text: "" }] } }],
    ["certificate", { certificateStart: "2027-03-01" }],
    ["prescription", { prescriptionItems: [] }],
    ["exam", {}],
  ])("of the type %s with %j is refused", async (type, body) => {
    await expect(createTemplate(account, { type, body })).rejects.toThrow(
      "This template is empty.",
    );
  });

  test("cannot be made by a PATCH", async () => {
    const template = await createTemplate(account);
    await expect(patchBody(template, { title: "", bodyText: "" })).rejects.toThrow(
      "This template is empty.",
    );
  });
});
