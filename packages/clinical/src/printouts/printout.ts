import { z } from "zod";
import { languageSchema } from "../common";

/** Coordinate space of an on-screen signature's SVG path. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 200 } as const;

const labelledValueSchema = z.object({ label: z.string(), value: z.string() });
export type LabelledValue = z.infer<typeof labelledValueSchema>;

const title = z.string().nullable();

const printoutBlockSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("text"), title, text: z.string(), boxed: z.boolean().optional() }),
  z.object({ type: z.literal("fields"), title, fields: z.array(labelledValueSchema) }),
  z.object({
    type: z.literal("list"),
    title,
    ordered: z.boolean(),
    boxed: z.boolean().optional(),
    /** An item with `details` prints `text` in bold above them; `aside` aligns to its right. */
    items: z.array(
      z.object({
        text: z.string(),
        aside: z.string().optional(),
        details: z.array(z.string()).optional(),
      }),
    ),
  }),
  z.object({
    type: z.literal("table"),
    title,
    columns: z.array(
      z.object({ label: z.string(), align: z.enum(["left", "right"]), widthPercent: z.number() }),
    ),
    rows: z.array(z.array(z.string())),
    footer: z.array(z.string()).optional(),
  }),
  /** Empty ruled lines for a handwritten reply. */
  z.object({ type: z.literal("ruledLines"), title, lineCount: z.int() }),
  z.object({
    type: z.literal("signatures"),
    title,
    /** A null `path` prints an empty line for ink. */
    signers: z.array(z.object({ name: z.string(), role: z.string(), path: z.string().nullable() })),
  }),
]);
export type PrintoutBlock = z.infer<typeof printoutBlockSchema>;
export type BlockOfType<Type extends PrintoutBlock["type"]> = Extract<
  PrintoutBlock,
  { type: Type }
>;

/** Everything that is printed, as plain text in `language`. Image URLs name immutable images. */
export const printoutSchema = z.object({
  formatVersion: z.literal(1),
  language: languageSchema,
  letterhead: z.object({
    name: z.string().nullable(),
    line: z.string().nullable(),
    logoUrl: z.string().nullable(),
  }),
  title: z.string(),
  patient: z.object({
    name: z.string(),
    /** Present where `name` is a social name. */
    civilName: z.string().optional(),
    details: z.array(labelledValueSchema),
  }),
  blocks: z.array(printoutBlockSchema),
  issuer: z.object({
    name: z.string(),
    /** Council, state and number, such as "CRM-SP 123456". */
    registration: z.string(),
    specialty: z.string().nullable(),
    phone: z.string().nullable(),
    signatureImageUrl: z.string().nullable(),
  }),
  /** Null in a draft's preview and in a history export. */
  issuance: z
    .object({
      code: z.string(),
      issuedAtText: z.string(),
      verificationUrl: z.string(),
      signingStatement: z.string(),
      /** On a letter that a colleague can answer at `verificationUrl`. */
      replyPrompt: z.object({ title: z.string(), instructions: z.string() }).optional(),
    })
    .nullable(),
  /** "Cancelled on <date>" in `language`, added when a cancelled document is read. */
  cancellationNotice: z.string().nullable(),
});
export type Printout = z.infer<typeof printoutSchema>;

/** What an employer may confirm of a document. Neither its title nor its fields hold a diagnosis. */
export type PrintoutExcerpt = { title: string; fields: LabelledValue[] };
