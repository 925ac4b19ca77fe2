import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts, MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import { describeHistoryEntry, type HistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { ListRow } from "../../../components/lists/ListRow";
import { IconTile } from "../../../components/primitives/IconTile";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { getEntryIcon } from "../../history/entryAppearance";
import { getEntryView } from "../../history/entryViews";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";

type Props = { patientId: string; entry: HistoryEntry };

export function AnswerRow({ patientId, entry }: Props): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const syncBadge = useSyncBadge(entry.id);
  const { label, summary } = describeHistoryEntry(entry, language);
  return (
    <ListRow
      flat
      title={label}
      subtitle={summary.slice(0, MAX_FIELD_LENGTH)}
      detail={joinParts([formatShortDate(entry.date, language), syncBadge?.label])}
      leading={<IconTile {...getEntryIcon(entry)} />}
      onPress={() => getEntryView(entry).open?.(entry, { patientId, navigation, dispatch })}
    />
  );
}
