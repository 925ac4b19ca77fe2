import { randomUUID } from "node:crypto";
import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import type { BatchPreview, ClinicalDocument } from "@rubrica/clinical/documents";
import { listCourses, type MedicineList, type StopReason } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import fc from "fast-check";
import { expect } from "vitest";
import type { HttpMethod, TestAccount } from "./apiClient";
import { getLatestUndoUrl, requestMerge } from "./patientMerges";
import { buildPrescriptionBody, createDraft, LETTER_BODY } from "./records";

const MEDICINES_LETTER_BODY = { ...LETTER_BODY, bodyText: "Takes {{patient.medicines}}" };

const itemArbitrary = fc.record({
  // A brand, a combination and an unrecognised name are among them.
  drugName: fc.oneof(
    fc.constantFrom("Warfarin", "Marevan", "Ibuprofen"),
    fc.constantFrom("Warfarin", "Amoxicillin", "Amoxicillin + clavulanate", "Xarope caseiro"),
  ),
  strength: fc.constantFrom("5 mg", "5 mg", "10 mg", "10 mg", "5 mg + codeine 30 mg"),
  route: fc.constantFrom("Oral", "Oral", "", "Topical"),
  durationDays: fc.option(fc.integer({ min: 1, max: 9 }), { freq: 3 }),
  continuousUse: fc.boolean(),
  relationToCurrent: fc.constantFrom(null, "replaces", "replaces-all", "adds"),
});

/** Every write has all of these, and uses the ones that it needs. */
export const writeArbitrary = fc.record({
  type: fc.oneof(
    fc.constantFrom("prescribe", "prescribe", "signTogether", "correct"),
    fc.constantFrom("stop", "stop", "mark", "grade", "undoAction", "cancel"),
    fc.constantFrom("outside", "outside", "past", "removeOutside", "allergy"),
    fc.constantFrom("prescribe", "death", "undoDeath", "merge", "undoMerge", "timeZone"),
  ),
  patientIndex: fc.constantFrom(0, 0, 0, 1),
  targetIndex: fc.nat(20),
  offsetDays: fc.oneof(fc.constant(0), fc.nat(6)),
  isAlternative: fc.boolean(),
  hasSecondMedicine: fc.boolean(),
  hasLetter: fc.boolean(),
  item: itemArbitrary,
  otherItem: itemArbitrary,
});

export type Write = typeof writeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

type WriteContext = {
  account: TestAccount;
  /** A merge joins the second to the first. */
  patientIds: [string, string];
  /** Gets the preview at `url` before a signature or a cancellation. */
  getPreview: <Preview>(url: string) => Promise<Preview>;
};

/** A single item, or a taper, that starts `offsetDays` after `today`. */
function buildItems({ item, offsetDays, isAlternative }: Write, today: CalendarDate): object[] {
  const startDate = offsetDays > 0 ? addCalendarDays(today, offsetDays) : null;
  if (!isAlternative) return [{ ...item, startDate }];
  const firstStep = {
    ...item,
    startDate,
    dose: "2 tablets",
    durationDays: 2,
    continuousUse: false,
  };
  return [firstStep, { ...item, relationToCurrent: null, followsPrevious: true }];
}

/** Returns false when the API refuses the write, or when there is nothing to apply it to. */
export async function applyWrite(context: WriteContext, write: Write): Promise<boolean> {
  const { account, patientIds } = context;
  const { item, otherItem, offsetDays, isAlternative } = write;
  const patient = await account.get<Patient>(`/patients/${patientIds[write.patientIndex]}`);
  const path = `/patients/${patient.id}`;
  const list = await account.get<MedicineList>(`${path}/medications?complete=true`);
  const courses = listCourses(list);
  const course = courses[write.targetIndex % courses.length];
  const pastDate = addCalendarDays(list.today, -offsetDays);
  const id = randomUUID();

  async function sendRequest(method: HttpMethod, url: string, body?: object): Promise<boolean> {
    const { status } = await account.request(method, url, body);
    expect(status).toBeLessThan(500);
    return status < 300;
  }

  async function issueBodies(...bodies: object[]): Promise<boolean> {
    if (patient.deathDate) return false;
    const drafts: ClinicalDocument[] = [];
    for (const body of write.hasLetter ? [...bodies, MEDICINES_LETTER_BODY] : bodies) {
      drafts.push(await createDraft(account, patient.id, body));
    }
    const { previews } = await context.getPreview<BatchPreview>(
      `/documents/preview?ids=${drafts.map((draft) => draft.id).join()}`,
    );
    const documents = previews.map((preview) => ({
      id: preview.id,
      fingerprint: preview.fingerprint,
      reviewedAlertIds: preview.alerts.map((alert) => alert.id),
    }));
    return sendRequest("POST", "/documents/issue", { pin: account.pin, documents });
  }

  function recordPastMedicine(reason: StopReason): Promise<boolean> {
    const { drugName, route } = item;
    const end = isAlternative ? "2019" : pastDate;
    return sendRequest("POST", `${path}/medications/past`, { id, drugName, route, end, reason });
  }

  const items = [...buildItems(write, list.today), ...(write.hasSecondMedicine ? [otherItem] : [])];
  const reason = isAlternative ? "adverse-reaction" : "ineffective";
  switch (write.type) {
    case "prescribe":
      return issueBodies(buildPrescriptionBody(...items));
    case "signTogether":
      return issueBodies(
        buildPrescriptionBody(...buildItems(write, list.today)),
        buildPrescriptionBody(otherItem),
      );
    case "correct":
      if (!course?.documentId) return false;
      return issueBodies({ ...buildPrescriptionBody(...items), replacesId: course.documentId });
    case "cancel":
      if (!course?.documentId) return false;
      await context.getPreview(`/documents/${course.documentId}/cancellation`);
      return sendRequest("POST", `/documents/${course.documentId}/cancel`, { reason: "Mistake" });
    case "stop":
      return sendRequest("POST", `${path}/medications/actions`, {
        id,
        courseId: course?.id,
        type: "stop",
        reason,
        date: pastDate,
      });
    case "mark": {
      const type = isAlternative ? "finish" : "continue";
      const courseId = (list.unstated[0] ?? course)?.id;
      return sendRequest("POST", `${path}/medications/actions`, { id, courseId, type });
    }
    case "grade": {
      const [reaction] = list.reactions;
      if (!reaction) await recordPastMedicine("adverse-reaction");
      return sendRequest("PATCH", `${path}/medications/actions/${reaction?.id ?? id}`, {
        reactionGrade: reaction?.grade === "side-effect" ? "serious" : "side-effect",
      });
    }
    case "undoAction": {
      const actionId = courses.find((each) => each.actionId)?.actionId;
      return sendRequest("DELETE", `${path}/medications/actions/${actionId}`);
    }
    case "outside":
      return sendRequest("POST", `${path}/medications/outside`, {
        ...item,
        id,
        startDate: pastDate,
      });
    case "past":
      return recordPastMedicine(reason);
    case "removeOutside": {
      const medicineId = courses.find(({ documentId }) => !documentId)?.id;
      return sendRequest("DELETE", `${path}/medications/outside/${medicineId}`);
    }
    case "allergy":
      return sendRequest("PATCH", path, { revision: patient.revision, allergies: [item.drugName] });
    case "death":
      return sendRequest("PUT", `${path}/death`, { date: pastDate });
    case "undoDeath":
      return sendRequest("DELETE", `${path}/death`);
    case "merge":
      return (await requestMerge(account, ...patientIds)).status === 200;
    case "undoMerge": {
      const duplicate = await account.get<Patient>(`/patients/${patientIds[1]}`);
      if (duplicate.id !== patientIds[0]) return false;
      return sendRequest("POST", await getLatestUndoUrl(account, duplicate.id), {
        pin: account.pin,
      });
    }
    case "timeZone":
      return sendRequest("PATCH", "/me", {
        timeZone: isAlternative ? "Pacific/Kiritimati" : "America/Sao_Paulo",
      });
  }
}
