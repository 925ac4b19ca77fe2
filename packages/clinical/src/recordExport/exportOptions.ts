import { z } from "zod";
import { calendarDateSchema, languageSchema, type CalendarDate } from "../common";

const exportSectionSchema = z.enum(["allergies", "medicines", "documents", "notes"], {
  error: "Choose among allergies, medicines, documents and notes.",
});
export type ExportSection = z.infer<typeof exportSectionSchema>;

export const EXPORT_SECTIONS = exportSectionSchema.options;

const documentDetailSchema = z.enum(["full", "summary"], { error: "Choose full or summary." });
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export function findPeriodError(from?: CalendarDate, to?: CalendarDate): string | undefined {
  return from && to && to < from ? "The end cannot be before the start." : undefined;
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
    /** Defaults to the professional's document language. */
    language: languageSchema.optional(),
  })
  .superRefine(({ from, to }, context) => {
    const message = findPeriodError(from, to);
    if (message) context.addIssue({ code: "custom", path: ["to"], message });
  });
export type ExportOptions = z.output<typeof exportQuerySchema>;
