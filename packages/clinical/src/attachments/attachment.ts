import { z } from "zod";
import {
  answersIdSchema,
  calendarDateSchema,
  lineSchema,
  mapBlankToNull,
  toothSetSchema,
  type CalendarDate,
  type Localized,
} from "../common";

export const attachmentMediaTypeSchema = z.enum(["image/jpeg", "application/pdf"]);
export type AttachmentMediaType = z.infer<typeof attachmentMediaTypeSchema>;

/** An A4 page that fills the frame keeps about 250 dpi. */
export const MAX_PHOTO_SIDE_PIXELS = 3000;

/** Stands in for an empty title. */
export const ATTACHMENT_TYPE_LABELS: Record<AttachmentMediaType, Localized> = {
  "image/jpeg": { en: "Photo", "pt-BR": "Foto" },
  "application/pdf": { en: "PDF", "pt-BR": "PDF" },
};

export const FILE_EXTENSIONS: Record<AttachmentMediaType, string> = {
  "image/jpeg": "jpg",
  "application/pdf": "pdf",
};

const FUTURE_DATE_MESSAGE: Localized = {
  en: "A file cannot be dated in the future.",
  "pt-BR": "O arquivo não pode ter data futura.",
};

/** A photo or PDF in a patient's record. `mediaType` and `byteCount` are those of the stored file. */
export const attachmentSchema = z.object({
  title: z.string(),
  teeth: z.array(z.string()),
  mediaType: attachmentMediaTypeSchema,
  byteCount: z.int(),
});

export const attachmentQuerySchema = z.object({
  title: lineSchema.default(""),
  /** Null is the professional's today. */
  date: mapBlankToNull(calendarDateSchema).default(null),
  /** Comma-separated. */
  teeth: z
    .string()
    .transform((text) => text.split(",").filter(Boolean))
    .pipe(toothSetSchema)
    .default([]),
  answersId: answersIdSchema,
});
export type AttachmentQuery = z.output<typeof attachmentQuerySchema>;

/** A date before the patient's birth is valid, for a prenatal scan. */
export function findAttachmentDateError(date: CalendarDate, today: CalendarDate): Localized | null {
  return date > today ? FUTURE_DATE_MESSAGE : null;
}

export function getAttachmentPath(patientId: string, attachmentId: string): string {
  return `/patients/${patientId}/attachments/${attachmentId}`;
}

/** Holds no typed text, so it is safe in a header and on any file system. */
export function getAttachmentFileName(attachment: {
  id: string;
  date: CalendarDate;
  mediaType: AttachmentMediaType;
}): string {
  const { id, date, mediaType } = attachment;
  return `${date}-${id.slice(0, 8)}.${FILE_EXTENSIONS[mediaType]}`;
}
