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
  normalizeBody,
  validateTemplateBody,
  validateWithSchema,
  type DocumentBody,
} from "../documents";
import {
  baseRevisionSchema,
  listBodyValues,
  storedRevisionSchema,
  type ComparedValue,
  type TemplateChoice,
} from "../templates";

const MAX_PROTOCOL_TEMPLATE_COUNT = 10;

const LABELS = {
  name: { en: "Protocol name", "pt-BR": "Nome do protocolo" },
  indication: { en: "Indication", "pt-BR": "Indicação" },
  templateIds: { en: "General documents", "pt-BR": "Documentos gerais" },
};

const MESSAGES = {
  missingName: { en: "Give this protocol a name.", "pt-BR": "Dê um nome a este protocolo." },
  missingIndication: {
    en: "Enter the indication that this protocol is for.",
    "pt-BR": "Informe a indicação deste protocolo.",
  },
  noParts: {
    en: "Add at least one medicine, exam or general document to this protocol.",
    "pt-BR": "Adicione ao menos um medicamento, exame ou documento geral a este protocolo.",
  },
  tooManyTemplates: {
    en: `A protocol holds at most ${MAX_PROTOCOL_TEMPLATE_COUNT} templates.`,
    "pt-BR": `Um protocolo comporta no máximo ${MAX_PROTOCOL_TEMPLATE_COUNT} modelos.`,
  },
};

const { prescriptionItems, examItems, blankValues } = documentBodySchema.shape;

const protocolFieldsSchema = z.object({
  name: lineSchema.min(1, defineSchemaMessage(MESSAGES.missingName)),
  indication: lineSchema.min(1, defineSchemaMessage(MESSAGES.missingIndication)),
  prescriptionItems,
  examItems,
  /** Ids of general-document templates: the professional's own, or starter templates. */
  templateIds: z
    .array(lineSchema.toLowerCase())
    .max(MAX_PROTOCOL_TEMPLATE_COUNT, defineSchemaMessage(MESSAGES.tooManyTemplates)),
});
export type ProtocolFields = z.output<typeof protocolFieldsSchema>;

const { name, indication } = protocolFieldsSchema.shape;

export const createProtocolSchema = protocolFieldsSchema
  .partial()
  .extend({ id: idSchema, name, indication });
export type CreateProtocolRequest = z.output<typeof createProtocolSchema>;

export const updateProtocolSchema = protocolFieldsSchema
  .partial()
  .extend({ revision: baseRevisionSchema });
export type UpdateProtocolRequest = z.output<typeof updateProtocolSchema>;

export const applyProtocolSchema = z.object({
  patientId: idSchema,
  blankValues: blankValues.default({}),
});
export type ApplyProtocolRequest = z.output<typeof applyProtocolSchema>;

export const protocolSchema = protocolFieldsSchema.extend({
  id: z.uuid(),
  professionalId: z.uuid(),
  revision: storedRevisionSchema,
  updatedAt: timestampSchema,
});
export type Protocol = z.output<typeof protocolSchema>;

export function getProtocolBody(
  protocol: Pick<ProtocolFields, "prescriptionItems" | "examItems">,
  type: "prescription" | "exam",
): DocumentBody {
  return normalizeBody({ ...protocol, type });
}

/** The prescription and the exam request, each only if it has items. */
export function listProtocolBodies(protocol: ProtocolFields): DocumentBody[] {
  return [getProtocolBody(protocol, "prescription"), getProtocolBody(protocol, "exam")].filter(
    (body) => body.prescriptionItems.length > 0 || body.examItems.length > 0,
  );
}

/** `templates` are those that `protocol.templateIds` name. */
export function listProtocolValues(
  protocol: ProtocolFields,
  templates: Pick<TemplateChoice, "name">[],
  language: Language,
): ComparedValue[] {
  const templateNames = templates.map((template) => template.name).join("\n");
  return [
    { path: "name", label: LABELS.name[language], text: protocol.name },
    { path: "indication", label: LABELS.indication[language], text: protocol.indication },
    ...listProtocolBodies(protocol).flatMap((body) => listBodyValues(body, language)),
    { path: "templateIds", label: LABELS.templateIds[language], text: templateNames },
  ];
}

function validateParts(protocol: ProtocolFields): LocalizedFieldErrors {
  const parts = [protocol.prescriptionItems, protocol.examItems, protocol.templateIds];
  if (parts.every((part) => part.length === 0)) {
    return { parts: MESSAGES.noParts };
  }
  return {
    ...validateTemplateBody(getProtocolBody(protocol, "prescription")),
    ...validateTemplateBody(getProtocolBody(protocol, "exam")),
  };
}

/** The error under `parts` concerns the protocol as a whole. */
export function validateProtocol(protocol: ProtocolFields): LocalizedFieldErrors {
  return validateWithSchema(protocolFieldsSchema, protocol, validateParts);
}
