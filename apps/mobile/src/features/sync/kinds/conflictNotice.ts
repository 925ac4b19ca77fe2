import { randomUUID } from "expo-crypto";
import { z } from "zod";
import type { AppThunk } from "../../../store/createStore";
import { createItem, type OutboxContents } from "../../../store/outboxItems";
import { writeItem } from "../writeItem";
import { patientReferenceSchema, type OutboxKindDefinition } from "./kindDefinition";

const contentSchema = patientReferenceSchema.extend({ title: z.string(), message: z.string() });

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    conflictNotice: z.output<typeof contentSchema>;
  }
}

/** Tells how a conflict was resolved. It is never uploaded, and stays until it is dismissed. */
export const conflictNoticeKind: OutboxKindDefinition<"conflictNotice"> = {
  contentSchema,
  describeItem: ({ content }) => ({ title: content.title, text: content.message }),
};

export function addConflictNotice(content: OutboxContents["conflictNotice"]): AppThunk<void> {
  return writeItem({ ...createItem("conflictNotice", randomUUID(), content), isHeld: true });
}
