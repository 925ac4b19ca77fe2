import { z } from "zod";
import { lineSchema, mapNullToEmpty, proseSchema } from "../common";
import { rejectedDaysTextSchema } from "./dayCounts";

const draftLineSchema = mapNullToEmpty(lineSchema).default("");

/** A draft item may be incomplete; `validateDocumentBody` applies the rules for issue. */
export const prescriptionItemSchema = z.object({
  drugName: draftLineSchema,
  strength: draftLineSchema,
  form: draftLineSchema,
  dose: draftLineSchema,
  frequency: draftLineSchema,
  durationDays: z.int32({ error: "Enter a whole number of days." }).nullable().default(null),
  rejectedDaysText: rejectedDaysTextSchema,
  quantity: draftLineSchema,
  route: draftLineSchema,
  instructions: mapNullToEmpty(proseSchema).default(""),
  continuousUse: z.boolean().default(false),
  /** Relation to a current medicine with the same ingredient and route but another strength or form. */
  relationToCurrent: z.enum(["replaces", "adds"]).nullable().default(null),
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
