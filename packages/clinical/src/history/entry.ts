import { z } from "zod";
import { formatRequestLabel, type AnswerLink } from "../answers";
import { languageSchema, type CalendarDate, type Language } from "../common";
import { buildRowSearchText, documentTypeSchema, type RowText } from "../documents";
import { EVENT_DEFINITIONS, type EventType } from "./catalog";
import type { EntryDefinition, EntryLines } from "./definition";
import {
  documentDefinition,
  documentEntrySchema,
  type DocumentHistoryEntry,
} from "./types/document";
import { unknownDefinition, unknownEntrySchema, type UnknownHistoryEntry } from "./types/unknown";

/** What is stored of an entry that is not a document. */
export type EventFacts = z.output<(typeof EVENT_DEFINITIONS)[EventType]["factsSchema"]>;
export type EventHistoryEntry =
  z.output<(typeof EVENT_DEFINITIONS)[EventType]["entrySchema"]> | UnknownHistoryEntry;

/** An entry that this release cannot parse has the type "unknown". */
export const historyEntrySchema = z
  .discriminatedUnion("type", [
    documentEntrySchema,
    ...Object.values(EVENT_DEFINITIONS).map(({ entrySchema }) => entrySchema),
  ])
  .or(unknownEntrySchema);
export type HistoryEntry = DocumentHistoryEntry | EventHistoryEntry;

type EntryFacts = HistoryEntry | EventFacts;

const DOCUMENT_TYPES = new Set<string>(documentTypeSchema.options);

export function isDocumentEntry(entry: EntryFacts): entry is DocumentHistoryEntry {
  return DOCUMENT_TYPES.has(entry.type);
}

function getEntryDefinition(entry: EntryFacts): EntryDefinition<EntryFacts> {
  if (isDocumentEntry(entry)) return documentDefinition;
  return entry.type === "unknown" ? unknownDefinition : EVENT_DEFINITIONS[entry.type];
}

/** The entry's own `label` and `summary` are in the language of the request that loaded it. */
export function describeHistoryEntry(entry: EntryFacts, language: Language): RowText {
  return getEntryDefinition(entry).describe(entry, language);
}

/** Empty unless the entry answers a request. */
export function getEntryAnswerLink(entry: EntryFacts): AnswerLink {
  return "answersId" in entry ? entry : {};
}

/** The entry as a letter or an export prints it. */
export function buildEntryLines(entry: HistoryEntry, language: Language): EntryLines {
  const { title, details } = getEntryDefinition(entry).buildLines(entry, language);
  return { title, details: details.filter(Boolean) };
}

/** The entry's row in both languages, and whatever else finds it. */
export function buildEntrySearchText(entry: EntryFacts): string {
  const definition = getEntryDefinition(entry);
  const rowText = buildRowSearchText((language) => definition.describe(entry, language));
  const { answeredRequest } = getEntryAnswerLink(entry);
  const requestLabels = answeredRequest
    ? languageSchema.options.map((language) => formatRequestLabel(answeredRequest, language))
    : [];
  return [rowText, ...requestLabels, ...(definition.listSearchTexts?.(entry) ?? [])].join(" ");
}

/** True for an entry that is not treatment, such as a draft or a note entered in error. */
export function isVoidEntry(entry: HistoryEntry): boolean {
  return getEntryDefinition(entry).isVoid?.(entry) ?? false;
}

/** True for an entry of a condition that was private at the time, or at any time since. */
export function isPrivateEntry(entry: HistoryEntry): boolean {
  return getEntryDefinition(entry).isPrivate?.(entry) ?? false;
}

/** True for an entry that can be ticked for a letter. */
export function canQuoteEntry(entry: HistoryEntry): boolean {
  return !isVoidEntry(entry) && !isPrivateEntry(entry);
}

export function buildEventEntry<Facts extends EventFacts>(
  id: string,
  date: CalendarDate,
  facts: Facts,
  language: Language,
): Facts & RowText & { id: string; date: CalendarDate } {
  return { id, date, ...facts, ...describeHistoryEntry(facts, language) };
}
