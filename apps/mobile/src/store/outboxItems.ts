import type { Language } from "@rubrica/clinical/common";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { RequestError } from "../api/errors";

/** The content of each kind of item, by kind. A kind's definition declares its own member. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface OutboxContents {}

export type OutboxKind = keyof OutboxContents;

export const ITEM_FORMAT_VERSION = 2;

/** `language` is that of `message` and `fields`. `code` words the refusal in any other. */
export type Rejection = RequestError & { language: Language };

type Envelope<Kind, Content> = {
  formatVersion: typeof ITEM_FORMAT_VERSION;
  kind: Kind;
  /** The record's id, on the phone and on the server. */
  id: string;
  content: Content;
  /** When `content` was last changed. Strictly increasing, so it also orders the items. */
  writtenAt: string;
  /** True when `content` has changes that no upload has carried yet. */
  isDirty: boolean;
  /** True while the item waits for its author, such as a note that was typed but not saved. */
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
  rejection: Rejection | null;
  /** Open editors find the item by key, because a conflict changes its id. */
  editorKeys: string[];
};

export type OutboxItem<Kind extends OutboxKind = OutboxKind> = {
  [Name in Kind]: Envelope<Name, OutboxContents[Name]>;
}[Kind];

export type DraftItem = OutboxItem<"draft">;
export type LocalDraftContent = OutboxContents["draft"];
export type PatientItem = OutboxItem<"patient">;

/** Part of the content of every kind except the patient itself. */
export type PatientReference = { patientId: string; patientName: string };

export function createItem<Kind extends OutboxKind>(
  kind: Kind,
  id: string,
  content: OutboxContents[Kind],
): Envelope<Kind, OutboxContents[Kind]> {
  return {
    formatVersion: ITEM_FORMAT_VERSION,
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

export function isUnsynced(item: OutboxItem): boolean {
  return item.isDirty || item.unconfirmedContent !== null;
}

export function mayExistOnServer(item: OutboxItem): boolean {
  return item.baseRevision !== null || item.unconfirmedContent !== null;
}

export function getItemPatient(item: OutboxItem): PatientReference {
  if (item.kind === "patient")
    return { patientId: item.id, patientName: getDisplayName(item.content) };
  return { patientId: item.content.patientId, patientName: item.content.patientName };
}

/** Oldest first. */
export function sortByWritingTime<Item extends { writtenAt: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => (first.writtenAt < second.writtenAt ? -1 : 1));
}
