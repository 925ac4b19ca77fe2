import { z } from "zod";
import { defineSchemaMessage, lineSchema, MAX_LIST_LENGTH } from "../common";
import { splitDrugList } from "../drugs";

const TOO_MANY_NAMES = defineSchemaMessage({
  en: `Enter at most ${MAX_LIST_LENGTH} names.`,
  "pt-BR": `Informe no máximo ${MAX_LIST_LENGTH} nomes.`,
});
const MISSING_NAME = defineSchemaMessage({
  en: "Enter a drug name.",
  "pt-BR": "Informe o nome de um fármaco.",
});

const nameListSchema = z.array(lineSchema).max(MAX_LIST_LENGTH, TOO_MANY_NAMES);

export const drugListCheckSchema = z.object({
  drugs: nameListSchema.refine(
    (entries) => entries.flatMap(splitDrugList).length <= MAX_LIST_LENGTH,
    // Names are resolved only once the length limits have passed.
    { message: TOO_MANY_NAMES, when: ({ issues }) => issues.length === 0 },
  ),
  allergies: nameListSchema.default([]),
});
export type DrugListCheckRequest = z.output<typeof drugListCheckSchema>;

export const drugLookupSchema = z.object({ name: lineSchema.min(1, MISSING_NAME) });
