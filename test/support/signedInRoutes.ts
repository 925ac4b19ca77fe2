import { randomUUID } from "node:crypto";
import { MINIMAL_PDF } from "./deliveries";
import { buildTickRequest } from "./dentalRecords";
import { buildNoteRequest } from "./historyRecords";
import { buildValuesRequest } from "./measurementRecords";
import type { RecordIds } from "./populatedAccount";

type RequestBuilder = (
  ids: RecordIds,
  pin: string,
) => { url: string; body?: object; headers?: Record<string, string> };

function buildDraftReferences(ids: RecordIds): object {
  return {
    type: "prescription",
    patientId: ids.patient,
    templateId: ids.template,
    protocolId: ids.protocol,
    replacesId: ids.document,
  };
}

/** A well-formed request for each signed-in route that refers to existing records. */
export const ID_REQUEST_BUILDERS: Record<string, RequestBuilder> = {
  "GET /images/{id}": (ids) => ({ url: `/images/${ids.image}` }),
  "DELETE /me/sessions/{id}": (ids) => ({ url: `/me/sessions/${ids.session}` }),
  "POST /me/email-confirmation": (ids) => ({
    url: "/me/email-confirmation",
    body: { challengeId: ids.challenge, code: "000000" },
  }),
  "POST /me/pin-reset": (ids, pin) => ({
    url: "/me/pin-reset",
    body: { challengeId: ids.challenge, code: "000000", pin },
  }),

  "POST /patients/imports/{id}/undo": (ids) => ({
    url: `/patients/imports/${ids.patientImport}/undo`,
  }),

  "GET /patients/{id}": (ids) => ({ url: `/patients/${ids.patient}` }),
  "PATCH /patients/{id}": (ids) => ({
    url: `/patients/${ids.patient}`,
    body: { revision: 1, name: "Edited" },
  }),
  "GET /patients/{id}/deletion": (ids) => ({ url: `/patients/${ids.patient}/deletion` }),
  "DELETE /patients/{id}": (ids) => ({ url: `/patients/${ids.patient}` }),
  "GET /patients/{id}/merge": (ids) => ({
    url: `/patients/${ids.patient}/merge?duplicateId=${ids.otherPatient}`,
  }),
  "POST /patients/{id}/merge": (ids, pin) => ({
    url: `/patients/${ids.patient}/merge`,
    body: { pin, duplicateId: ids.otherPatient },
  }),
  "GET /patients/{id}/merges": (ids) => ({ url: `/patients/${ids.patient}/merges` }),
  "GET /patients/{id}/merges/{mergeId}/undo": (ids) => ({
    url: `/patients/${ids.otherPatient}/merges/${ids.merge}/undo`,
  }),
  "POST /patients/{id}/merges/{mergeId}/undo": (ids, pin) => ({
    url: `/patients/${ids.otherPatient}/merges/${ids.merge}/undo`,
    body: { pin },
  }),
  "PUT /patients/{id}/death": (ids) => ({
    url: `/patients/${ids.patient}/death`,
    body: { date: "2020-01-01" },
  }),
  "DELETE /patients/{id}/death": (ids) => ({ url: `/patients/${ids.patient}/death` }),
  "GET /patients/{id}/history": (ids) => ({ url: `/patients/${ids.patient}/history` }),
  "GET /patients/{id}/export": (ids) => ({ url: `/patients/${ids.patient}/export` }),
  "GET /patients/{id}/fhir": (ids) => ({ url: `/patients/${ids.patient}/fhir` }),
  "POST /patients/{id}/notes": (ids) => ({
    url: `/patients/${ids.patient}/notes`,
    body: buildNoteRequest(),
  }),
  "GET /patients/{id}/notes/{noteId}": (ids) => ({
    url: `/patients/${ids.patient}/notes/${ids.note}`,
  }),
  "POST /patients/{id}/notes/{noteId}/amendments": (ids) => ({
    url: `/patients/${ids.patient}/notes/${ids.note}/amendments`,
    body: { id: randomUUID(), kind: "addendum", text: "Added" },
  }),

  "GET /patients/{id}/conditions": (ids) => ({ url: `/patients/${ids.patient}/conditions` }),
  "POST /patients/{id}/conditions": (ids) => ({
    url: `/patients/${ids.patient}/conditions`,
    body: { id: randomUUID(), name: "Asthma" },
  }),
  "PATCH /patients/{id}/conditions/{conditionId}": (ids) => ({
    url: `/patients/${ids.patient}/conditions/${ids.condition}`,
    body: { revision: 1, status: "resolved" },
  }),
  "DELETE /patients/{id}/conditions/{conditionId}": (ids) => ({
    url: `/patients/${ids.patient}/conditions/${ids.condition}`,
  }),

  "GET /patients/{id}/measurements": (ids) => ({ url: `/patients/${ids.patient}/measurements` }),
  "POST /patients/{id}/measurements": (ids) => ({
    url: `/patients/${ids.patient}/measurements`,
    body: buildValuesRequest({ weight: "72" }),
  }),
  "GET /patients/{id}/measurements/{entryId}": (ids) => ({
    url: `/patients/${ids.patient}/measurements/${ids.measurement}`,
  }),
  "POST /patients/{id}/measurements/{entryId}/strikes": (ids) => ({
    url: `/patients/${ids.patient}/measurements/${ids.measurement}/strikes`,
    body: { valueIndex: 0 },
  }),

  "GET /patients/{id}/last-exam-request": (ids) => ({
    url: `/patients/${ids.patient}/last-exam-request`,
  }),

  "PUT /patients/{id}/attachments/{attachmentId}": (ids) => ({
    url: `/patients/${ids.patient}/attachments/${randomUUID()}`,
    body: MINIMAL_PDF,
    headers: { "content-type": "application/pdf" },
  }),
  "GET /patients/{id}/attachments/{attachmentId}": (ids) => ({
    url: `/patients/${ids.patient}/attachments/${ids.attachment}`,
  }),
  "DELETE /patients/{id}/attachments/{attachmentId}": (ids) => ({
    url: `/patients/${ids.patient}/attachments/${ids.attachment}`,
  }),

  "GET /patients/{id}/medications": (ids) => ({ url: `/patients/${ids.patient}/medications` }),
  "POST /patients/{id}/medications/actions": (ids) => ({
    url: `/patients/${ids.patient}/medications/actions`,
    body: { id: randomUUID(), type: "finish", courseId: ids.course },
  }),
  "PATCH /patients/{id}/medications/actions/{actionId}": (ids) => ({
    url: `/patients/${ids.patient}/medications/actions/${ids.medicineAction}`,
    body: { reactionGrade: "serious" },
  }),
  "DELETE /patients/{id}/medications/actions/{actionId}": (ids) => ({
    url: `/patients/${ids.patient}/medications/actions/${ids.medicineAction}`,
  }),
  "POST /patients/{id}/medications/outside": (ids) => ({
    url: `/patients/${ids.patient}/medications/outside`,
    body: { id: randomUUID(), drugName: "Aspirin" },
  }),
  "POST /patients/{id}/medications/past": (ids) => ({
    url: `/patients/${ids.patient}/medications/past`,
    body: { id: randomUUID(), drugName: "Aspirin", end: "2025", reason: "switched" },
  }),
  "DELETE /patients/{id}/medications/outside/{medicineId}": (ids) => ({
    url: `/patients/${ids.patient}/medications/outside/${ids.outsideMedicine}`,
  }),
  "POST /decision-support/check-prescription": (ids) => ({
    url: "/decision-support/check-prescription",
    body: { patientId: ids.patient, replacesId: ids.document, items: [{ drugName: "Aspirin" }] },
  }),

  "GET /patients/{id}/teeth": (ids) => ({ url: `/patients/${ids.patient}/teeth` }),
  "POST /patients/{id}/plan-ticks": (ids) => ({
    url: `/patients/${ids.patient}/plan-ticks`,
    body: buildTickRequest(ids.treatmentPlan, 1),
  }),
  "DELETE /patients/{id}/plan-ticks/{noteId}": (ids) => ({
    url: `/patients/${ids.patient}/plan-ticks/${ids.planTick}`,
  }),
  "POST /patients/{id}/plan-marks": (ids) => ({
    url: `/patients/${ids.patient}/plan-marks`,
    body: { id: randomUUID(), planId: ids.treatmentPlan, isArchived: true },
  }),
  "POST /patients/{id}/tooth-marks": (ids) => ({
    url: `/patients/${ids.patient}/tooth-marks`,
    body: { id: randomUUID(), teeth: ["18"], isMissing: true },
  }),

  "GET /documents": (ids) => ({ url: `/documents?patientId=${ids.patient}` }),
  "POST /documents": (ids) => ({
    url: "/documents",
    body: { id: randomUUID(), ...buildDraftReferences(ids) },
  }),
  "GET /documents/{id}": (ids) => ({ url: `/documents/${ids.document}` }),
  "PATCH /documents/{id}": (ids) => ({
    url: `/documents/${ids.draft}`,
    body: { revision: 1, ...buildDraftReferences(ids) },
  }),
  "DELETE /documents/{id}": (ids) => ({ url: `/documents/${ids.draft}` }),
  "GET /documents/{id}/preview": (ids) => ({
    url: `/documents/${ids.draft}/preview?signedWith=${ids.document}`,
  }),
  "GET /documents/preview": (ids) => ({
    url: `/documents/preview?ids=${ids.draft},${ids.document}`,
  }),
  "POST /documents/{id}/issue": (ids, pin) => ({
    url: `/documents/${ids.draft}/issue`,
    body: { pin, fingerprint: "stale" },
  }),
  "POST /documents/issue": (ids, pin) => ({
    url: "/documents/issue",
    body: { pin, documents: [ids.draft, ids.document].map((id) => ({ id, fingerprint: "stale" })) },
  }),
  "GET /documents/{id}/cancellation": (ids) => ({ url: `/documents/${ids.document}/cancellation` }),
  "POST /documents/{id}/cancel": (ids) => ({
    url: `/documents/${ids.document}/cancel`,
    body: { reason: "Wrong dose" },
  }),
  "POST /documents/{id}/duplicate": (ids) => ({
    url: `/documents/${ids.document}/duplicate`,
    body: { id: randomUUID() },
  }),
  "POST /documents/{id}/send": (ids) => ({
    url: `/documents/${ids.document}/send`,
    body: { channels: ["email"] },
  }),
  "GET /documents/{id}/answers": (ids) => ({ url: `/documents/${ids.referral}/answers` }),
  "PUT /documents/{id}/answer-expectation": (ids) => ({
    url: `/documents/${ids.referral}/answer-expectation`,
    body: { isExpected: false },
  }),
  "POST /documents/send": (ids) => ({
    url: "/documents/send",
    body: { documentIds: [ids.document], channels: ["email"] },
  }),
  "POST /documents/link": (ids) => ({
    url: "/documents/link",
    body: { documentIds: [ids.document] },
  }),
  "POST /deliveries/{id}/revoke": (ids) => ({ url: `/deliveries/${ids.sharedDelivery}/revoke` }),
  "GET /documents/{id}/html": (ids) => ({ url: `/documents/${ids.document}/html` }),
  "GET /documents/{id}/pdf": (ids) => ({ url: `/documents/${ids.document}/pdf` }),
  "PUT /documents/{id}/pdf": (ids) => ({
    url: `/documents/${ids.document}/pdf`,
    body: MINIMAL_PDF,
    headers: { "content-type": "application/pdf" },
  }),

  "POST /worklist/failedDeliveries/{id}/dismiss": (ids) => ({
    url: `/worklist/failedDeliveries/${ids.failedDocument}/dismiss`,
  }),
  "POST /worklist/failedDeliveries/{id}/restore": (ids) => ({
    url: `/worklist/failedDeliveries/${ids.failedDocument}/restore`,
  }),
  "POST /worklist/renewals/{id}/dismiss": (ids) => ({
    url: `/worklist/renewals/${ids.renewal}/dismiss`,
  }),
  "POST /worklist/renewals/{id}/restore": (ids) => ({
    url: `/worklist/renewals/${ids.renewal}/restore`,
  }),

  "GET /documents/{id}/replies": (ids) => ({ url: `/documents/${ids.referral}/replies` }),
  "GET /replies/{id}": (ids) => ({ url: `/replies/${ids.reply}` }),
  "GET /replies/{id}/files/{fileId}": (ids) => ({
    url: `/replies/${ids.reply}/files/${ids.replyFile}`,
  }),
  "POST /replies/{id}/dismiss": (ids) => ({ url: `/replies/${ids.reply}/dismiss` }),
  "POST /replies/{id}/restore": (ids) => ({ url: `/replies/${ids.reply}/restore` }),
  "POST /replies/{id}/accept": (ids) => ({ url: `/replies/${ids.reply}/accept` }),
  "POST /replies/{id}/strike": (ids) => ({ url: `/replies/${ids.reply}/strike` }),

  "GET /templates/{id}": (ids) => ({ url: `/templates/${ids.template}` }),
  "PATCH /templates/{id}": (ids) => ({
    url: `/templates/${ids.template}`,
    body: { name: "Edited" },
  }),
  "DELETE /templates/{id}": (ids) => ({ url: `/templates/${ids.template}` }),

  "POST /protocols": (ids) => ({
    url: "/protocols",
    body: { id: randomUUID(), name: "Review", indication: "Review", templateIds: [ids.template] },
  }),
  "GET /protocols/{id}": (ids) => ({ url: `/protocols/${ids.protocol}` }),
  "PATCH /protocols/{id}": (ids) => ({
    url: `/protocols/${ids.protocol}`,
    body: { templateIds: [ids.template] },
  }),
  "DELETE /protocols/{id}": (ids) => ({ url: `/protocols/${ids.protocol}` }),
  "POST /protocols/{id}/apply": (ids) => ({
    url: `/protocols/${ids.protocol}/apply`,
    body: { patientId: ids.patient },
  }),
};

/** The signed-in routes whose requests refer to no existing record. */
export const ROUTES_WITHOUT_IDS = [
  "POST /auth/signout",
  "GET /me",
  "PATCH /me",
  "GET /me/sessions",
  "PUT /me/password",
  "POST /me/email-change",
  "PUT /me/pin",
  "POST /me/pin-recovery",
  "POST /me/unlock",
  "POST /me/signing-secret",
  "POST /me/deletion",
  "PUT /me/logo",
  "DELETE /me/logo",
  "PUT /me/signature",
  "DELETE /me/signature",
  "PUT /me/push-token",
  "GET /me/export",
  "GET /me/archive",
  "GET /me/archive/contents",
  "GET /time-zones",
  "GET /patients",
  "POST /patients",
  "GET /patients/matches",
  "GET /patients/deleted",
  "POST /patients/import",
  "GET /patients/imports",
  "GET /patients/merged",
  "GET /templates",
  "POST /templates",
  "GET /protocols",
  "GET /suggestions",
  "GET /procedure-fees",
  "GET /deliveries/activity",
  "GET /worklist",
  "GET /worklist/drafts",
  "GET /worklist/failedDeliveries",
  "GET /worklist/replies",
  "GET /worklist/awaiting",
  "GET /worklist/renewals",
  "POST /decision-support/check",
  "GET /decision-support/rules",
  "GET /decision-support/facts",
];
