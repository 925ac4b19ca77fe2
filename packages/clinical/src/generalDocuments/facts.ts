import { z } from "zod";
import { documentKindSchema } from "./content";

/** What a general document's row in a list is worded from. */
export const generalFactsSchema = z.object({
  type: z.literal("other"),
  kind: documentKindSchema,
  /** Completes the label, as in "Referral: Cardiology". A letter's title is its whole label. */
  subject: z.string(),
  /** The name of the own template that it was made from, which replaces the label. */
  templateName: z.string().optional(),
  /** The summary's typed text, as an excerpt. Merge fields are resolved at issue. */
  text: z.string(),
  /** The values of the kind's `summaryKeys`. */
  codes: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
  /** See `listDocumentTeeth`. Absent when there are none. */
  teeth: z.array(z.string()).optional(),
  /** The first day of the leave that its blanks state. */
  leaveStart: z.iso.date().optional(),
  /** A consent's, or a dental plan's. */
  isSignedOnScreen: z.boolean().optional(),
  /** A dental plan's, once every fee is valid. */
  totalCents: z.int().optional(),
});
export type GeneralFacts = z.output<typeof generalFactsSchema>;
