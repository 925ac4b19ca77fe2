import { z } from "zod";
import { calendarDateSchema, lineSchema, toothSetSchema, type Localized } from "../common";

const attachmentMediaTypeSchema = z.enum(["image/jpeg", "application/pdf"]);
export type AttachmentMediaType = z.infer<typeof attachmentMediaTypeSchema>;

/** Stands in for an empty title. */
export const ATTACHMENT_TYPE_LABELS: Record<AttachmentMediaType, Localized> = {
  "image/jpeg": { en: "Photo", "pt-BR": "Foto" },
  "application/pdf": { en: "PDF", "pt-BR": "PDF" },
};

/** A photo or PDF in a patient's record. `mediaType` and `byteCount` are those of the stored file. */
export const attachmentSchema = z.object({
  title: z.string(),
  teeth: z.array(z.string()),
  mediaType: attachmentMediaTypeSchema,
  byteCount: z.int(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const attachmentQuerySchema = z.object({
  title: lineSchema.default(""),
  /** Defaults to the professional's today. */
  date: calendarDateSchema.optional(),
  /** Comma-separated. */
  teeth: z
    .string()
    .transform((text) => text.split(","))
    .pipe(toothSetSchema)
    .default([]),
});
export type AttachmentQuery = z.output<typeof attachmentQuerySchema>;

export function getAttachmentPath(patientId: string, attachmentId: string): string {
  return `/patients/${patientId}/attachments/${attachmentId}`;
}
