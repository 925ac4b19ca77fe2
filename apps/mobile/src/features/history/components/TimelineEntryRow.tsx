import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import {
  buildExcerpt,
  describeHistoryEntry,
  isDocumentEntry,
  isVoidEntry,
  type HistoryEntry,
} from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { IconTile } from "../../../components/primitives/IconTile";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { colors, radii, sizes, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { cacheNote } from "../api";
import { buildRemarkExcerpt, getEntryBadge, getEntryIcon } from "../entryAppearance";
import { useEntryDateLabel } from "../hooks/useEntryDateLabel";
import { ExcerptText, joinExcerpt } from "./ExcerptText";
import { RepeatButton } from "./RepeatButton";

type Props = {
  patientId: string;
  entry: HistoryEntry;
  searchText: string | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (entry: HistoryEntry) => void;
};

export function TimelineEntryRow({
  patientId,
  entry,
  searchText,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const badge =
    useSyncBadge(entry.type === "note" ? entry.id : null) ?? getEntryBadge(entry, language);
  const isSelecting = isSelected !== undefined;
  const isVoid = isVoidEntry(entry);
  const hasScreen = isDocumentEntry(entry) || entry.type === "note";
  const isRepeatable = isDocumentEntry(entry) && entry.status !== "draft";
  const date = useEntryDateLabel(entry);
  const { label, summary: wholeSummary } = describeHistoryEntry(entry, language);
  // An entry with no screen of its own shows its whole text.
  const summaryParts = hasScreen
    ? buildExcerpt(wholeSummary, searchText)
    : [{ text: wholeSummary, isHit: false }];
  const remarkParts = buildRemarkExcerpt(entry, language, searchText);
  const summary = joinExcerpt(summaryParts);
  const remark = joinExcerpt(remarkParts);
  const isWithdrawn = isVoid && remark !== "";

  function openEntry(): void {
    if (entry.type === "note") {
      dispatch(cacheNote(patientId, entry));
      navigation.navigate("NoteDetail", { patientId, noteId: entry.id });
    } else if (isRepeatable) navigation.navigate("DocumentDetail", { documentId: entry.id });
    else navigation.navigate("DocumentWizard", { draftId: entry.id });
  }

  const content = (
    <>
      <Row>
        {isSelecting && <IconTile icon={isSelected ? "checkbox" : "square-outline"} size={40} />}
        {!isSelecting && !isNarrow && <IconTile {...getEntryIcon(entry)} size={40} />}
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={hasScreen ? 2 : undefined}>
            {label}
          </AppText>
          <AppText variant="secondary">{date}</AppText>
        </View>
        {badge && <Badge {...badge} />}
      </Row>
      <View style={[styles.details, isRepeatable && styles.besideRepeat]}>
        {summary ? (
          <ExcerptText
            parts={summaryParts}
            color="text"
            numberOfLines={hasScreen ? 4 : undefined}
            style={isWithdrawn && styles.struck}
          />
        ) : null}
        {remark ? (
          <ExcerptText
            parts={remarkParts}
            color={isWithdrawn ? "danger" : "primary"}
            numberOfLines={2}
          />
        ) : null}
      </View>
    </>
  );

  return (
    <View role="article" style={[styles.card, isSelected && styles.selected]}>
      {hasScreen || isSelecting ? (
        <Touchable
          role={isSelecting ? "checkbox" : "button"}
          label={joinParts([label, date, badge?.label, summary, remark], ", ")}
          aria-checked={isSelected}
          disabled={isSelecting && isVoid}
          onPress={isSelecting ? () => onToggle(entry) : openEntry}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {isRepeatable && !isSelecting && (
        <View style={styles.repeat}>
          <RepeatButton entry={entry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.primary },
  content: { gap: spacing.xs, padding: 12 },
  titles: { flex: 1 },
  details: { gap: spacing.xxs, justifyContent: "center" },
  besideRepeat: {
    minHeight: sizes.touchTarget - spacing.sm,
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  repeat: { position: "absolute", right: 8, bottom: 8 },
  struck: { textDecorationLine: "line-through" },
});
