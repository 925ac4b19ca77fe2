import { z } from "zod";
import {
  defineSchemaMessage,
  idSchema,
  lineSchema,
  timestampSchema,
  type Language,
  type LocalizedFieldErrors,
} from "../common";
import {
  documentBodySchema,
  documentTypeSchema,
  validateTemplateBody,
  validateWithSchema,
  type DocumentBody,
} from "../documents";
import { isTemplateField, listKindFields, type FieldValues } from "../generalDocuments";
import { listBodyValues } from "./bodyValues";
import type { ComparedValue } from "./differences";

const NAME_LABEL = { en: "Template name", "pt-BR": "Nome do modelo" };

const MESSAGES = {
  missingName: { en: "Give this template a name.", "pt-BR": "Dê um nome a este modelo." },
  empty: {
    en: "This template is empty. Keep or add something to reuse.",
    "pt-BR": "Este modelo está vazio. Mantenha ou adicione algo para reutilizar.",
  },
};

/** A reply cached before revisions existed reads as 0, which is stale against any stored record. */
export const storedRevisionSchema = z.int().default(0);

/** With it, a record that has changed since is not overwritten. */
export const baseRevisionSchema = z.int32().min(0).optional();

const templateNameSchema = lineSchema.min(1, defineSchemaMessage(MESSAGES.missingName));

const templateBodySchema = documentBodySchema.omit({ type: true }).partial();

export const createTemplateSchema = z.object({
  id: idSchema,
  type: documentTypeSchema,
  name: templateNameSchema,
  body: templateBodySchema,
  isPinned: z.boolean().optional(),
});
export type CreateTemplateRequest = z.output<typeof createTemplateSchema>;

/** What `body` and `body.fields` omit is kept. */
export const updateTemplateSchema = createTemplateSchema
  .pick({ name: true, body: true, isPinned: true })
  .partial()
  .extend({ revision: baseRevisionSchema });
export type UpdateTemplateRequest = z.output<typeof updateTemplateSchema>;

export const templateSchema = z.object({
  id: z.uuid(),
  professionalId: z.uuid(),
  type: documentTypeSchema,
  name: z.string(),
  body: documentBodySchema,
  /** Offered in the picker under “My documents”. Absent from an older cached reply. */
  isPinned: z.boolean().default(false),
  revision: storedRevisionSchema,
  updatedAt: timestampSchema,
});
export type Template = z.output<typeof templateSchema>;

export type TemplateFields = Pick<Template, "name" | "body">;

const namedBodySchema = documentBodySchema.extend({ name: templateNameSchema });

/** The errors of `body`, and one under `body` when a template would hold nothing of it. */
export function validateTemplateContent(body: DocumentBody): LocalizedFieldErrors {
  // Every aftercare sheet starts with the professional's phone, so that alone is no content.
  const isEmpty = listBodyValues(body, "en").every(({ path }) => path === "fields.phone");
  return {
    ...(isEmpty && { body: MESSAGES.empty }),
    ...validateTemplateBody(body),
  };
}

/** Errors are keyed by `name`, by `body`, or by a path inside `body`. */
export function validateTemplate({ name, body }: TemplateFields): LocalizedFieldErrors {
  return validateWithSchema(namedBodySchema, { ...body, name }, validateTemplateContent);
}

/** Spells out the empty fields, so that an update replaces the whole stored body. */
export function addEmptyFields(body: DocumentBody): DocumentBody {
  const blanks = body.blanks ?? null;
  if (body.type !== "other") return { ...body, blanks };
  const fields: FieldValues = {};
  for (const { key, type } of listKindFields(body.kind).filter(isTemplateField))
    fields[key] = ["multiChoice", "sections", "planRows"].includes(type) ? [] : "";
  return { ...body, blanks, fields: { ...fields, ...body.fields } };
}

export function listTemplateValues(
  { name, body }: TemplateFields,
  language: Language,
): ComparedValue[] {
  return [
    { path: "name", label: NAME_LABEL[language], text: name },
    ...listBodyValues(body, language),
  ];
}
