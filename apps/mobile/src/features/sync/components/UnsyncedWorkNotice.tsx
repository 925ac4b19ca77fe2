import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useIsOffline } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useUnsyncedEntries } from "../hooks/useUnsyncedEntries";

export function UnsyncedWorkNotice(): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const isOffline = useIsOffline();
  const entries = useUnsyncedEntries();
  const hasRejection = entries.some((entry) => entry.rejection);
  if (!hasRejection && (!isOffline || entries.length === 0)) return null;

  return (
    <ListRow
      title={hasRejection ? "Some work could not sync" : "Waiting to sync"}
      subtitle={
        entries.length === 1 ? "1 change on this phone" : `${entries.length} changes on this phone`
      }
      leading={<IconTile icon="cloud-upload-outline" tone={hasRejection ? "danger" : "warning"} />}
      onPress={() => navigation.navigate("UnsyncedWork")}
    />
  );
}
