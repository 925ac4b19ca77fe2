import type { ReactElement } from "react";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnreadableRecordCard } from "../../features/sync/components/UnreadableRecordCard";
import { UnsyncedItemCard } from "../../features/sync/components/UnsyncedItemCard";
import { useWaitingWork } from "../../features/sync/hooks/useWaitingWork";

export function UnsyncedWorkScreen(): ReactElement {
  const { items, unreadableRecords } = useWaitingWork();
  return (
    <Screen
      header={<ScreenHeader title="Waiting to sync" subtitle="Work kept only on this phone" />}
    >
      {items.length === 0 && unreadableRecords.length === 0 && (
        <StateCard
          icon="cloud-done-outline"
          tone="success"
          title="Everything is synced"
          message="Drafts, patients and notes that you save without a connection wait here."
        />
      )}
      {items.map((item) => (
        <UnsyncedItemCard key={item.id} item={item} />
      ))}
      {unreadableRecords.map((record) => (
        <UnreadableRecordCard key={record.name} record={record} />
      ))}
    </Screen>
  );
}
