import { joinParts } from "@rubrica/clinical/common";
import {
  createEmptyBody,
  describeDocument,
  documentTypeSchema,
  examItemSchema,
  prescriptionItemSchema,
  type DocumentBody,
  type PrescriptionItem,
} from "@rubrica/clinical/documents";
import { documentKindSchema } from "@rubrica/clinical/generalDocuments";
import { formatRegimen } from "@rubrica/clinical/medicines";
import { z } from "zod";

const textsSchema = z.record(z.string(), z.string());

/**
 * A body as it was typed. `documentBodySchema` would refuse an over-long title and trim a space.
 * Fields that were added after the body was stored take their defaults.
 */
export const draftBodySchema = z
  .looseObject({
    type: documentTypeSchema,
    kind: documentKindSchema.nullable(),
    title: z.string(),
    bodyText: z.string(),
    fields: z.record(
      z.string(),
      z.union([z.string(), z.boolean(), z.array(z.string()), z.array(textsSchema)]),
    ),
    blankValues: textsSchema,
    prescriptionItems: z.array(z.looseObject({ drugName: z.string() })),
    examItems: z.array(z.looseObject({ examName: z.string() })),
  })
  .transform((body): DocumentBody => ({
    ...createEmptyBody(body.type),
    ...body,
    prescriptionItems: body.prescriptionItems.map((item) => ({
      ...prescriptionItemSchema.parse({}),
      ...item,
    })),
    examItems: body.examItems.map((item) => ({ ...examItemSchema.parse({}), ...item })),
  }));

function formatItemText(item: PrescriptionItem): string {
  const name = joinParts([item.drugName.trim(), item.strength, item.form], " ");
  const duration = item.durationDays !== null && `Days: ${item.durationDays}`;
  const use = item.continuousUse && "Continuous use";
  return joinParts([name, formatRegimen(item), duration, use, item.quantity, item.instructions]);
}

/** What was typed into `body`, without its label. It needs no patient, who may be deleted. */
export function formatDraftText(body: DocumentBody): string {
  const { label, summary, searchText } = describeDocument(body);
  switch (body.type) {
    case "prescription":
      return joinParts(body.prescriptionItems.map(formatItemText), "\n");
    case "exam":
      return joinParts(
        body.examItems.map(({ examName, indication }) => joinParts([examName, indication])),
        "\n",
      );
    case "certificate":
      return joinParts([summary, searchText], "\n");
    case "other":
      return searchText
        .split("\n")
        .filter((line) => line !== label)
        .join("\n");
  }
}
