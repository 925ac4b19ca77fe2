import { useNavigation } from "@react-navigation/native";
import { formatRequestLabel } from "@rubrica/clinical/answers";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { isIssuableAfterDeath } from "@rubrica/clinical/documents";
import {
  buildExcerpt,
  canQuoteEntry,
  describeHistoryEntry,
  getEntryAnswerLink,
  isDocumentEntry,
  isVoidEntry,
  type HistoryEntry,
} from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { IconTile } from "../../../components/primitives/IconTile";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useSyncBadge } from "../../sync/hooks/useSyncBadge";
import { buildRemarkExcerpt, getEntryBadge, getEntryIcon } from "../entryAppearance";
import { getEntryView } from "../entryViews";
import { useEntryTimeLabel } from "../hooks/useEntryTimeLabel";
import { ExcerptText, joinExcerpt } from "./ExcerptText";
import { RepeatButton } from "./RepeatButton";

const ICON_TILE_SIZE = 36;

type Props = {
  patientId: string;
  isPatientDeceased: boolean;
  entry: HistoryEntry;
  /** Both default to true, which draws a whole card. */
  isFirstOfDay?: boolean;
  isLastOfDay?: boolean;
  searchText?: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggle?: (entry: HistoryEntry) => void;
};

/** One entry's part of its day's card. */
export function TimelineEntryRow({
  patientId,
  isPatientDeceased,
  entry,
  isFirstOfDay = true,
  isLastOfDay = true,
  searchText,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation("answers");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();
  const view = getEntryView(entry);
  const badge =
    useSyncBadge(isDocumentEntry(entry) ? null : entry.id) ?? getEntryBadge(entry, language);
  const isSelecting = isSelected !== undefined;
  const hasScreen = view.open !== undefined;
  const isRepeatable =
    isDocumentEntry(entry) &&
    entry.status !== "draft" &&
    !isSelecting &&
    (!isPatientDeceased || isIssuableAfterDeath(entry.type));
  const date = formatShortDate(entry.date, language);
  const time = useEntryTimeLabel(entry);
  const { label, summary: wholeSummary } = describeHistoryEntry(entry, language);
  const summaryParts = hasScreen
    ? (view.buildSummary?.(entry, language, searchText) ?? buildExcerpt(wholeSummary, searchText))
    : [{ text: wholeSummary, isHit: false }];
  const remarkParts = buildRemarkExcerpt(entry, language, searchText);
  const summary = joinExcerpt(summaryParts);
  const remark = joinExcerpt(remarkParts);
  const { answeredRequest } = getEntryAnswerLink(entry);
  const answerText =
    answeredRequest && t("link.row", { label: formatRequestLabel(answeredRequest, language) });
  const isWithdrawn = isVoidEntry(entry) && remark !== "";
  const contentStyle = [styles.content, isRepeatable && styles.besideRepeat];

  function handlePress(): void {
    if (isSelecting) onToggle?.(entry);
    else view.open?.(entry, { patientId, navigation, dispatch });
  }

  const content = (
    <>
      {isSelecting && (
        <IconTile icon={isSelected ? "checkbox" : "square-outline"} size={ICON_TILE_SIZE} />
      )}
      {!isSelecting && !isNarrow && <IconTile {...getEntryIcon(entry)} size={ICON_TILE_SIZE} />}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText
            variant="bodyStrong"
            numberOfLines={hasScreen ? 2 : undefined}
            style={styles.label}
          >
            {label}
          </AppText>
          {time ? <AppText variant="secondary">{time}</AppText> : null}
          {badge && <Badge {...badge} />}
        </View>
        {answerText ? (
          <AppText variant="secondary" numberOfLines={2}>
            {answerText}
          </AppText>
        ) : null}
        {summary ? (
          <ExcerptText
            parts={summaryParts}
            color="text"
            numberOfLines={hasScreen && !view.buildSummary ? 4 : undefined}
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
      {view.Trailing && <view.Trailing patientId={patientId} entry={entry} />}
    </>
  );

  return (
    <View
      role="article"
      style={[styles.card, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}
    >
      {isFirstOfDay && (
        <AppText variant="label" color="primary" style={styles.date}>
          {date}
        </AppText>
      )}
      <View style={styles.row}>
        {hasScreen || isSelecting ? (
          <Touchable
            role={isSelecting ? "checkbox" : "button"}
            label={joinParts([label, date, time, badge?.label, answerText, summary, remark], ", ")}
            aria-checked={isSelected}
            disabled={isSelecting && !canQuoteEntry(entry)}
            onPress={handlePress}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={contentStyle}>
            {content}
          </View>
        )}
        {isRepeatable && <RepeatButton entry={entry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
  },
  cardTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  date: { paddingTop: 12, paddingHorizontal: 14 },
  row: { flexDirection: "row", alignItems: "flex-start" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  besideRepeat: { paddingRight: 0 },
  text: { flex: 1, alignSelf: "center", gap: spacing.xxs },
  titles: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
});
