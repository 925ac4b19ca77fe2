import { z } from "zod";
import { attachmentMediaTypeSchema } from "../attachments";
import { timestampSchema } from "../common";

/** Until then, a dismissed reply can be restored or accepted. */
export const DISMISSED_REPLY_RETENTION_DAYS = 30;

export const replyStatusSchema = z.enum(["new", "accepted", "dismissed"]);
export type ReplyStatus = z.infer<typeof replyStatusSchema>;

/** `question` is the value of an option that a consultation request can tick. */
const questionAnswerSchema = z.object({ question: z.string(), text: z.string() });
export type QuestionAnswer = z.infer<typeof questionAnswerSchema>;

/** What the sender typed. Nothing confirms who they are. */
export const replyContentSchema = z.object({
  senderName: z.string(),
  senderRegistration: z.string(),
  questionAnswers: z.array(questionAnswerSchema),
  text: z.string(),
});
export type ReplyContent = z.infer<typeof replyContentSchema>;

/** Once its reply is accepted, `id` is also the id of the patient's attachment. */
const replyFileSchema = z.object({
  id: z.uuid(),
  mediaType: attachmentMediaTypeSchema,
  byteCount: z.int(),
});
export type ReplyFile = z.infer<typeof replyFileSchema>;

export const replySummarySchema = z.object({
  id: z.uuid(),
  status: replyStatusSchema,
  senderName: z.string(),
  /** The professional's calendar day of receipt. */
  date: z.iso.date(),
});
export type ReplySummary = z.infer<typeof replySummarySchema>;

export const replySchema = z.object({
  ...replySummarySchema.shape,
  ...replyContentSchema.shape,
  receivedAt: timestampSchema,
  patientId: z.uuid(),
  patientName: z.string(),
  /** The latest version of the letter. */
  documentId: z.uuid(),
  /** In the reader's language. */
  documentLabel: z.string(),
  /** Also true when a document of another kind replaced the letter. */
  isDocumentCancelled: z.boolean().default(false),
  /** Without those that were withdrawn after the reply was accepted. */
  files: z.array(replyFileSchema),
  /** Set when an accepted reply was marked as entered in error. */
  struckDate: z.iso.date().nullable(),
});
export type Reply = z.infer<typeof replySchema>;

export function getReplyFilePath(replyId: string, fileId: string): string {
  return `/replies/${replyId}/files/${fileId}`;
}
