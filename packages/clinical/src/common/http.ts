import { z } from "zod";
import { defineSchemaMessage } from "./fieldErrors";

export const idSchema = z
  .uuid({ error: defineSchemaMessage({ en: "Expected a UUID.", "pt-BR": "Informe um UUID." }) })
  .toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
/** The request that a note, values or a file answers. Null and "" mean none. */
export const answersIdSchema = z
  .string()
  .nullable()
  .transform((id) => id || undefined)
  .pipe(idSchema.optional())
  .optional();
export const revisionSchema = z.int32().min(1);

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** On a duplicate conflict, the id of the record that already exists. */
  existingId: z.uuid().optional(),
  /** On a locked account, its id, so that a phone can erase what it stores for it. */
  lockedProfessionalId: z.uuid().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
