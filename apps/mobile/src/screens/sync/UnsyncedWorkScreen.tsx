import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnreadableRecordCard } from "../../features/sync/components/UnreadableRecordCard";
import { UnsyncedItemCard } from "../../features/sync/components/UnsyncedItemCard";
import { useWaitingWork } from "../../features/sync/hooks/useWaitingWork";

export function UnsyncedWorkScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const { items, unreadableRecords } = useWaitingWork();
  return (
    <Screen
      header={<ScreenHeader title={t("waitingWork.title")} subtitle={t("waitingWork.subtitle")} />}
    >
      {items.length === 0 && unreadableRecords.length === 0 && (
        <StateCard
          icon="cloud-done-outline"
          tone="success"
          title={t("waitingWork.emptyTitle")}
          message={t("waitingWork.emptyMessage")}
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
