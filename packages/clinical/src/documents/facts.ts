import { z } from "zod";
import { languageSchema } from "../common";
import { generalFactsSchema } from "../generalDocuments";

const prescribedMedicineSchema = z.object({
  name: z.string(),
  /** What "What this changes" said at issue, such as "50 mg → 100 mg". */
  regimenChange: z.record(languageSchema, z.string()).optional(),
});

/**
 * What a document's `label` and `summary` are worded from. It is stored beside the body, and parses
 * every stored document, so a new field is optional.
 */
export const documentFactsSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("prescription"), medicines: z.array(prescribedMedicineSchema) }),
  z.object({
    type: z.literal("exam"),
    examNames: z.array(z.string()),
    teeth: z.array(z.string()).optional(),
  }),
  z.object({
    type: z.literal("certificate"),
    dayCount: z.int().nullable(),
    startDate: z.iso.date().nullable(),
  }),
  generalFactsSchema,
]);
export type DocumentFacts = z.output<typeof documentFactsSchema>;
export type FactsOfType<Type extends DocumentFacts["type"]> = Extract<
  DocumentFacts,
  { type: Type }
>;

export type RowText = { label: string; summary: string };
