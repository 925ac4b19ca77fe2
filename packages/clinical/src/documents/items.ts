import { z } from "zod";
import {
  calendarDateSchema,
  idSchema,
  lineSchema,
  mapBlankToNull,
  mapNullToEmpty,
  proseSchema,
} from "../common";
import { dayCountSchema, rejectedDaysTextSchema } from "./dayCounts";

const draftLineSchema = mapNullToEmpty(lineSchema).default("");
const draftDayCountSchema = dayCountSchema.nullable().default(null);

/** A draft item may be incomplete; `validateDocumentBody` applies the rules for issue. */
export const prescriptionItemSchema = z.object({
  drugName: draftLineSchema,
  strength: draftLineSchema,
  form: draftLineSchema,
  dose: draftLineSchema,
  frequency: draftLineSchema,
  durationDays: draftDayCountSchema,
  rejectedDaysText: rejectedDaysTextSchema,
  quantity: draftLineSchema,
  route: draftLineSchema,
  instructions: mapNullToEmpty(proseSchema).default(""),
  continuousUse: z.boolean().default(false),
  asNeeded: z.boolean().default(false),
  /** A taper's step, which starts the day after the item before it ends. */
  followsPrevious: z.boolean().default(false),
  /** Taken on the same days as an earlier item with the same ingredients. */
  takenTogether: z.boolean().default(false),
  /** Null starts on the day of issue. */
  startDate: mapBlankToNull(calendarDateSchema).default(null),
  /** What a template or protocol holds in place of `startDate`. */
  startDelayDays: draftDayCountSchema,
  /** Relation to the running courses of the same ingredients. "replaces-all" includes upcoming ones. */
  relationToCurrent: z.enum(["replaces", "replaces-all", "adds"]).nullable().default(null),
  /** Limits "replaces" to this one of several running doses. */
  replacedCourseId: idSchema.nullable().default(null),
});
export type PrescriptionItem = z.output<typeof prescriptionItemSchema>;

export const examItemSchema = z.object({
  examName: draftLineSchema,
  indication: draftLineSchema,
});
export type ExamItem = z.output<typeof examItemSchema>;

/** Assigned by the server on each save of the item list, and stable after issue. */
const itemIdentityShape = { id: z.uuid(), documentId: z.uuid(), position: z.int() };

export const storedPrescriptionItemSchema = prescriptionItemSchema.extend(itemIdentityShape);

export const storedExamItemSchema = examItemSchema.extend(itemIdentityShape);
