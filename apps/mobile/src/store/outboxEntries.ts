import type { ErrorBody } from "@rubrica/clinical/common";

/** The content of each kind of entry, by kind. A kind's definition declares its own member. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface OutboxContents {}

export type OutboxKind = keyof OutboxContents;

export const ENTRY_FORMAT_VERSION = 2;

type Entry<Kind, Content> = {
  formatVersion: typeof ENTRY_FORMAT_VERSION;
  kind: Kind;
  /** The record's id, on the phone and on the server. */
  id: string;
  content: Content;
  /** When `content` was last changed. Strictly increasing, so it also orders the entries. */
  writtenAt: string;
  /** True when `content` has changes that no upload has carried yet. */
  isDirty: boolean;
  /** True while the entry waits for its author, such as a note that was typed but not saved. */
  isHeld: boolean;
  /** True when the next upload deletes the record. */
  isDiscarded: boolean;
  /**
   * Content of an upload whose outcome is unknown. It is replayed before newer content, so that a
   * lost response is not mistaken for another device's edit.
   */
  unconfirmedContent: Content | null;
  /** The server revision that `content` is based on; null until the record exists there. */
  baseRevision: number | null;
  /** The content before this edit, for a kind with a three-way merge. */
  baseContent: Content | null;
  /** Why the server refused `content`. Uploads pause until the next edit or retry. */
  rejection: ErrorBody | null;
  /** Open editors find the entry by key, because a conflict changes its id. */
  editorKeys: string[];
};

export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [Name in Kind]: Entry<Name, OutboxContents[Name]>;
}[Kind];

export type DraftEntry = OutboxEntry<"draft">;
export type DraftContent = OutboxContents["draft"];
export type PatientEntry = OutboxEntry<"patient">;

/** Part of the content of every kind except the patient itself. */
export type PatientReference = { patientId: string; patientName: string };

export function createEntry<Kind extends OutboxKind>(
  kind: Kind,
  id: string,
  content: OutboxContents[Kind],
): Entry<Kind, OutboxContents[Kind]> {
  return {
    formatVersion: ENTRY_FORMAT_VERSION,
    kind,
    id,
    content,
    writtenAt: new Date().toISOString(),
    isDirty: true,
    isHeld: false,
    isDiscarded: false,
    unconfirmedContent: null,
    baseRevision: null,
    baseContent: null,
    rejection: null,
    editorKeys: [],
  };
}

export function isUnsynced(entry: OutboxEntry): boolean {
  return entry.isDirty || entry.unconfirmedContent !== null;
}

export function mayExistOnServer(entry: OutboxEntry): boolean {
  return entry.baseRevision !== null || entry.unconfirmedContent !== null;
}

export function getEntryPatient(entry: OutboxEntry): PatientReference {
  if (entry.kind === "patient") return { patientId: entry.id, patientName: entry.content.name };
  return { patientId: entry.content.patientId, patientName: entry.content.patientName };
}

/** Oldest first. */
export function sortByWritingTime<Item extends { writtenAt: string }>(entries: Item[]): Item[] {
  return [...entries].sort((first, second) => (first.writtenAt < second.writtenAt ? -1 : 1));
}
