import type { Bundle } from "@medplum/fhirtypes";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { describe, expect, test } from "vitest";
import { deliverDocument, submitLinkForm } from "../support/deliveries";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";
import {
  buildPrescriptionBody,
  createDraft,
  createPatient,
  issueDocument,
} from "../support/records";
import { createReply, REFERRAL_BODY } from "../support/replies";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";
import { listWorklistRows } from "../support/worklist";

const SOCIAL_NAME = "Bruna Ávila";
const CIVIL_NAME = "Rogério Peçanha Ávila";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account, { name: CIVIL_NAME, socialName: SOCIAL_NAME });

function patchPatient(changes: object) {
  return account.request("PATCH", `/patients/${patient.id}`, {
    revision: patient.revision,
    ...changes,
  });
}

async function listIds(path: string, parameters: Record<string, string>): Promise<string[]> {
  const items = await listAllItems<{ id: string }>(
    account,
    `${path}?${new URLSearchParams(parameters)}`,
  );
  return items.map(({ id }) => id);
}

describe("editing", () => {
  test("an edit of another field keeps the social name", async () => {
    expect((await patchPatient({ notes: "Shy" })).body.socialName).toBe(SOCIAL_NAME);
  });

  test("blank text clears the social name", async () => {
    expect((await patchPatient({ socialName: " " })).body.socialName).toBeNull();
  });

  test("a nickname that looks like a spreadsheet's NaN is stored", async () => {
    expect((await patchPatient({ socialName: "Nan" })).body.socialName).toBe("Nan");
  });

  test.each(["-", "123", "\u200B", "Não tem", "none", "não informado"])(
    "%j, which is no name, is refused",
    async (socialName) => {
      expect(await patchPatient({ socialName })).toMatchObject({
        status: 422,
        body: { fields: { socialName: "Enter a name, or leave this blank." } },
      });
    },
  );
});

describe("search", () => {
  test.each(["bruna", "rogerio pecanha", "Bruna Peçanha"])("%j finds the patient", async (q) => {
    expect(await listIds("/patients", { q })).toEqual([patient.id]);
  });

  test("a word does not match across the two names", async () => {
    expect(await listIds("/patients", { q: "avilarogerio" })).toEqual([]);
  });

  test("a cleared social name no longer finds the patient", async () => {
    await patchPatient({ socialName: null });

    expect(await listIds("/patients", { q: "bruna" })).toEqual([]);
  });

  test.each(["bruna", "rogerio"])("%j finds the patient's documents", async (q) => {
    const { id } = await issueDocument(account, patient.id);

    expect(await listIds("/documents", { q })).toEqual([id]);
  });

  test("patients sort by the social name, across pages", async () => {
    const longerName = await createPatient(account, { name: "Bruna Ávila Alves" });
    const laterName = await createPatient(account, { name: "Carla Dias" });

    expect(await listIds("/patients", { limit: "1" })).toEqual([
      patient.id,
      longerName.id,
      laterName.id,
    ]);
  });
});

describe("duplicate checks", () => {
  test.each<Record<string, string>>([
    { name: "Rogério Ávila" },
    { name: "Bruna de Ávila Lima" },
    { name: "Another Person", socialName: SOCIAL_NAME },
  ])("%j is a possible duplicate", async (names) => {
    const ids = await listIds("/patients/matches", { ...names, birthDate: patient.birthDate });

    expect(ids).toEqual([patient.id]);
  });

  test("a twin who shares only the surname is not a possible duplicate", async () => {
    const twin = { name: "Carla Peçanha Ávila", birthDate: patient.birthDate };

    expect(await listIds("/patients/matches", twin)).toEqual([]);
  });

  test("the refusal of a tax ID in use gives the social name", async () => {
    await createPatient(account, { socialName: "Téo Lima", taxId: "52998224725" });

    const { body } = await patchPatient({ taxId: "52998224725" });

    expect(body.fields.taxId).toBe("Téo Lima already has this tax ID.");
  });
});

describe("rows give the social name", () => {
  test("of a document", async () => {
    await createDraft(account, patient.id);

    expect(await account.get("/documents")).toMatchObject({
      items: [{ patientName: SOCIAL_NAME }],
    });
  });

  test("of a renewal", async () => {
    const item = { drugName: "Losartan", continuousUse: true, durationDays: 30 };
    server.setTime("2027-03-01T12:00:00Z");
    await issueDocument(account, patient.id, buildPrescriptionBody(item));
    server.setTime("2027-03-20T12:00:00Z");

    expect(await listWorklistRows(account, "renewals")).toMatchObject([
      { patientName: SOCIAL_NAME },
    ]);
  });

  test("of a reply", async () => {
    const letter = await issueDocument(account, patient.id, REFERRAL_BODY);
    const replyId = await createReply(account, letter);

    expect(await account.get(`/replies/${replyId}`)).toMatchObject({ patientName: SOCIAL_NAME });
  });

  test("of a delivery event", async () => {
    const { id } = await issueDocument(account, patient.id);
    await deliverDocument(account, id);

    expect(await account.get("/deliveries/activity")).toMatchObject({
      events: [{ patientName: SOCIAL_NAME }],
    });
  });
});

describe("an issued document", () => {
  test("leads with the social name, and has the civil name after it", async () => {
    const { id } = await issueDocument(account, patient.id);

    const { html } = await account.get(`/documents/${id}/html`);

    expect(html).toMatch(/patient-name">Bruna Ávila<.*Civil name.*Rogério Peçanha Ávila/);
  });

  test("has the social name in its file name and footer", async () => {
    const { id, verificationCode } = await issueDocument(account, patient.id);

    expect(await account.get(`/documents/${id}/html`)).toMatchObject({
      fileName: `bruna-avila-${verificationCode}.pdf`,
      footerText: `${SOCIAL_NAME} · ${verificationCode}`,
    });
  });

  test("keeps its printout when the patient later takes a social name", async () => {
    const { id, revision } = await createPatient(account);
    const document = await issueDocument(account, id);

    await account.patch(`/patients/${id}`, { revision, socialName: "Téo Teste" });

    const { printout } = await account.get<ClinicalDocument>(`/documents/${document.id}`);
    expect(printout).toEqual(document.printout);
  });

  test("shows the social name's initials to the holder of its code", async () => {
    const { verificationCode } = await issueDocument(account, patient.id);

    const { body } = await createClient(server).request("GET", `/verify/${verificationCode}`);

    expect(body).toContain("B. Á.");
  });

  test("a certificate's check page has both names, so that neither can be altered", async () => {
    const certificate = { type: "certificate", certificateDays: 2, certificateStart: "2027-01-07" };
    server.setTime("2027-01-07T18:00:00Z");
    const { printout } = await issueDocument(account, patient.id, certificate);
    const path = new URL(printout!.issuance!.verificationUrl).pathname;

    const { body } = await submitLinkForm(server, path, { answer: "1990" });

    expect(body).toMatch(/Bruna Ávila.*Civil name.*Rogério Peçanha Ávila/s);
  });
});

test("a preview cannot be issued once the civil name has changed", async () => {
  const { id } = await createDraft(account, patient.id);
  const { fingerprint } = await account.get(`/documents/${id}/preview`);
  await patchPatient({ name: "Rogério Lima" });

  const request = { pin: account.pin, fingerprint, reviewedAlertIds: [] };
  const { status } = await account.request("POST", `/documents/${id}/issue`, request);

  expect(status).toBe(409);
});

test("no procedure that holds either name is suggested for other patients", async () => {
  const procedures = ["Scaling", "Bruna's splint", "Splint for Rogério"];
  const rows = procedures.map((procedure) => ({ procedure, fee: "100" }));
  await issueDocument(account, patient.id, {
    type: "other",
    kind: "dental-plan",
    fields: { rows },
  });

  expect((await account.get("/suggestions")).values.procedures).toEqual(["Scaling"]);
});

test("the FHIR Patient has a usual and an official name", async () => {
  const { entry } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);

  expect(entry!.find(({ resource }) => resource!.id === patient.id)!.resource).toMatchObject({
    name: [
      { use: "usual", text: SOCIAL_NAME },
      { use: "official", text: CIVIL_NAME },
    ],
  });
});

test("the record PDF leads with the social name, and has the civil name after it", async () => {
  const { html } = await account.get(`/patients/${patient.id}/export`);

  expect(html).toMatch(/patient-name">Bruna Ávila<.*Civil name.*Rogério Peçanha Ávila/);
});

describe("after an upgrade from the first release", () => {
  const upgradedServer = setUpUpgradedServer("sampleClinic");

  test("a stored patient has no social name, and is still found by name", async () => {
    upgradedServer.setTime("2027-01-09T15:00:00Z");
    const storedAccount = await openStoredAccount(upgradedServer, "helena.prado@example.test");
    const [stored] = await listAllItems<Patient>(storedAccount, "/patients?archived=false");

    const query = new URLSearchParams({ name: stored!.name, birthDate: stored!.birthDate });

    expect(await storedAccount.get(`/patients/matches?${query}`)).toMatchObject({
      items: [{ id: stored!.id, socialName: null }],
    });
  });
});
