import { getAttachmentPath } from "@rubrica/clinical/attachments";
import { foldText } from "@rubrica/clinical/common";
import type { Condition, CreateConditionRequest } from "@rubrica/clinical/conditions";
import type { ClinicalDocument, DocumentBody, DocumentPreview } from "@rubrica/clinical/documents";
import type { CreateNoteRequest } from "@rubrica/clinical/history";
import type { MeasurementCode, TypedValue } from "@rubrica/clinical/measurements";
import {
  listActiveMedicines,
  type CreateOutsideMedicineRequest,
  type CreatePastMedicineRequest,
  type MedicineList,
  type StopReason,
} from "@rubrica/clinical/medicines";
import type { CreatePatientRequest, Patient } from "@rubrica/clinical/patients";
import type { SampleAccount } from "./sampleAccount";

export type SampleBody = Pick<DocumentBody, "type"> & Partial<DocumentBody>;

type TargetStatus = "issued" | "sent" | "viewed";

/** As typed, in the catalogue's units. */
export type SampleValues = Partial<Record<MeasurementCode, string>>;

type SampleCondition = Omit<CreateConditionRequest, "id">;

type SampleVisit = Partial<Pick<CreateNoteRequest, "category" | "text" | "teeth" | "answersId">> & {
  daysAgo: number;
  conditions?: SampleCondition[];
  values?: SampleValues;
  customValues?: TypedValue[];
  missingTeeth?: string[];
  /** Issued, and not sent. */
  documents?: SampleBody[];
};

/** `email` defaults to one made from the name, and no `allergies` means that none is known. */
type PatientFields = Omit<CreatePatientRequest, "id">;

export type SampleRecord = { patient: PatientFields; visits: SampleVisit[] };

/** Each operation does nothing when an earlier run has already completed it. */
type SamplePatient = {
  /** Moves the clock to the visit's day, which dates the operations that follow. */
  addVisit(visit: SampleVisit): Promise<void>;
  addCondition(condition: SampleCondition): Promise<Condition>;
  resolveCondition(condition: Condition): Promise<void>;
  addFile(title: string, content: Buffer, teeth?: string[]): Promise<void>;
  addAnswerFile(title: string, content: Buffer, request: ClinicalDocument): Promise<void>;
  tickPlanRow(tick: { planId: string; rowIndex: number; isExtraction?: boolean }): Promise<void>;
  saveDraft(body: SampleBody): Promise<ClinicalDocument>;
  issueDocument(body: SampleBody, status?: TargetStatus): Promise<ClinicalDocument>;
  sendTogether(documents: ClinicalDocument[]): Promise<void>;
  shareLink(document: ClinicalDocument): Promise<void>;
  /** `fields` are those of the letter's public form. */
  receiveReply(letter: ClinicalDocument, fields: Record<string, string>): Promise<void>;
  cancelDocument(document: ClinicalDocument, reason: string): Promise<void>;
  stopMedicine(drugName: string, reason: StopReason, note: string): Promise<void>;
  addOutsideMedicine(medicine: Partial<CreateOutsideMedicineRequest>): Promise<void>;
  addPastMedicine(medicine: Partial<CreatePastMedicineRequest>): Promise<void>;
  setAllergies(allergies: string[]): Promise<void>;
  recordDeath(daysAgo: number): Promise<void>;
};

async function signDraft(account: SampleAccount, documentId: string): Promise<void> {
  const url = `/documents/${documentId}`;
  const preview = await account.sendRequest<DocumentPreview>("GET", `${url}/preview`);
  await account.sendRequest("POST", `${url}/issue`, {
    pin: account.pin,
    fingerprint: preview.fingerprint,
    reviewedAlertIds: preview.alerts.map((alert) => alert.id),
  });
}

/** Returns the path of the patient's link. */
async function sendByEmail(
  account: SampleAccount,
  documentIds: string[],
  email: string,
): Promise<string> {
  const [mailText] = await Promise.all([
    account.server.waitForMail(email),
    account.sendRequest("POST", "/documents/send", { documentIds, channels: ["email"] }),
  ]);
  const linkPath = /\/d\/\S+/.exec(mailText)?.[0];
  if (!linkPath) throw new Error(`Expected a /d/ link in the message to ${email}`);
  return linkPath;
}

function createEmailAddress(name: string): string {
  const words = foldText(name).split(" ");
  return `${words[0]}.${words.at(-1)}@example.test`;
}

export async function addSamplePatient(
  account: SampleAccount,
  fields: PatientFields,
): Promise<SamplePatient> {
  const patientId = account.createId();
  const patientUrl = `/patients/${patientId}`;
  const email = fields.email ?? createEmailAddress(fields.name);
  const noKnownAllergies = !fields.allergies;
  await account.sendRequest("POST", "/patients", {
    ...fields,
    id: patientId,
    email,
    noKnownAllergies,
  });

  function createRecord<Body>(url: string, body: object): Promise<Body> {
    return account.sendRequest("POST", url, { id: account.createId(), ...body });
  }

  function saveDraft(body: SampleBody): Promise<ClinicalDocument> {
    return createRecord("/documents", { patientId, ...body });
  }

  function addCondition(condition: SampleCondition): Promise<Condition> {
    return createRecord(`${patientUrl}/conditions`, condition);
  }

  async function uploadFile(content: Buffer, query: Record<string, string>): Promise<void> {
    const path = getAttachmentPath(patientId, account.createId());
    await account.sendRequest("PUT", `${path}?${new URLSearchParams(query)}`, content);
  }

  const patient: SamplePatient = {
    saveDraft,
    addCondition,
    tickPlanRow: (tick) =>
      createRecord(`${patientUrl}/plan-ticks`, { ...tick, date: account.getToday() }),
    addOutsideMedicine: (medicine) => createRecord(`${patientUrl}/medications/outside`, medicine),
    addPastMedicine: (medicine) => createRecord(`${patientUrl}/medications/past`, medicine),

    async addVisit({
      daysAgo,
      category = "visit",
      text,
      teeth,
      missingTeeth,
      answersId,
      ...visit
    }) {
      const date = account.setDay(daysAgo);
      for (const condition of visit.conditions ?? []) await addCondition(condition);
      if (missingTeeth) {
        await createRecord(`${patientUrl}/tooth-marks`, { teeth: missingTeeth, isMissing: true });
      }
      const values = [
        ...Object.entries(visit.values ?? {}).map(([code, value]) => ({ code, value })),
        ...(visit.customValues ?? []),
      ];
      if (values.length > 0)
        await createRecord(`${patientUrl}/measurements`, { date, values, answersId });
      if (text)
        await createRecord(`${patientUrl}/notes`, { category, date, text, teeth, answersId });
      for (const body of visit.documents ?? []) await patient.issueDocument(body);
    },

    async resolveCondition({ id, revision }) {
      const changes = { revision, status: "resolved" };
      await account.sendRequest("PATCH", `${patientUrl}/conditions/${id}`, changes);
    },

    addFile: (title, content, teeth = []) => uploadFile(content, { title, teeth: teeth.join() }),
    addAnswerFile: (title, content, { id }) => uploadFile(content, { title, answersId: id }),

    async issueDocument(body, status = "issued") {
      const document = await saveDraft(body);
      if (document.status === "draft") await signDraft(account, document.id);
      if (status === "issued" || document.deliveries.length > 0) return document;

      const linkPath = await sendByEmail(account, [document.id], email);
      if (status === "viewed") {
        await account.server.sendRequest({
          method: "POST",
          url: linkPath,
          headers: { "content-type": "application/x-www-form-urlencoded" },
          body: `answer=${fields.birthDate.slice(0, 4)}`,
        });
      }
      return document;
    },

    async sendTogether(documents) {
      if (documents.some(({ deliveries }) => deliveries.length > 0)) return;
      await sendByEmail(
        account,
        documents.map(({ id }) => id),
        email,
      );
    },

    async shareLink({ id, deliveries }) {
      if (deliveries.length > 0) return;
      await account.sendRequest("POST", "/documents/link", { documentIds: [id] });
    },

    async receiveReply({ id }, fields) {
      const { printout } = await account.sendRequest<ClinicalDocument>("GET", `/documents/${id}`);
      if (!printout?.issuance) throw new Error(`Expected document ${id} to be issued`);
      await account.server.sendRequest({
        method: "POST",
        url: `${new URL(printout.issuance.verificationUrl).pathname}/reply`,
        headers: { "content-type": "application/x-www-form-urlencoded" },
        body: new URLSearchParams(fields).toString(),
      });
    },

    async cancelDocument({ id, status }, reason) {
      if (status === "cancelled") return;
      await account.sendRequest("POST", `/documents/${id}/cancel`, { reason });
    },

    async stopMedicine(drugName, reason, note) {
      const id = account.createId();
      const list = await account.sendRequest<MedicineList>("GET", `${patientUrl}/medications`);
      const medicine = listActiveMedicines(list).find((active) => active.drugName === drugName);
      if (!medicine) return;
      const action = { id, type: "stop", courseId: medicine.id, reason, note };
      await account.sendRequest("POST", `${patientUrl}/medications/actions`, action);
    },

    async recordDeath(daysAgo) {
      await account.sendRequest("PUT", `${patientUrl}/death`, { date: account.getDate(daysAgo) });
    },

    async setAllergies(allergies) {
      const { revision } = await account.sendRequest<Patient>("GET", patientUrl);
      await account.sendRequest("PATCH", patientUrl, { revision, allergies });
    },
  };
  return patient;
}

export async function seedSampleRecord(
  account: SampleAccount,
  { patient: fields, visits }: SampleRecord,
): Promise<void> {
  account.setDay(visits[0]?.daysAgo ?? 1);
  const patient = await addSamplePatient(account, fields);
  for (const visit of visits) await patient.addVisit(visit);
}
