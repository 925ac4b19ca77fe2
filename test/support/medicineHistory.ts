import { randomUUID } from "node:crypto";
import type { CalendarDate } from "@rubrica/clinical/common";
import { prescriptionItemSchema, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  addAllergyFlags,
  deriveMedicines,
  type MedicineAction,
  type MedicineHistory,
  type MedicineList,
  type MedicineRecord,
} from "@rubrica/clinical/medicines";

export type MedicineEvent = MedicineRecord | MedicineAction;

let eventCount = 0;

/** Orders events of one day by the order in which a test creates them. */
function getRecordedAt(date: CalendarDate): number {
  eventCount += 1;
  return Date.parse(date) + eventCount;
}

export function buildItem(fields: Partial<PrescriptionItem>): PrescriptionItem {
  const defaults = { form: "Tablet", dose: "1 tablet", frequency: "Once a day", route: "Oral" };
  return prescriptionItemSchema.parse({ ...defaults, ...fields });
}

export function buildPrescription(
  date: CalendarDate,
  ...items: Partial<PrescriptionItem>[]
): MedicineRecord {
  return {
    id: randomUUID(),
    source: "prescription",
    date,
    recordedAt: getRecordedAt(date),
    recordedDate: date,
    isCancelled: false,
    isFirstRelease: false,
    replacesId: null,
    prescriber: null,
    items: items.map((item) => ({ ...buildItem(item), id: randomUUID() })),
  };
}

export function buildOutsideMedicine(
  date: CalendarDate,
  item: Partial<PrescriptionItem>,
): MedicineRecord {
  return { ...buildPrescription(date, item), source: "outside" };
}

/** A stop of the first item of `record`, unless `fields` say otherwise. */
export function buildAction(
  date: CalendarDate,
  record: MedicineRecord,
  fields: Partial<MedicineAction> = {},
): MedicineAction {
  const isStop = (fields.type ?? "stop") === "stop";
  return {
    id: randomUUID(),
    type: "stop",
    courseId: record.items[0]?.id ?? "",
    scope: isStop ? "medicine" : "course",
    date,
    recordedAt: getRecordedAt(date),
    reason: isStop ? "adverse-reaction" : null,
    recordedDate: date,
    note: null,
    endsLaterCourses: false,
    endsUpcomingCourses: false,
    reactionGrade: null,
    addedAllergies: [],
    ...fields,
  };
}

/** `event`, back-dated: it keeps its clinical date, and is entered on `recordedDate`. */
export function recordOn<Event extends MedicineEvent>(
  recordedDate: CalendarDate,
  event: Event,
): Event {
  return { ...event, recordedDate, recordedAt: getRecordedAt(recordedDate) };
}

/** A record that another of `events` replaces counts as cancelled, as it does on the server. */
export function buildHistory(events: MedicineEvent[]): MedicineHistory {
  const records = events.filter((event) => "items" in event);
  const replacedIds = new Set(records.map((record) => record.replacesId));
  return {
    records: records.map((record) =>
      replacedIds.has(record.id) ? { ...record, isCancelled: true } : record,
    ),
    actions: events.filter((event) => "courseId" in event),
  };
}

export function deriveList(
  today: CalendarDate,
  events: MedicineEvent[],
  allergyTags: string[] = [],
): MedicineList {
  return addAllergyFlags(deriveMedicines(buildHistory(events), { today }), allergyTags, "en");
}
