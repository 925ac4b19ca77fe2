import type { CalendarDate } from "../common";
import type { ClinicalDocument, PrescriptionItem } from "../documents";
import type { ReactionGrade, RecalledPeriod, StopReason } from "./medicine";

export type RecordedItem = PrescriptionItem & { id: string };

/** The replay is ordered by `date`, and within a day by `recordedAt`. */
type DatedEntry = {
  id: string;
  /** The clinical date: the day of issue, an outside medicine's start, or an action's date. */
  date: CalendarDate;
  /** Time of entry, in epoch milliseconds. */
  recordedAt: number;
  /** The professional's calendar day at `recordedAt`. */
  recordedDate: CalendarDate;
};

/** An issued prescription, or one medicine prescribed elsewhere. */
export type MedicineRecord = DatedEntry & {
  source: "prescription" | "outside";
  /** A cancelled record yields no course, but its replacement and its stops still refer to it. */
  isCancelled: boolean;
  /**
   * The first release gave a blank route a row of its own and replayed by time of entry. Its records
   * keep their rows and are not ended by earlier entries, so that none loses a current medicine.
   */
  isFirstRelease: boolean;
  replacesId: string | null;
  prescriber: string | null;
  /** Set for an outside record that was entered as a past medicine. */
  recalledPeriod?: RecalledPeriod | null;
  items: RecordedItem[];
};

/** What the professional recorded about a course after it was prescribed. */
export type MedicineAction = DatedEntry & {
  type: "stop" | "finish" | "continue" | "confirm";
  courseId: string;
  scope: "medicine" | "course";
  reason: StopReason | null;
  note: string | null;
  /** A stop also ends the courses on record that began after `date`, up to `recordedDate`. */
  endsLaterCourses: boolean;
  /** A stop also ends the courses on record that begin after `recordedDate`. */
  endsUpcomingCourses: boolean;
  reactionGrade: ReactionGrade | null;
  addedAllergies: string[];
};

export type MedicineHistory = {
  records: MedicineRecord[];
  actions: MedicineAction[];
  deathDate?: CalendarDate | null;
};

export type PrescriptionDraft = Pick<ClinicalDocument, "id" | "replacesId"> & {
  prescriptionItems: RecordedItem[];
};

export function cancelRecords(history: MedicineHistory, recordIds: string[]): MedicineHistory {
  const records = history.records.map((record) =>
    recordIds.includes(record.id) ? { ...record, isCancelled: true } : record,
  );
  return { ...history, records };
}

/** `history` once `drafts` are issued `today`, in their order. A correction cancels its original. */
export function addDrafts(
  history: MedicineHistory,
  drafts: PrescriptionDraft[],
  today: CalendarDate,
): MedicineHistory {
  const { records, actions } = cancelRecords(
    history,
    drafts.flatMap((draft) => draft.replacesId ?? []),
  );
  const latestRecordedAt = [...records, ...actions].reduce(
    (latest, { recordedAt }) => Math.max(latest, recordedAt),
    0,
  );
  const draftRecords = drafts.map((draft): MedicineRecord => ({
    id: draft.id,
    source: "prescription",
    date: today,
    recordedAt: latestRecordedAt + 1,
    recordedDate: today,
    isCancelled: false,
    isFirstRelease: false,
    replacesId: draft.replacesId,
    prescriber: null,
    items: draft.prescriptionItems,
  }));
  return { ...history, records: [...records, ...draftRecords] };
}
