import { z } from "zod";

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

/** Sort comparator: most severe first. */
export function compareBySeverity(
  first: { severity: Severity },
  second: { severity: Severity },
): number {
  const { options } = severitySchema;
  return options.indexOf(second.severity) - options.indexOf(first.severity);
}
