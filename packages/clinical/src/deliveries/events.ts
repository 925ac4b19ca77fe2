import { z } from "zod";
import { defineSchemaMessage, lineSchema } from "../common";
import { deliverySchema } from "./delivery";

const deliveryEventSchema = z.object({
  /** The same through polling and through push, so that the app reports an event once. */
  id: z.string(),
  type: z.enum(["delivered", "failed", "viewed", "locked"]),
  /** The first document of the message that the event concerns. */
  documentId: z.uuid(),
  channel: deliverySchema.shape.channel,
  failureReason: deliverySchema.shape.failureReason,
  patientName: z.string(),
});
export type DeliveryEvent = z.infer<typeof deliveryEventSchema>;

export const deliveryActivitySchema = z.object({
  /** Newest first. */
  events: z.array(deliveryEventSchema),
  hasQueuedDeliveries: z.boolean(),
});
export type DeliveryActivity = z.infer<typeof deliveryActivitySchema>;

export const pushTokenSchema = z.object({
  token: z.string().regex(
    /^[!-~]{1,4096}$/,
    defineSchemaMessage({
      en: "Expected 1 to 4096 printable ASCII characters.",
      "pt-BR": "Use de 1 a 4096 caracteres ASCII imprimíveis.",
    }),
  ),
  platform: lineSchema.min(1),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
