import { z } from "zod";
import { createLocalized, languageSchema } from "../common";

/** One line of "What this changes": an effect of signing or cancelling on the medicine list. */
export const medicineChangeSchema = z.object({
  type: z.enum([
    "new",
    "renewed",
    /** Replaces another regimen of the same medicine. */
    "changed",
    /** Stands beside another course of the same medicine. */
    "added",
    "corrected",
    /** A course that is already on the list gets another last day. */
    "ends",
    /** A course that is already on the list now awaits review. */
    "review",
    "removed",
    /** A course that had been renewed or replaced runs again. */
    "resumed",
  ]),
  /** `type` for display, such as "Dose changed". */
  label: z.string(),
  medicineName: z.string(),
  detail: z.string(),
  /** What differs from the earlier regimen, such as "50 mg → 100 mg". Otherwise empty. */
  regimenChange: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
});
export type MedicineChange = z.infer<typeof medicineChangeSchema>;

/**
 * The changes that a document was signed with, in each language. An earlier format holds them only
 * in English. They are null for a draft, and for a document of the first release.
 */
export const storedMedicineChangesSchema = z.union([
  z.record(languageSchema, z.array(medicineChangeSchema)),
  z
    .array(medicineChangeSchema)
    .nullable()
    .transform((changes) => createLocalized(() => changes ?? [])),
]);

export const cancellationPreviewSchema = z.object({
  medicineChanges: z.array(medicineChangeSchema),
  /** The uncancelled general documents that were signed together with the prescription. */
  letters: z.array(z.object({ id: z.uuid(), label: z.string() })),
});
export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;
