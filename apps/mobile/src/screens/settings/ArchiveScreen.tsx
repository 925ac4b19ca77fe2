import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ArchiveActions } from "../../features/recordExport/components/ArchiveActions";
import { ArchiveContentsCard } from "../../features/recordExport/components/ArchiveContentsCard";
import { useWaitingWork } from "../../features/sync/hooks/useWaitingWork";
import type { MainScreenProps } from "../../types/navigation";

export function ArchiveScreen({ navigation }: MainScreenProps<"Archive">): ReactElement {
  const { t } = useTranslation("recordExport");
  const { items, unreadableRecords } = useWaitingWork();
  const count = items.length + unreadableRecords.length;

  return (
    <Screen
      header={<ScreenHeader title={t("archive.title")} subtitle={t("archive.subtitle")} />}
      footer={<ArchiveActions />}
    >
      {count > 0 && (
        <AlertCard
          tone="warning"
          title={t("archive.unsyncedTitle", { count })}
          message={t("archive.unsyncedMessage")}
        >
          <Button
            compact
            variant="outlined"
            label={t("archive.reviewUnsynced")}
            onPress={() => navigation.navigate("UnsyncedWork")}
          />
        </AlertCard>
      )}
      <ArchiveContentsCard />
      <AlertCard
        tone="primary"
        title={t("archive.confidentialTitle")}
        message={t("archive.confidentialMessage")}
      />
    </Screen>
  );
}
