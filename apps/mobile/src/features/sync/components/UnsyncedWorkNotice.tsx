import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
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
  const navigation = useNavigation<MainNavigation>();
  const isOffline = useIsOffline();
  const { items, unreadableRecords } = useWaitingWork();
  const hasFailure = useAppSelector(({ outbox }) => items.some(({ id }) => outbox.failures[id]));
  const needsAttention = unreadableRecords.length > 0 || items.some((item) => item.rejection);
  const itemCount = items.length + unreadableRecords.length;

  function getTitle(): string | null {
    if (needsAttention) return "Some work could not sync";
    if (hasFailure || (isOffline && items.some(({ isHeld }) => !isHeld))) return "Waiting to sync";
    return remindsOfUnfinished && items.some(({ isHeld }) => isHeld) ? "Unfinished work" : null;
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
