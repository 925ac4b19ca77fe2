import { randomUUID } from "expo-crypto";
import { z } from "zod";
import type { AppThunk } from "../../../store/createStore";
import { createEntry, type OutboxContents } from "../../../store/outboxEntries";
import { writeEntry } from "../writeEntry";
import { patientReferenceSchema, type KindDefinition } from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({ title: z.string(), message: z.string() });

declare module "../../../store/outboxEntries" {
  interface OutboxContents {
    conflictNotice: z.output<typeof contentSchema>;
  }
}

/** Tells how a conflict was resolved. It is never uploaded, and stays until it is dismissed. */
export const conflictNoticeKind: KindDefinition<"conflictNotice"> = {
  contentSchema,
  describeEntry: ({ content }) => ({ title: content.title, text: content.message }),
};

export function addConflictNotice(content: OutboxContents["conflictNotice"]): AppThunk<void> {
  return writeEntry({ ...createEntry("conflictNotice", randomUUID(), content), isHeld: true });
}
