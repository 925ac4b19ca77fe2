import { z } from "zod";
import { defineSchemaMessage, timestampSchema } from "../common";

export const channelSchema = z.enum(["email", "sms"]);
export type Channel = z.infer<typeof channelSchema>;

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
  channel: channelSchema,
  destination: z.string(),
  status: z.enum(["queued", "delivered", "failed"]),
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
export type SendDocumentRequest = z.infer<typeof sendDocumentSchema>;
