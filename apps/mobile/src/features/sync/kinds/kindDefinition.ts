import type { CalendarDate } from "@rubrica/clinical/common";
import { z } from "zod";
import type { CacheTag } from "../../../api/cacheTags";
import type { ApiError } from "../../../api/errors";
import type { AppThunk } from "../../../store/createStore";
import type { OutboxContents, OutboxEntry, OutboxKind } from "../../../store/outboxEntries";
import type { ListRow } from "../../../store/recentWritesSlice";
import type { MainNavigation } from "../../../types/navigation";

/** A repeated create returns the current record, so its revision is not the base of local content. */
export const FIRST_REVISION = 1;

export const patientReferenceSchema = z.object({ patientId: z.uuid(), patientName: z.string() });

export type UploadOutcome<Kind extends OutboxKind> =
  /** `revision` is the base of the next edit. */
  | { type: "stored"; revision: number }
  /** The entry is uploaded again as a new record, with `changes` applied. */
  | { type: "copy"; changes: Partial<OutboxContents[Kind]> };

/** Everything that the outbox knows about one kind of record. */
export type KindDefinition<Kind extends OutboxKind> = {
  /** Parses stored content, which may be incomplete or invalid. It changes no typed text. */
  contentSchema: z.ZodType<OutboxContents[Kind]>;
  /** The entry as "Waiting to sync" shows and copies it. */
  describeEntry(entry: OutboxEntry<Kind>): { title: string; text: string };
  /** Sends `entry.content`, and resolves to the base revision of the next edit. Must be idempotent. */
  uploadEntry?(entry: OutboxEntry<Kind>): AppThunk<Promise<number>>;
  /** Gets each refusal of `uploadEntry`. Throwing leaves the entry rejected, for its author. */
  resolveConflict?(
    entry: OutboxEntry<Kind>,
    error: ApiError,
  ): AppThunk<Promise<UploadOutcome<Kind>>>;
  /** Deletes the record of a discarded entry. */
  deleteRecord?(entry: OutboxEntry<Kind>): AppThunk;
  /** The cached queries that a synced entry outdates. */
  listTags?(entry: OutboxEntry<Kind>): CacheTag[];
  /** The entry's row in the timeline and the document lists. */
  buildRow?(entry: OutboxEntry<Kind>, writtenDate: CalendarDate): ListRow;
  /** Allows "Move to a patient". Returns the changes that the content needs for another person. */
  getMoveChanges?(content: OutboxContents[Kind]): Partial<OutboxContents[Kind]>;
  openEditor?(entry: OutboxEntry<Kind>, navigation: MainNavigation): void;
  /** Once saved, the record cannot be edited unless the server refuses it. */
  isAppendOnly?: boolean;
  /** `resolveConflict` needs `entry.baseContent`. */
  keepsBaseContent?: boolean;
  /** Uploads in the queue for files. */
  isFile?: boolean;
};
