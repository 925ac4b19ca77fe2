import { z } from "zod";
import { getSchemaMessage, lineSchema, type Localized } from "../common";
import { attachmentMediaTypeSchema } from "./attachment";

/** A file that was picked on the phone and is not uploaded yet. `title` is as typed. */
export const pendingAttachmentSchema = z.object({
  id: z.uuid(),
  uri: z.string(),
  mediaType: attachmentMediaTypeSchema,
  title: z.string(),
});
export type PendingAttachment = z.output<typeof pendingAttachmentSchema>;

export function findTitleError(title: string): Localized | undefined {
  const [issue] = lineSchema.safeParse(title).error?.issues ?? [];
  return issue && getSchemaMessage(issue);
}

/** "Hemograma_março.PDF" gives "Hemograma março". Empty when the name is not a valid title. */
export function suggestPdfTitle(fileName: string): string {
  return lineSchema.safeParse(fileName.replace(/\.pdf$/i, "").replaceAll("_", " ")).data ?? "";
}
