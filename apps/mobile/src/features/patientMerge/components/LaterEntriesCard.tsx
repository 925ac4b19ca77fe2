import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { LaterEntry, MergeUndo } from "@rubrica/clinical/patientMerge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { CopyTextButton } from "../../sync/components/CopyTextButton";

const MAX_SUMMARY_LINE_COUNT = 3;

type Props = { undo: MergeUndo };

/** What was recorded while the records were one, for the professional to check whose it is. */
export function LaterEntriesCard({ undo }: Props): ReactElement {
  const { t } = useTranslation("patientMerge");
  const language = useLanguage();
  const { laterEntries, laterEntryCount } = undo;
  const unlistedCount = laterEntryCount - laterEntries.length;

  function formatHeading({ date, label }: LaterEntry): string {
    return joinParts([label, formatShortDate(date, language)]);
  }

  function formatEntry(entry: LaterEntry): string {
    return joinParts([formatHeading(entry), t(`side.${entry.side}`), entry.summary], "\n");
  }

  function renderEntry(entry: LaterEntry): ReactElement {
    return (
      <View key={entry.id} role="listitem" style={styles.entry}>
        <AppText variant="bodyStrong">{formatHeading(entry)}</AppText>
        {entry.summary ? (
          <AppText variant="secondary" color="text" numberOfLines={MAX_SUMMARY_LINE_COUNT}>
            {entry.summary}
          </AppText>
        ) : null}
        {entry.side === "duplicate" && (
          <Row>
            <Badge tone="warning" label={t("later.followsDuplicate")} />
          </Row>
        )}
      </View>
    );
  }

  if (laterEntryCount === 0) return <Card title={t("later.title")} subtitle={t("later.none")} />;
  return (
    <Card title={t("later.title")} subtitle={t("later.hint")}>
      <View role="list" style={styles.list}>
        {laterEntries.map(renderEntry)}
      </View>
      {unlistedCount > 0 && (
        <AppText variant="secondary">{t("later.unlistedCount", { count: unlistedCount })}</AppText>
      )}
      <Row>
        <CopyTextButton text={laterEntries.map(formatEntry).join("\n\n")} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  entry: {
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
