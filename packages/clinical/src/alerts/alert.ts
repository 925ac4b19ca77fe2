import { z } from "zod";
import { createLocalized, languageSchema, type Language, type Localized } from "../common";

export const severitySchema = z.enum(["minor", "moderate", "major"]);
export type Severity = z.infer<typeof severitySchema>;

export const alertSchema = z.object({
  /** Deterministic for the same cause, and at most 200 characters. */
  id: z.string(),
  kind: z.enum(["allergy", "interaction", "duplicate", "reaction", "stop"]),
  severity: severitySchema,
  message: z.string(),
  /** Indexes of the checked drugs or prescription items that the alert concerns. */
  itemIndexes: z.array(z.int()),
});
export type ClinicalAlert = z.infer<typeof alertSchema>;

export const alertReportSchema = z.object({
  alerts: z.array(alertSchema),
  /** Drug names and allergy tags, as typed, that were not recognised. */
  unchecked: z.array(z.string()),
});
export type AlertReport = z.infer<typeof alertReportSchema>;

/** What a check returns. It runs once for both languages, so only `message` can differ by language. */
export type LocalizedAlert = Omit<ClinicalAlert, "message"> & { message: Localized };
export type LocalizedAlertReport = Omit<AlertReport, "alerts"> & { alerts: LocalizedAlert[] };

/** The alerts that a document was signed with. The first release stored only their English. */
export const storedAlertReportSchema: z.ZodType<LocalizedAlertReport> = alertReportSchema.extend({
  alerts: z.array(
    alertSchema.extend({
      message: z.union([
        z.record(languageSchema, z.string()),
        z.string().transform((text) => createLocalized(() => text)),
      ]),
    }),
  ),
});

export function localizeAlert(alert: LocalizedAlert, language: Language): ClinicalAlert {
  return { ...alert, message: alert.message[language] };
}

export function localizeAlertReport(report: LocalizedAlertReport, language: Language): AlertReport {
  return { ...report, alerts: report.alerts.map((alert) => localizeAlert(alert, language)) };
}

/** Sort comparator: most severe first. */
export function compareBySeverity(
  first: { severity: Severity },
  second: { severity: Severity },
): number {
  const { options } = severitySchema;
  return options.indexOf(second.severity) - options.indexOf(first.severity);
}
