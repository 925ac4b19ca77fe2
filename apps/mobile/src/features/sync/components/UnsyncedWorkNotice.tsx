import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAppSelector, useIsOffline } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useWaitingWork } from "../hooks/useWaitingWork";

type Props = {
  /** Also shows when nothing waits but unfinished notes. */
  remindsOfUnfinished?: boolean;
};

export function UnsyncedWorkNotice({ remindsOfUnfinished }: Props): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const isOffline = useIsOffline();
  const { entries, unreadableRecords } = useWaitingWork();
  const hasFailure = useAppSelector(({ outbox }) => entries.some(({ id }) => outbox.failures[id]));
  const needsAttention = unreadableRecords.length > 0 || entries.some((entry) => entry.rejection);
  const itemCount = entries.length + unreadableRecords.length;

  function getTitle(): string | null {
    if (needsAttention) return "Some work could not sync";
    if (hasFailure || (isOffline && entries.some(({ isHeld }) => !isHeld)))
      return "Waiting to sync";
    return remindsOfUnfinished && entries.some(({ isHeld }) => isHeld) ? "Unfinished work" : null;
  }

  const title = getTitle();
  if (!title) return null;
  return (
    <ListRow
      title={title}
      subtitle={itemCount === 1 ? "1 change on this phone" : `${itemCount} changes on this phone`}
      leading={
        <IconTile icon="cloud-upload-outline" tone={needsAttention ? "danger" : "warning"} />
      }
      onPress={() => navigation.navigate("UnsyncedWork")}
    />
  );
}
