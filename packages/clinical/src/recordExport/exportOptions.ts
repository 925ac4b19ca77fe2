import { z } from "zod";
import {
  addSchemaIssue,
  calendarDateSchema,
  defineSchemaMessage,
  languageSchema,
  type CalendarDate,
  type Localized,
} from "../common";
import { RECORD_SECTIONS } from "../history";

const PERIOD_MESSAGE: Localized = {
  en: "The end cannot be before the start.",
  "pt-BR": "O fim não pode ser anterior ao início.",
};

const exportSectionSchema = z.enum(RECORD_SECTIONS, {
  error: defineSchemaMessage({
    en: "Choose among allergies, conditions, medicines, results, documents, notes and files.",
    "pt-BR":
      "Escolha entre “allergies”, “conditions”, “medicines”, “results”, “documents”, “notes” e “files”.",
  }),
});
export type ExportSection = z.infer<typeof exportSectionSchema>;

export const EXPORT_SECTIONS = exportSectionSchema.options;

const documentDetailSchema = z.enum(["full", "summary"], {
  error: defineSchemaMessage({
    en: "Choose full or summary.",
    "pt-BR": "Escolha “full” ou “summary”.",
  }),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export function findPeriodError(from?: CalendarDate, to?: CalendarDate): Localized | undefined {
  return from && to && to < from ? PERIOD_MESSAGE : undefined;
}

export const exportQuerySchema = z
  .object({
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
    /** Comma-separated. */
    sections: z
      .string()
      .transform((text) => text.split(",").map((section) => section.trim()))
      .pipe(z.array(exportSectionSchema))
      .default(EXPORT_SECTIONS),
    documentDetail: documentDetailSchema.default("full"),
    /** Adds the private conditions and their entries to the section "conditions". */
    includePrivate: z.stringbool().default(false),
    /** Defaults to the professional's document language. */
    language: languageSchema.optional(),
  })
  .superRefine(({ from, to }, context) => {
    const message = findPeriodError(from, to);
    if (message) addSchemaIssue(context, message, ["to"]);
  });
export type ExportOptions = z.output<typeof exportQuerySchema>;

/** `language` defaults to that of `Accept-Language`. */
export const fhirQuerySchema = z.object({ language: languageSchema.optional() });
