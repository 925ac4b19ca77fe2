import type { ErrorBody } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import type { CreateNoteRequest } from "@rubrica/clinical/history";
import type { PatientFields } from "@rubrica/clinical/patients";

type Entry<Kind, Content> = {
  kind: Kind;
  /** The record's id, on the phone and on the server. */
  id: string;
  content: Content;
  /** True when `content` has changes that no upload has carried yet. */
  isDirty: boolean;
  /**
   * Content of an upload whose outcome is unknown. It is replayed before newer content, so that a
   * lost response is not mistaken for another device's edit.
   */
  unconfirmedContent: Content | null;
  /** The server revision that `content` is based on; null until the record exists there. */
  baseRevision: number | null;
  /** Why the server refused `content`. Uploads pause until the next edit. */
  rejection: ErrorBody | null;
};

type PatientReference = { patientId: string; patientName: string };

export type DraftContent = PatientReference & {
  body: DocumentBody;
  templateId: string | null;
  protocolId: string | null;
  replacesId: string | null;
};

export type DraftEntry = Entry<"draft", DraftContent> & {
  /** Open editors find the entry by key, because a conflict changes its id. */
  editorKeys: string[];
  isDiscarded: boolean;
};

export type PatientEntry = Entry<"patient", PatientFields> & {
  /** The fields before this edit, for the three-way merge; null for a new patient. */
  baseFields: PatientFields | null;
  /** True for a patient added offline, whose form could not look for an existing record. */
  needsDuplicateCheck: boolean;
};

export type NoteContent = PatientReference & { note: CreateNoteRequest };
export type NoteEntry = Entry<"note", NoteContent>;

export type OutboxEntry = DraftEntry | PatientEntry | NoteEntry;

export function createEntry<Kind extends OutboxEntry["kind"], Content>(
  kind: Kind,
  id: string,
  content: Content,
): Entry<Kind, Content> {
  return {
    kind,
    id,
    content,
    isDirty: true,
    unconfirmedContent: null,
    baseRevision: null,
    rejection: null,
  };
}

export function isUnsynced(entry: OutboxEntry): boolean {
  return entry.isDirty || entry.unconfirmedContent !== null;
}
