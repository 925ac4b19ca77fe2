import { useAppSelector } from "../../../store/hooks";
import { isUnsynced } from "../../../store/outboxEntries";

const SYNC_BADGES = {
  pending: { label: "On this phone", tone: "warning" },
  rejected: { label: "Could not sync", tone: "danger" },
} as const;

type SyncBadge = (typeof SYNC_BADGES)[keyof typeof SYNC_BADGES];

/** Undefined when the patient or note `id` has no unsynced change. */
export function useSyncBadge(id: string | null): SyncBadge | undefined {
  return useAppSelector(({ outbox }) => {
    const entry = id === null ? undefined : outbox.entries[id];
    if (!entry || !isUnsynced(entry)) return undefined;
    return entry.rejection ? SYNC_BADGES.rejected : SYNC_BADGES.pending;
  });
}
