import { useNavigation } from "@react-navigation/native";
import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useLanguage } from "../../../i18n/language";
import type { OutboxItem } from "../../../store/outboxItems";
import type { MainNavigation } from "../../../types/navigation";
import { getOutboxKindDefinition } from "../../sync/kinds";

/** `title` defaults to the item's title in "Waiting to sync". */
type Props = { item: OutboxItem; title?: string };

export function UnfinishedItemRow({ item, title }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { describeItem, openEditor } = getOutboxKindDefinition(item.kind);
  const description = describeItem(item, useLanguage());
  return (
    <ListRow
      title={title ?? description.title}
      subtitle={description.text.slice(0, MAX_FIELD_LENGTH)}
      leading={<IconTile icon="create-outline" tone="warning" />}
      onPress={() => openEditor?.(item, navigation)}
    />
  );
}
