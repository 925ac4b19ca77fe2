import type { CalendarDate, Language } from "@rubrica/clinical/common";
import { z } from "zod";
import type { CacheTag } from "../../../api/cacheTags";
import type { RequestError } from "../../../api/errors";
import type { AppThunk } from "../../../store/createStore";
import type { OutboxContents, OutboxItem, OutboxKind } from "../../../store/outboxItems";
import type { RecordRow } from "../../../store/recentWritesSlice";
import type { MainNavigation } from "../../../types/navigation";

/** A repeated create returns the current record, so its revision is not the base of local content. */
export const FIRST_REVISION = 1;

export const patientReferenceSchema = z.object({ patientId: z.uuid(), patientName: z.string() });

export type ItemDescription = { title: string; text: string };

export type UploadOutcome<Kind extends OutboxKind> =
  /** `revision` is the base of the next edit. */
  | { type: "stored"; revision: number }
  /** The item is uploaded again as a new record, with `changes` applied. */
  | { type: "copy"; changes: Partial<OutboxContents[Kind]> };

/** Everything that the outbox knows about one kind of record. */
export type OutboxKindDefinition<Kind extends OutboxKind> = {
  /** Parses stored content, which may be incomplete or invalid. It changes no typed text. */
  contentSchema: z.ZodType<OutboxContents[Kind]>;
  /** The item as "Waiting to sync" shows and copies it. */
  describeItem(item: OutboxItem<Kind>, language: Language): ItemDescription;
  /** Sends `item.content`, and resolves to the base revision of the next edit. Must be idempotent. */
  uploadItem?(item: OutboxItem<Kind>): AppThunk<Promise<number>>;
  /** Gets each refusal of `uploadItem`. Throwing leaves the item rejected, for its author. */
  resolveConflict?(
    item: OutboxItem<Kind>,
    error: RequestError,
  ): AppThunk<Promise<UploadOutcome<Kind>>>;
  /** Deletes the record of a discarded item. */
  deleteRecord?(item: OutboxItem<Kind>): AppThunk;
  /** The cached queries that a synced item outdates. */
  listTags?(item: OutboxItem<Kind>): CacheTag[];
  /** The item's row in the timeline and the document lists. */
  buildRow?(item: OutboxItem<Kind>, writtenDate: CalendarDate, language: Language): RecordRow;
  /** Allows "Move to a patient". Returns the changes that the content needs for another person. */
  getMoveChanges?(content: OutboxContents[Kind]): Partial<OutboxContents[Kind]>;
  openEditor?(item: OutboxItem<Kind>, navigation: MainNavigation): void;
  /** Once saved, the record cannot be edited unless the server refuses it. */
  isAppendOnly?: boolean;
  /** `resolveConflict` needs `item.baseContent`. */
  keepsBaseContent?: boolean;
  /** Uploads in the queue for files. */
  isFile?: boolean;
};
