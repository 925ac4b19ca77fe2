import { z } from "zod";
import { timestampSchema } from "../common";
import { channelSchema, deliverySchema } from "../deliveries";
import { documentListItemSchema } from "../documents";

/** The number of rows in each list. */
export const worklistCountsSchema = z.object({
  drafts: z.int(),
  failedDeliveries: z.int(),
  replies: z.int(),
  awaiting: z.int(),
  renewals: z.int(),
});
export type WorklistCounts = z.infer<typeof worklistCountsSchema>;

export const worklistCountsQuerySchema = z.object({
  /** Counting stops here, so that a long list costs no more than a short one. */
  maxCount: z.coerce.number<number>().int().min(1).optional(),
});
export type WorklistCountsQuery = z.output<typeof worklistCountsQuerySchema>;

/** The `maxCount` that Home asks for. A tile shows it as "99+". */
export const MAX_TILE_COUNT = 100;

export const worklistNameSchema = worklistCountsSchema.keyof();
export type WorklistName = z.infer<typeof worklistNameSchema>;

/** A draft, a reply and an awaited request leave their lists through their own calls. */
export const dismissibleWorklistNameSchema = worklistNameSchema.extract([
  "failedDeliveries",
  "renewals",
]);
export type DismissibleWorklistName = z.infer<typeof dismissibleWorklistNameSchema>;

const failedDeliveryItemSchema = documentListItemSchema.extend({
  /** The delivery that failed, or whose link is locked. */
  delivery: deliverySchema,
  /** The channels on which the document's message failed or is locked. */
  channels: z.array(channelSchema),
  /** This document and the listed ones that its message also held, to resend in one message. */
  resendDocumentIds: z.array(z.uuid()),
});
export type FailedDeliveryItem = z.infer<typeof failedDeliveryItemSchema>;

const replyItemSchema = z.object({
  /** The id of the reply. */
  id: z.uuid(),
  patientId: z.uuid(),
  patientName: z.string(),
  /** As typed by an unconfirmed sender. */
  senderName: z.string(),
  receivedAt: timestampSchema,
  /** The letter that it answers. */
  request: documentListItemSchema,
});
export type ReplyItem = z.infer<typeof replyItemSchema>;

const renewalItemSchema = z.object({
  /** Names the row in a dismissal. */
  id: z.uuid(),
  patientId: z.uuid(),
  patientName: z.string(),
  /** The earliest `dueDate` of `medicines`. */
  dueDate: z.iso.date(),
  /** Earliest first. `courseId` is the `id` of a course in the patient's medicine list. */
  medicines: z.array(z.object({ courseId: z.uuid(), name: z.string(), dueDate: z.iso.date() })),
});
export type RenewalItem = z.infer<typeof renewalItemSchema>;

/** A row of `drafts`, `failedDeliveries` or `awaiting` has its document's id. */
export const WORKLIST_ITEM_SCHEMAS = {
  drafts: documentListItemSchema,
  failedDeliveries: failedDeliveryItemSchema,
  replies: replyItemSchema,
  awaiting: documentListItemSchema,
  renewals: renewalItemSchema,
} satisfies Record<WorklistName, z.ZodType>;

export type WorklistItem<Name extends WorklistName> = z.infer<(typeof WORKLIST_ITEM_SCHEMAS)[Name]>;
