import type { Language } from "@rubrica/clinical/common";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import type { AppThunk } from "../../../store/createStore";
import { createItem, type OutboxContents, type PatientReference } from "../../../store/outboxItems";
import { writeItem } from "../../../store/writeItem";
import { conflictSchema, describeConflict, type Conflict } from "../conflicts";
import {
  patientReferenceSchema,
  type ItemDescription,
  type OutboxKindDefinition,
} from "./kindDefinition";

const contentSchema = z.union([
  patientReferenceSchema.extend({ conflict: conflictSchema }),
  // The English-only app stored the wording alone, which may hold the only copy of a typed value.
  patientReferenceSchema.extend({ title: z.string(), message: z.string() }),
]);

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    conflictNotice: z.output<typeof contentSchema>;
  }
}

export function describeNotice(
  content: OutboxContents["conflictNotice"],
  language: Language,
): ItemDescription {
  if ("conflict" in content) return describeConflict(content.conflict, language);
  return { title: content.title, text: content.message };
}

/** Tells how a conflict was resolved. It is never uploaded, and stays until it is dismissed. */
export const conflictNoticeKind: OutboxKindDefinition<"conflictNotice"> = {
  contentSchema,
  describeItem: ({ content }, language) => describeNotice(content, language),
};

export function addConflictNotice(patient: PatientReference, conflict: Conflict): AppThunk<void> {
  const item = createItem("conflictNotice", randomUUID(), { ...patient, conflict });
  return writeItem({ ...item, isHeld: true });
}
