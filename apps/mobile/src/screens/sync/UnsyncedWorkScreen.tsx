import type { ReactElement } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { StateCard } from "../../components/StateCard";
import { UnreadableRecordCard } from "../../features/sync/components/UnreadableRecordCard";
import { UnsyncedEntryCard } from "../../features/sync/components/UnsyncedEntryCard";
import { useWaitingWork } from "../../features/sync/hooks/useWaitingWork";

export function UnsyncedWorkScreen(): ReactElement {
  const { entries, unreadableRecords } = useWaitingWork();
  return (
    <Screen
      header={<ScreenHeader title="Waiting to sync" subtitle="Work kept only on this phone" />}
    >
      {entries.length === 0 && unreadableRecords.length === 0 && (
        <StateCard
          icon="cloud-done-outline"
          tone="success"
          title="Everything is synced"
          message="Drafts, patients and notes that you save without a connection wait here."
        />
      )}
      {entries.map((entry) => (
        <UnsyncedEntryCard key={entry.id} entry={entry} />
      ))}
      {unreadableRecords.map((record) => (
        <UnreadableRecordCard key={record.name} record={record} />
      ))}
    </Screen>
  );
}
