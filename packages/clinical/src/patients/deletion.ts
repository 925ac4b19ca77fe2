import { z } from "zod";

/** What deleting a patient erases, besides their details and allergies. */
export const deletionCountsSchema = z.object({
  draftCount: z.int(),
  noteCount: z.int(),
  conditionCount: z.int(),
  /** Entries, each of which may hold several values. */
  measurementCount: z.int(),
  medicineCount: z.int(),
  fileCount: z.int(),
  toothMarkCount: z.int(),
});
export type DeletionCounts = z.infer<typeof deletionCountsSchema>;

export const deletedPatientsSchema = z.object({ ids: z.array(z.uuid()) });
export type DeletedPatients = z.infer<typeof deletedPatientsSchema>;

export function erasesMoreThanDrafts(counts: DeletionCounts): boolean {
  return Object.values({ ...counts, draftCount: 0 }).some((count) => count > 0);
}
