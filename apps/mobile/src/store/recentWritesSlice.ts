import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { documentListItemSchema } from "@rubrica/clinical/documents";
import {
  attachmentEntrySchema,
  conditionEntrySchema,
  measurementEntrySchema,
  noteEntrySchema,
  planEntrySchema,
  toothEntrySchema,
} from "@rubrica/clinical/history";
import { z } from "zod";
import { clearSession } from "./sessionSlice";

const MAX_WRITE_COUNT = 200;
const MAX_TOTAL_SUMMARY_LENGTH = 200_000;

export const documentRowSchema = documentListItemSchema.extend({
  cancelReason: z.string().nullable(),
});

const recordRowSchema = z.union([
  documentRowSchema,
  noteEntrySchema.extend({ patientId: z.uuid() }),
  measurementEntrySchema.extend({ patientId: z.uuid() }),
  conditionEntrySchema.extend({ patientId: z.uuid() }),
  attachmentEntrySchema.extend({ patientId: z.uuid() }),
  toothEntrySchema.extend({ patientId: z.uuid() }),
  planEntrySchema.extend({ patientId: z.uuid() }),
]);

/** A record as the timeline shows it. A document's row serves the document lists too. */
export type RecordRow = z.output<typeof recordRowSchema>;

export const recentWritesSchema = z.array(
  z.object({
    id: z.uuid(),
    patientId: z.uuid(),
    /** Null for a deleted record. */
    row: recordRowSchema.nullable(),
    /** Epoch milliseconds. A list loaded later already reflects the write. */
    confirmedAt: z.number(),
  }),
);

/** What this phone has stored on the server, oldest first, for lists that were cached before. */
export type RecentWrites = z.output<typeof recentWritesSchema>;
type RecentWrite = RecentWrites[number];

function dropOldestWrites(writes: RecentWrites): RecentWrites {
  const keptWrites = writes.slice(-MAX_WRITE_COUNT);
  let totalLength = keptWrites.reduce((sum, { row }) => sum + (row?.summary.length ?? 0), 0);
  while (totalLength > MAX_TOTAL_SUMMARY_LENGTH)
    totalLength -= keptWrites.shift()?.row?.summary.length ?? 0;
  return keptWrites;
}

export const recentWritesSlice = createSlice({
  name: "recentWrites",
  initialState: [] as RecentWrites,
  reducers: {
    restoreRecentWrites: (_writes, { payload }: PayloadAction<RecentWrites>) => payload,
    recordWrite: {
      prepare: (write: Omit<RecentWrite, "confirmedAt">) => ({
        payload: { ...write, confirmedAt: Date.now() },
      }),
      reducer: (writes, { payload }: PayloadAction<RecentWrite>) =>
        dropOldestWrites([...writes.filter(({ id }) => id !== payload.id), payload]),
    },
    removePatientWrites: (writes, { payload: patientIds }: PayloadAction<string[]>) =>
      writes.filter(({ patientId }) => !patientIds.includes(patientId)),
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => []),
});

export const { restoreRecentWrites, recordWrite, removePatientWrites } = recentWritesSlice.actions;
