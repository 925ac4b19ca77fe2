import type { ClinicalDocument, DocumentBody, DocumentPreview } from "@rubrica/clinical/documents";
import type { CreateNoteRequest } from "@rubrica/clinical/history";
import {
  listActiveMedicines,
  type CreateOutsideMedicineRequest,
  type MedicineList,
  type StopReason,
} from "@rubrica/clinical/medicines";
import type { CreatePatientRequest, Patient } from "@rubrica/clinical/patients";
import type { SampleAccount } from "./sampleAccount";

export type SampleBody = Pick<DocumentBody, "type"> & Partial<DocumentBody>;

type TargetStatus = "issued" | "sent" | "viewed";

/** Each operation does nothing when an earlier run has already completed it. */
type SamplePatient = {
  addNote(note: Omit<CreateNoteRequest, "id" | "teeth"> & { teeth?: string[] }): Promise<void>;
  saveDraft(body: SampleBody): Promise<ClinicalDocument>;
  issueDocument(body: SampleBody, status?: TargetStatus): Promise<ClinicalDocument>;
  cancelDocument(document: ClinicalDocument, reason: string): Promise<void>;
  stopMedicine(drugName: string, reason: StopReason, note: string): Promise<void>;
  addOutsideMedicine(medicine: Partial<CreateOutsideMedicineRequest>): Promise<void>;
  setAllergies(allergies: string[]): Promise<void>;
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
  documentId: string,
  email: string,
): Promise<string> {
  const [mailText] = await Promise.all([
    account.server.waitForMail(email),
    account.sendRequest("POST", `/documents/${documentId}/send`, { channels: ["email"] }),
  ]);
  const linkPath = /\/d\/\S+/.exec(mailText)?.[0];
  if (!linkPath) throw new Error(`Expected a /d/ link in the message to ${email}`);
  return linkPath;
}

export async function addSamplePatient(
  account: SampleAccount,
  fields: Omit<CreatePatientRequest, "id"> & { email: string },
): Promise<SamplePatient> {
  const patientId = account.createId();
  const patientUrl = `/patients/${patientId}`;
  await account.sendRequest("POST", "/patients", { id: patientId, ...fields });

  function createRecord<Body>(url: string, body: object): Promise<Body> {
    return account.sendRequest("POST", url, { id: account.createId(), ...body });
  }

  function saveDraft(body: SampleBody): Promise<ClinicalDocument> {
    return createRecord("/documents", { patientId, ...body });
  }

  return {
    saveDraft,
    addNote: (note) => createRecord(`${patientUrl}/notes`, note),
    addOutsideMedicine: (medicine) => createRecord(`${patientUrl}/medications/outside`, medicine),

    async issueDocument(body, status = "issued") {
      const document = await saveDraft(body);
      if (document.status === "draft") await signDraft(account, document.id);
      if (status === "issued" || document.deliveries.length > 0) return document;

      const linkPath = await sendByEmail(account, document.id, fields.email);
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

    async setAllergies(allergies) {
      const { revision } = await account.sendRequest<Patient>("GET", patientUrl);
      await account.sendRequest("PATCH", patientUrl, { revision, allergies });
    },
  };
}
