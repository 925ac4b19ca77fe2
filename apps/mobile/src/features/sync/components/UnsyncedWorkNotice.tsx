import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useAppSelector, useIsOffline } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useWaitingWork } from "../hooks/useWaitingWork";

type Props = {
  /** Also shows when nothing waits but unfinished notes. */
  remindsOfUnfinished?: boolean;
};

export function UnsyncedWorkNotice({ remindsOfUnfinished }: Props): ReactElement | null {
  const { t } = useTranslation("sync");
  const navigation = useNavigation<MainNavigation>();
  const isOffline = useIsOffline();
  const { items, unreadableRecords } = useWaitingWork();
  const hasFailure = useAppSelector(({ outbox }) => items.some(({ id }) => outbox.failures[id]));
  const needsAttention = unreadableRecords.length > 0 || items.some((item) => item.rejection);
  const itemCount = items.length + unreadableRecords.length;

  function getTitle(): string | null {
    if (needsAttention) return t("reminder.needsAttention");
    if (hasFailure || (isOffline && items.some(({ isHeld }) => !isHeld)))
      return t("waitingWork.title");
    return remindsOfUnfinished && items.some(({ isHeld }) => isHeld)
      ? t("reminder.unfinished")
      : null;
  }

  const title = getTitle();
  if (!title) return null;
  return (
    <ListRow
      title={title}
      subtitle={t("reminder.changeCount", { count: itemCount })}
      leading={
        <IconTile icon="cloud-upload-outline" tone={needsAttention ? "danger" : "warning"} />
      }
      onPress={() => navigation.navigate("UnsyncedWork")}
    />
  );
}
