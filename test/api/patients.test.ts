import { randomUUID } from "node:crypto";
import type { ErrorBody, Page } from "@rubrica/clinical/common";
import { formatAllergies, type Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { createPatient } from "../support/records";
import { setUpAccount } from "../support/setUpRecords";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);

function requestCreate(fields: object) {
  const body = { id: randomUUID(), name: "Ana Teste", birthDate: "1990-01-01", sex: "female" };
  return account.request<Patient & ErrorBody>("POST", "/patients", { ...body, ...fields });
}

function requestUpdate({ id, revision }: Patient, changes: object) {
  return account.request<Patient & ErrorBody>("PATCH", `/patients/${id}`, { revision, ...changes });
}

describe("saving", () => {
  test("input as people type it is stored like clean input", async () => {
    const patient = await createPatient(account, {
      name: "  Joa\u0303o   Conceição ",
      email: " Joao@Example.COM ",
      phone: "(11) 98765-4321",
      taxId: " ",
    });

    expect(patient).toMatchObject({
      name: "João Conceição",
      email: "joao@example.com",
      phone: "+5511987654321",
      taxId: null,
    });
  });

  test.each([
    ["name", " "],
    ["name", "a".repeat(201)],
    ["name", "Ana\0"],
    ["birthDate", "1990-02-30"],
    ["sex", "unknown"],
    ["email", "ana@"],
    ["phone", "98765"],
    ["notes", "a".repeat(20_001)],
  ])("an invalid %s is refused by field name (case %#)", async (fieldName, value) => {
    const { status, body } = await requestCreate({ [fieldName]: value });

    expect(status).toBe(422);
    expect(Object.keys(body.fields!)).toEqual([fieldName]);
  });

  test("the professional's time zone decides whether a birth date is in the future", async () => {
    server.setTime("2027-01-31T22:30:00-03:00");

    expect((await requestCreate({ birthDate: "2027-01-31" })).status).toBe(200);
    expect((await requestCreate({ birthDate: "2027-02-01" })).body.fields).toEqual({
      birthDate: "The birth date cannot be in the future.",
    });
  });

  test("the birth date does not shift over three saves", async () => {
    let patient = await createPatient(account, { birthDate: "1990-01-01" });

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      patient = await account.patch(`/patients/${patient.id}`, patient);
    }

    expect(patient).toMatchObject({ birthDate: "1990-01-01", revision: 4 });
  });

  test("parallel creates with one id return one record", async () => {
    const fields = { id: randomUUID(), taxId: "111.444.777-35" };

    const responses = await Promise.all([1, 2, 3].map(() => requestCreate(fields)));

    const { items } = await account.get<Page<Patient>>("/patients");
    expect(responses.map(({ body }) => [body])).toEqual([items, items, items]);
  });

  test("an edit leaves the fields that it omits", async () => {
    const patient = await createPatient(account, { allergies: ["latex"], phone: "11987654321" });

    const { body } = await requestUpdate(patient, { name: "Ana Souza" });

    expect(body).toMatchObject({ name: "Ana Souza", allergies: ["latex"], phone: patient.phone });
  });

  test("a stale edit is refused and erases no allergy", async () => {
    const patient = await createPatient(account);
    await requestUpdate(patient, { allergies: ["penicillin"] });

    const response = await requestUpdate(patient, { allergies: [] });

    expect(response).toMatchObject({ status: 409, body: { code: "stale_revision" } });
    expect(await account.get(`/patients/${patient.id}`)).toMatchObject({
      allergies: ["penicillin"],
    });
  });
});

describe("allergies", () => {
  test("they go from not recorded, to none known, to listed", async () => {
    const skipped = await createPatient(account);
    const { body: noneKnown } = await requestUpdate(skipped, { noKnownAllergies: true });
    const { body: listed } = await requestUpdate(noneKnown, { allergies: ["penicillin"] });

    expect([skipped, noneKnown, listed].map((patient) => formatAllergies(patient, "en"))).toEqual([
      "Not recorded",
      "No known allergies",
      "penicillin",
    ]);
    expect(listed.noKnownAllergies).toBe(false);
  });

  test("blank and repeated tags are dropped", async () => {
    const patient = await createPatient(account, { allergies: ["Látex", " ", "latex ", "iodine"] });

    expect(patient.allergies).toEqual(["Látex", "iodine"]);
  });

  test("marking none known is refused while an allergy is listed", async () => {
    const patient = await createPatient(account, { allergies: ["penicillin"] });

    const { body } = await requestUpdate(patient, { noKnownAllergies: true });

    expect(body.fields).toEqual({ allergies: "Remove the listed allergies first." });
  });
});

describe("duplicates", () => {
  test("a tax ID in use points to the existing record, even when it is archived", async () => {
    const existing = await createPatient(account, { name: "José Silva", taxId: "111.444.777-35" });
    await requestUpdate(existing, { archived: true });

    const response = await requestCreate({ name: "Jose Silva", taxId: "11144477735" });

    expect(response).toMatchObject({
      status: 409,
      body: { existingId: existing.id, message: "José Silva (archived) already has this tax ID." },
    });
  });

  test("an edit cannot take another patient's tax ID", async () => {
    const existing = await createPatient(account, { taxId: "ab-123" });

    const response = await requestUpdate(await createPatient(account), { taxId: "AB 123" });

    expect(response).toMatchObject({ status: 409, body: { existingId: existing.id } });
  });

  test("of parallel saves with one tax ID, exactly one succeeds", async () => {
    const patient = await createPatient(account);
    const fields = { taxId: "11144477735" };

    const responses = await Promise.all([
      requestUpdate(patient, fields),
      requestCreate(fields),
      requestCreate(fields),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test("another professional's patient does not reserve a tax ID", async () => {
    await createPatient(await createAccount(server), { taxId: "11144477735" });

    expect((await requestCreate({ taxId: "11144477735" })).status).toBe(200);
  });

  test("a placeholder without digits is not treated as a shared tax ID", async () => {
    await createPatient(account, { taxId: "N/A" });

    expect((await requestCreate({ taxId: "n/a" })).status).toBe(200);
  });

  test("matches need both the name and the birth date, and include archived patients", async () => {
    const archived = await createPatient(account, { name: "José Silva", archived: true });
    await createPatient(account, { name: "José Silva", birthDate: "1960-05-05" });
    await createPatient(account, { name: "João Silva" });

    const page = await account.get<Page<Patient>>(
      "/patients/matches?name=jose%20SILVA&birthDate=1990-01-01",
    );

    expect(page.items).toEqual([archived]);
  });

  test("two patients with one name and birth date can be saved", async () => {
    await createPatient(account);

    expect((await requestCreate({})).status).toBe(200);
  });
});
