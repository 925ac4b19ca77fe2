import { useAppSelector } from "../../../store/hooks";
import type { OutboxEntry } from "../../../store/outboxEntries";
import type { StoredRecord } from "../../../store/persistence/accountPersistence";
import { useUnsyncedEntries } from "./useUnsyncedEntries";

type WaitingWork = { entries: OutboxEntry[]; unreadableRecords: StoredRecord[] };

/** What "Waiting to sync" lists. */
export function useWaitingWork(): WaitingWork {
  return {
    entries: useUnsyncedEntries().filter(({ kind }) => kind !== "conflictNotice"),
    unreadableRecords: useAppSelector(({ outbox }) => outbox.unreadableRecords),
  };
}
