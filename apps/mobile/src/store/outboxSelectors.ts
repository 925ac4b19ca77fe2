import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "./createStore";
import { resolveItemPatient, selectKeptPatientIds } from "./mergedPatients";
import { isUnsynced, sortByWritingTime, type OutboxItem } from "./outboxItems";

/** Leaves out an open record, so that typing does not re-render the lists behind it. */
export const selectClosedItems = createSelector(
  [(state: RootState) => state.outbox.items, selectKeptPatientIds],
  (items, keptPatientIds): OutboxItem[] =>
    sortByWritingTime(
      Object.values(items).filter((item) => isUnsynced(item) && item.editorKeys.length === 0),
    ).map((item) => resolveItemPatient(item, keptPatientIds)),
);
