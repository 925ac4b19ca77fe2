import { useTranslation } from "react-i18next";
import type { RootState } from "../../../store/createStore";
import { useAppSelector } from "../../../store/hooks";
import { isUnsynced } from "../../../store/outboxItems";

const BADGE_TONES = { pending: "warning", rejected: "danger" } as const;

type SyncStatus = keyof typeof BADGE_TONES;
type SyncBadge = { label: string; tone: (typeof BADGE_TONES)[SyncStatus] };

function selectSyncStatus({ outbox }: RootState, id: string | null): SyncStatus | undefined {
  const item = id === null ? undefined : outbox.items[id];
  if (!item || !isUnsynced(item)) return undefined;
  return item.rejection ? "rejected" : "pending";
}

/** Undefined when the patient or note `id` has no unsynced change. */
export function useSyncBadge(id: string | null): SyncBadge | undefined {
  const { t } = useTranslation("sync");
  const status = useAppSelector((state) => selectSyncStatus(state, id));
  return status && { label: t(`badge.${status}`), tone: BADGE_TONES[status] };
}
