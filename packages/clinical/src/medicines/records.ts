import type { CalendarDate } from "../common";
import type { PrescriptionItem } from "../documents";
import type { StopReason } from "./medicine";

export type RecordedItem = PrescriptionItem & { id: string };

/** An issued prescription, or one medicine prescribed elsewhere. */
export type MedicineRecord = {
  id: string;
  source: "prescription" | "outside";
  /** Day of issue, or the stated start of an outside medicine. */
  date: CalendarDate;
  /** Epoch milliseconds. Records and actions are replayed in this order. */
  recordedAt: number;
  /** A cancelled record yields no course, but its replacement and its stops still refer to it. */
  isCancelled: boolean;
  replacesId: string | null;
  prescriber: string | null;
  items: RecordedItem[];
};

/** What the professional recorded about a course after it was prescribed. */
export type MedicineAction = {
  id: string;
  type: "stop" | "finish" | "continue";
  courseId: string;
  scope: "medicine" | "course";
  date: CalendarDate;
  recordedAt: number;
  reason: StopReason | null;
  note: string | null;
};

export type MedicineHistory = { records: MedicineRecord[]; actions: MedicineAction[] };
