import { z } from "zod";
import type { Language, Localized } from "../common";
import type { RowText } from "../documents";

export const RECORD_SECTIONS = [
  "allergies",
  "conditions",
  "medicines",
  "results",
  "documents",
  "notes",
  "files",
] as const;

export const baseEntrySchema = z.object({
  id: z.uuid(),
  /** The professional's calendar day. */
  date: z.iso.date(),
  /** In the reader's language, such as "Referral: Cardiology" or "Stopped: Ibuprofen 400 mg". */
  label: z.string(),
  /** Likewise: a document's items, a note's whole text, or the reason for a medicine event. */
  summary: z.string(),
});
type BaseEntryShape = typeof baseEntrySchema.shape;
type EntryShape<FactsShape> = Omit<FactsShape, keyof BaseEntryShape> & BaseEntryShape;

export type EntryLines = { title: string; details: string[] };

export type EntryDefinition<Facts> = {
  /** The entry's row on the timeline. */
  describe(facts: Facts, language: Language): RowText;
  /** The entry as a letter or an export prints it. Empty details are dropped. */
  buildLines(facts: Facts, language: Language): EntryLines;
  /** What a search finds, besides the row in either language. */
  listSearchTexts?(facts: Facts): string[];
  /** True keeps the entry out of letters. */
  isVoid?(facts: Facts): boolean;
  /** True keeps the entry out of letters, although it stands in the record. */
  isPrivate?(facts: Facts): boolean;
};

/** An event is any entry that is not a document. */
type EventDefinition<Shape extends z.ZodRawShape> = EntryDefinition<
  z.output<z.ZodObject<Shape>>
> & {
  /**
   * What is stored, with its literal `type`. It parses every stored event, so a new field is optional.
   * The entry's own `id`, `date` and `label` are reserved names.
   */
  factsSchema: z.ZodObject<Shape>;
  /** Names the type in the timeline's filter. */
  filterLabel: Localized;
  /** The section of an export that includes it. */
  section: (typeof RECORD_SECTIONS)[number];
};

/** Infers the facts from `factsSchema`, and adds the schema of the entry that the API returns. */
export function defineEvent<Shape extends z.ZodRawShape>(
  definition: EventDefinition<Shape>,
): EventDefinition<Shape> & { entrySchema: z.ZodObject<z.util.Writeable<EntryShape<Shape>>> } {
  const entryShape: EntryShape<Shape> = {
    ...definition.factsSchema.shape,
    ...baseEntrySchema.shape,
  };
  return { ...definition, entrySchema: z.object(entryShape) };
}
