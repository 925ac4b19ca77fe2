import { useAppSelector } from "../../../store/hooks";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import type { OutboxItem } from "../../../store/outboxItems";
import type { StoredRecord } from "../../../store/persistence/accountPersistence";

type WaitingWork = { items: OutboxItem[]; unreadableRecords: StoredRecord[] };

/** What "Waiting to sync" lists. */
export function useWaitingWork(): WaitingWork {
  return {
    items: useUnsyncedItems().filter(({ kind }) => kind !== "conflictNotice"),
    unreadableRecords: useAppSelector(({ outbox }) => outbox.unreadableRecords),
  };
}
