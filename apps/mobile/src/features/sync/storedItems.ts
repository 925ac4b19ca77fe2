import { errorBodySchema, languageSchema } from "@rubrica/clinical/common";
import { z } from "zod";
import { ITEM_FORMAT_VERSION, sortByWritingTime, type OutboxItem } from "../../store/outboxItems";
import type { StoredRecord } from "../../store/persistence/accountPersistence";
import { getOutboxKindDefinition, OUTBOX_KINDS } from "./kinds";

const versionOneSchema = z.looseObject({
  formatVersion: z.never().optional(),
  content: z.looseObject({ note: z.looseObject({ date: z.string() }).optional() }),
  unconfirmedContent: z.looseObject({}).nullable(),
  isDiscarded: z.boolean().default(false),
  baseFields: z.unknown().default(null),
  needsDuplicateCheck: z.boolean().optional(),
});

function getNoteDate({ value }: StoredRecord): string {
  return versionOneSchema.safeParse(value).data?.content.note?.date ?? "";
}

/** Version 1 stored no time of writing. Its items get the current time, notes in date order. */
function migrateVersionOne(records: StoredRecord[]): Map<string, unknown> {
  const startTime = Date.now() - records.length;
  const migratedValues = new Map<string, unknown>();
  const sortedRecords = records
    .map((record) => ({ ...record, noteDate: getNoteDate(record) }))
    .sort((first, second) => first.noteDate.localeCompare(second.noteDate));

  for (const [index, { name, value }] of sortedRecords.entries()) {
    const { data } = versionOneSchema.safeParse(value);
    if (!data) continue;
    const { baseFields, needsDuplicateCheck, content, unconfirmedContent, ...item } = data;
    migratedValues.set(name, {
      ...item,
      formatVersion: 2,
      writtenAt: new Date(startTime + index).toISOString(),
      isHeld: false,
      content: { ...content, needsDuplicateCheck },
      unconfirmedContent: unconfirmedContent && { ...unconfirmedContent, needsDuplicateCheck },
      baseContent: baseFields,
    });
  }
  return migratedValues;
}

const rejectionSchema = errorBodySchema.extend({
  status: z.int().nullable().default(422),
  language: languageSchema.default("en"),
});

const envelopeSchema = z.object({
  formatVersion: z.literal(ITEM_FORMAT_VERSION),
  id: z.string(),
  writtenAt: z.iso.datetime(),
  isDirty: z.boolean(),
  isHeld: z.boolean(),
  isDiscarded: z.boolean(),
  baseRevision: z.int().nullable(),
  rejection: rejectionSchema.nullable(),
});

const itemSchema = z.union(
  OUTBOX_KINDS.map((kind) => {
    const { contentSchema } = getOutboxKindDefinition(kind);
    return envelopeSchema.extend({
      kind: z.literal(kind),
      content: contentSchema,
      unconfirmedContent: contentSchema.nullable(),
      baseContent: contentSchema.nullable(),
    });
  }),
);

type ParsedRecords = { items: OutboxItem[]; unreadableRecords: StoredRecord[] };

/** Every record ends in exactly one of the two lists. */
export function parseOutboxRecords(records: StoredRecord[]): ParsedRecords {
  const migratedValues = migrateVersionOne(records);
  const items: OutboxItem[] = [];
  const unreadableRecords: StoredRecord[] = [];
  for (const record of records) {
    const { data } = itemSchema.safeParse(migratedValues.get(record.name) ?? record.value);
    // Each option of `itemSchema` pairs a kind with its own content, which its type does not say.
    if (data) items.push({ ...data, editorKeys: [] } as OutboxItem);
    else unreadableRecords.push(record);
  }
  return { items: sortByWritingTime(items), unreadableRecords };
}
