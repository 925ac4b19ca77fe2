import { z } from "zod";
import { defineSchemaMessage, timestampSchema } from "../common";

export const channelSchema = z.enum(["email", "sms"]);
export type Channel = z.infer<typeof channelSchema>;

/** "share" is a link that the professional passed on through the share sheet. */
const deliveryChannelSchema = z.enum([...channelSchema.options, "share"]);

/** The latest send failed, or its link is locked, and no later send or view has resolved that. */
export const sendProblemSchema = z.enum(["failed", "locked"]);
export type SendProblem = z.infer<typeof sendProblemSchema>;

/** All that a message says of a document that the patient hands to a third party. */
export type ThirdPartyLabel = "certificate" | "declaration" | "letter";

const failureReasonSchema = z.enum([
  /** The provider gave a permanent error. */
  "refused",
  /** The provider could not be reached, or gave a temporary error. */
  "unavailable",
  /** The provider took the message and did not reply, so it may have arrived. */
  "unconfirmed",
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const deliverySchema = z.object({
  id: z.uuid(),
  documentId: z.uuid(),
  /** How many documents the message holds, this one included. */
  documentCount: z.int().default(1),
  channel: deliveryChannelSchema,
  /** Empty for a shared link. */
  destination: z.string(),
  status: z.enum(["queued", "delivered", "failed", "shared"]),
  /** Null when the cause is not a provider, or was not recorded. */
  failureReason: failureReasonSchema.nullable().default(null),
  error: z.string().nullable(),
  linkStatus: z.enum(["active", "locked", "revoked"]),
  createdAt: timestampSchema,
  openedAt: timestampSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const sendDocumentSchema = z.object({
  channels: z
    .array(channelSchema)
    .min(
      1,
      defineSchemaMessage({
        en: "Choose e-mail, SMS or both.",
        "pt-BR": "Escolha e-mail, SMS ou ambos.",
      }),
    )
    .max(2),
});
