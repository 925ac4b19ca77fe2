import { z } from "zod";
import { idSchema, lineSchema, timestampSchema, type LocalizedFieldErrors } from "../common";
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

const { prescriptionItems, examItems, blankValues } = documentBodySchema.shape;

const protocolFieldsSchema = z.object({
  name: lineSchema.min(1, "Give this protocol a name."),
  indication: lineSchema.min(1, "Enter the indication that this protocol is for."),
  prescriptionItems,
  examItems,
  /** Ids of general-document templates: the professional's own, or starter templates. */
  templateIds: z
    .array(lineSchema.toLowerCase())
    .max(
      MAX_PROTOCOL_TEMPLATE_COUNT,
      `A protocol holds at most ${MAX_PROTOCOL_TEMPLATE_COUNT} templates.`,
    ),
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
  templates: TemplateChoice[],
): ComparedValue[] {
  const templateNames = templates.map((template) => template.name).join("\n");
  return [
    { path: "name", label: "Protocol name", text: protocol.name },
    { path: "indication", label: "Indication", text: protocol.indication },
    ...listProtocolBodies(protocol).flatMap(listBodyValues),
    { path: "templateIds", label: "General documents", text: templateNames },
  ];
}

function validateParts(protocol: ProtocolFields): LocalizedFieldErrors {
  const parts = [protocol.prescriptionItems, protocol.examItems, protocol.templateIds];
  if (parts.every((part) => part.length === 0)) {
    return { parts: "Add at least one medicine, exam or general document to this protocol." };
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
