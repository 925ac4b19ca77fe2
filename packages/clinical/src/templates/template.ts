import { z } from "zod";
import { idSchema, lineSchema, timestampSchema, type FieldErrors } from "../common";
import {
  documentBodySchema,
  documentTypeSchema,
  validateTemplateBody,
  validateWithSchema,
} from "../documents";

const templateNameSchema = lineSchema.min(1, "Give this template a name.");

const templateBodySchema = documentBodySchema.omit({ type: true }).partial();

export const createTemplateSchema = z.object({
  id: idSchema,
  type: documentTypeSchema,
  name: templateNameSchema,
  body: templateBodySchema,
});
export type CreateTemplateRequest = z.output<typeof createTemplateSchema>;

/** `body` replaces the whole stored body. */
export const updateTemplateSchema = createTemplateSchema.pick({ name: true, body: true }).partial();
export type UpdateTemplateRequest = z.output<typeof updateTemplateSchema>;

export const templateSchema = z.object({
  id: z.uuid(),
  professionalId: z.uuid(),
  type: documentTypeSchema,
  name: z.string(),
  body: documentBodySchema,
  updatedAt: timestampSchema,
});
export type Template = z.output<typeof templateSchema>;

export type TemplateFields = Pick<Template, "name" | "body">;

const namedBodySchema = documentBodySchema.extend({ name: templateNameSchema });

/** Errors are keyed by `name`, or by a path inside `body`. */
export function validateTemplate({ name, body }: TemplateFields): FieldErrors {
  return validateWithSchema(namedBodySchema, { ...body, name }, validateTemplateBody);
}
