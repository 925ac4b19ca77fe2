import { useAppSelector } from "../../../store/hooks";
import { isUnsynced } from "../../../store/outboxItems";

const SYNC_BADGES = {
  pending: { label: "On this phone", tone: "warning" },
  rejected: { label: "Could not sync", tone: "danger" },
} as const;

type SyncBadge = (typeof SYNC_BADGES)[keyof typeof SYNC_BADGES];

/** Undefined when the patient or note `id` has no unsynced change. */
export function useSyncBadge(id: string | null): SyncBadge | undefined {
  return useAppSelector(({ outbox }) => {
    const item = id === null ? undefined : outbox.items[id];
    if (!item || !isUnsynced(item)) return undefined;
    return item.rejection ? SYNC_BADGES.rejected : SYNC_BADGES.pending;
  });
}
