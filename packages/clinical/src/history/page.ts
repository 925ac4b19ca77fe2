import { z } from "zod";
import { calendarDateSchema, lineSchema, pageQuerySchema, toothSchema } from "../common";
import { conditionSchema } from "../conditions";
import { treatmentPlanSchema } from "../dentistry";
import { documentStatusSchema, documentTypeSchema } from "../documents";
import { latestValueSchema } from "../measurements";
import { patientSchema } from "../patients";
import { EVENT_TYPES } from "./catalog";
import { historyEntrySchema } from "./entry";
import { documentEntrySchema } from "./types/document";
import { noteEntrySchema } from "./types/note";

const historyFiltersSchema = z
  .object({
    q: lineSchema,
    type: z.enum([...documentTypeSchema.options, ...EVENT_TYPES]),
    /** Only documents have a status, so this filter excludes every other entry. */
    status: documentStatusSchema,
    from: calendarDateSchema,
    to: calendarDateSchema,
    /** See `listEntryTeeth`. */
    tooth: toothSchema,
  })
  .partial();
export type HistoryFilters = z.output<typeof historyFiltersSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  ...historyFiltersSchema.shape,
  includeOverview: z.stringbool().optional(),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const patientOverviewSchema = z.object({
  patient: patientSchema,
  /** In order of entry, with the resolved and the private ones. */
  conditions: z.array(conditionSchema).default([]),
  /** One for each series, BMI and eGFR included. */
  latestValues: z.array(latestValueSchema).default([]),
  /** Date of the newest entry that is not a draft. */
  lastEntryDate: z.iso.date().nullable(),
  /** See `findLastVisit`. Absent when there is none. */
  lastVisit: noteEntrySchema.optional(),
  /** See `countRecentLeaveDays`. */
  leaveDayCount: z.int(),
  /** True blocks deletion of the patient. */
  hasIssuedDocuments: z.boolean(),
  /** Newest first. */
  drafts: z.array(documentEntrySchema),
  /** The latest valid dental plans, finished or not, newest first. */
  treatmentPlans: z.array(treatmentPlanSchema).default([]),
});
export type PatientOverview = z.output<typeof patientOverviewSchema>;

export const historyPageSchema = z.object({
  items: z.array(historyEntrySchema),
  nextCursor: z.string().nullable(),
  overview: patientOverviewSchema.optional(),
});
export type HistoryPage = z.output<typeof historyPageSchema>;
