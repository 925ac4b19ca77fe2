import { z } from "zod";
import { signingCredentialSchema } from "../accounts";
import { alertReportSchema, alertSchema } from "../alerts";
import { idSchema, lineSchema, timestampSchema } from "../common";
import { medicineChangeSchema } from "../documents";
import { patientSchema } from "../patients";
import { mergeChoicesSchema, mergeFieldNameSchema, mergeSideSchema } from "./fields";

/** A current or upcoming medicine of one record that an allergy or reaction of the other flags. */
const allergyFlagSchema = alertSchema
  .pick({ severity: true, message: true })
  .extend({ medicineName: z.string() });
export type MergeAllergyFlag = z.infer<typeof allergyFlagSchema>;

const recordCountsSchema = z.object({ documentCount: z.int(), entryCount: z.int() });

/** Why the request would be refused as the records stand. */
const refusalSchema = z.object({ code: z.string(), message: z.string() }).nullable();

export const mergePreviewQuerySchema = z.object({ duplicateId: idSchema });

/** `GET /patients/:id/merge?duplicateId=`, where `:id` is the record to keep. */
export const mergePreviewSchema = z.object({
  kept: patientSchema,
  duplicate: patientSchema,
  /** Documents, with drafts, and the other entries of each timeline. */
  counts: z.record(mergeSideSchema, recordCountsSchema),
  differingFields: z.array(mergeFieldNameSchema),
  defaultChoices: mergeChoicesSchema,
  /** Unless it is empty, the merge requires `isSamePersonConfirmed`. */
  identityConflicts: z.array(mergeFieldNameSchema.extract(["birthDate", "taxId"])),
  allergies: z.array(z.string()),
  noKnownAllergies: z.boolean(),
  /** The duplicate's medicines that join the list, and each course of either that is affected. */
  medicineChanges: z.array(medicineChangeSchema),
  allergyFlags: z.array(allergyFlagSchema),
  /** Interactions and overlaps between one record's running medicines and the other's. */
  interactions: alertReportSchema,
  /** The conditions that become private because the other record has them as private. */
  privateConditionNames: z.array(z.string()),
  refusal: refusalSchema,
  fingerprint: z.string(),
});
export type MergePreview = z.output<typeof mergePreviewSchema>;

/** `POST /patients/:id/merge`, which returns the kept patient. A retry returns it too. */
export const mergePatientsSchema = signingCredentialSchema.extend({
  duplicateId: idSchema,
  choices: mergeChoicesSchema.default({}),
  isSamePersonConfirmed: z.boolean().default(false),
  /** The preview's. If it is given and out of date, the reply is a 409 `stale_preview`. */
  fingerprint: lineSchema.optional(),
});
export type MergePatientsRequest = z.output<typeof mergePatientsSchema>;

const patientMergeSchema = z.object({
  id: z.uuid(),
  mergedAt: timestampSchema,
  /** As it stood before the merge. */
  duplicate: patientSchema.pick({ id: true, name: true, socialName: true, birthDate: true }),
});

/** `GET /patients/:id/merges`: the latest first, which is the only one that can be undone. */
export const patientMergeListSchema = z.object({ items: z.array(patientMergeSchema) });
export type PatientMergeList = z.output<typeof patientMergeListSchema>;

/** `GET /patients/merged`: the account's latest 1,000 merges that have not been undone. */
export const mergedPatientsSchema = z.object({
  items: z.array(z.object({ duplicateId: z.uuid(), keptId: z.uuid() })),
});
export type MergedPatients = z.output<typeof mergedPatientsSchema>;

/** A timeline entry that reached the kept record after the merge. */
const laterEntrySchema = z.object({
  id: z.uuid(),
  /** The type of the timeline entry, such as `note` or `prescription`. */
  type: z.string(),
  date: z.iso.date(),
  label: z.string(),
  summary: z.string(),
  /** `duplicate` for an entry that acts on something of the duplicate's, such as a stop. */
  side: mergeSideSchema,
});
export type LaterEntry = z.output<typeof laterEntrySchema>;

/** The reply of `GET /patients/:id/merges/:mergeId/undo`, a preview, and of `POST` to that path. */
export const mergeUndoSchema = z.object({
  /** Both records as they are after the undo. */
  kept: patientSchema,
  duplicate: patientSchema,
  /** The latest 200, newest first. */
  laterEntries: z.array(laterEntrySchema),
  laterEntryCount: z.int(),
  /** The fields that were edited after the merge, and keep their later value. */
  editedFields: z.array(mergeFieldNameSchema),
  /** The courses that the undo ends or resumes, in each record. */
  medicineChanges: z.record(mergeSideSchema, z.array(medicineChangeSchema)),
  /** Always null in the reply of `POST`. */
  refusal: refusalSchema,
});
export type MergeUndo = z.output<typeof mergeUndoSchema>;

export const mergeParamsSchema = z.object({ id: idSchema, mergeId: idSchema });

/** The body of `POST /patients/:id/merges/:mergeId/undo`. A retry changes nothing. */
export const undoMergeSchema = signingCredentialSchema;
