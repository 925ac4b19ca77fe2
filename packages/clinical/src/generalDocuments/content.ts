import { z } from "zod";
import {
  createListSchema,
  defineSchemaMessage,
  lineSchema,
  mapNullToEmpty,
  proseSchema,
} from "../common";
import { blankDefinitionSchema } from "./blankDefinition";

export const documentKindSchema = z.enum([
  "letter",
  "attendance",
  "companion",
  "referral",
  "referral-reply",
  "consultation-request",
  "report",
  "insurer-letter",
  "fitness",
  "consent",
  "aftercare",
  "dental-plan",
  "travel-letter",
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

const fieldRowSchema = z.record(lineSchema, proseSchema);
const fieldValueSchema = z.union(
  [proseSchema, z.boolean(), createListSchema(proseSchema), createListSchema(fieldRowSchema)],
  {
    error: defineSchemaMessage({
      en: "Use text, true or false, a list of text, or rows of text. Write numbers as text.",
      "pt-BR":
        "Use texto, um booleano, uma lista de textos ou linhas de textos. Escreva números como texto.",
    }),
  },
);

/** The part of a document body that a general document uses. */
export const generalContentSchema = z.object({
  /** Null unless the document type is "other". */
  kind: documentKindSchema.nullable(),
  title: mapNullToEmpty(lineSchema),
  bodyText: mapNullToEmpty(proseSchema),
  /** Values of the fields that the kind's definition declares. */
  fields: z.record(lineSchema, fieldValueSchema),
  /** A blank with no definition is required text. A definition with no blank is ignored. */
  blanks: createListSchema(blankDefinitionSchema).nullish(),
  /** Values of the named blanks, keyed by blank name. */
  blankValues: z.record(lineSchema, proseSchema),
  /** What lists call the document. It never prints. */
  templateName: lineSchema.nullish(),
  diagnosisConsent: z.boolean(),
  /** Of the record's conditions that the patient agreed to have stated. */
  agreedConditionsChecksum: lineSchema.nullish(),
  /** Ticks of the medicines that may print although the patient has a private condition. */
  confirmedMedicines: createListSchema(proseSchema).nullish(),
  /** SVG path data of the on-screen signature of the patient or guardian. */
  patientSignature: z
    .string()
    .max(50_000)
    .regex(
      /^M[ML\d .,-]+$/,
      defineSchemaMessage({
        en: "Expected SVG path data with M and L commands only.",
        "pt-BR": "Envie um traçado SVG apenas com os comandos M e L.",
      }),
    )
    .nullable(),
  /** The `hashSignedWording` of what was signed. It stays when an edit clears the signature. */
  signedWordingHash: z.hash("sha256").nullish(),
});
export type GeneralContent = z.output<typeof generalContentSchema>;
export type FieldValues = GeneralContent["fields"];
export type FieldValue = FieldValues[string];
export type FieldRow = z.output<typeof fieldRowSchema>;

export function createEmptyContent(kind: DocumentKind): GeneralContent {
  return {
    kind,
    title: "",
    bodyText: "",
    fields: {},
    blankValues: {},
    diagnosisConsent: false,
    patientSignature: null,
    signedWordingHash: null,
  };
}
