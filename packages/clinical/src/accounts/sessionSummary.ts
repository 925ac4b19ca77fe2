import { z } from "zod";
import { timestampSchema } from "../common";

export const sessionSummarySchema = z.object({
  id: z.uuid(),
  /** True for the session of the token that asked. */
  isCurrent: z.boolean(),
  deviceName: z.string().nullable(),
  createdAt: timestampSchema,
  /** The session's last `GET /me`, which the app sends whenever it opens. */
  lastOpenedAt: timestampSchema.nullable(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
