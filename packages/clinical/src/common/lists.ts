import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";
import { MAX_LIST_LENGTH } from "./limits";

const LIST_LENGTH_MESSAGE = defineSchemaMessage({
  en: `Use at most ${MAX_LIST_LENGTH} items.`,
  "pt-BR": `Use no máximo ${MAX_LIST_LENGTH} itens.`,
});

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH, LIST_LENGTH_MESSAGE);
}
