import { useNavigation } from "@react-navigation/native";
import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import type { OutboxEntry } from "../../../store/outboxEntries";
import type { MainNavigation } from "../../../types/navigation";
import { getKindDefinition } from "../../sync/kinds";

/** `title` defaults to the entry's title in "Waiting to sync". */
type Props = { entry: OutboxEntry; title?: string };

export function UnfinishedEntryRow({ entry, title }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { describeEntry, openEditor } = getKindDefinition(entry.kind);
  const description = describeEntry(entry);
  return (
    <ListRow
      title={title ?? description.title}
      subtitle={description.text.slice(0, MAX_FIELD_LENGTH)}
      leading={<IconTile icon="create-outline" tone="warning" />}
      onPress={() => openEditor?.(entry, navigation)}
    />
  );
}
