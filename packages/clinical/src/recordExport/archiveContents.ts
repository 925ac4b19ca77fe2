import { z } from "zod";

export const archiveContentsSchema = z.object({
  /** With the archived ones. */
  patientCount: z.int(),
  /** Issued documents, with the cancelled ones. */
  documentCount: z.int(),
  attachmentCount: z.int(),
  draftCount: z.int(),
  templateCount: z.int(),
  protocolCount: z.int(),
  /** Of the stored PDFs and patients' files, which are most of a large archive. */
  fileByteCount: z.int(),
});
export type ArchiveContents = z.output<typeof archiveContentsSchema>;
