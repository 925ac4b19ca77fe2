import { formatLongDate, formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  describeAmendment,
  describeHistoryEntry,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import { formatTimestamp, getZonedDate } from "../../../utils/zonedTime";

type Props = { note: NoteHistoryEntry };

export function NoteCard({ note }: Props): ReactElement {
  const { t } = useTranslation("history");
  const { summary, date, recordedDate, writtenAt, amendments } = note;
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const writtenDate = writtenAt ? getZonedDate(writtenAt, utcOffsetMinutes) : date;
  const errorMark = amendments.find(({ kind }) => kind === "error");
  const addenda = amendments.filter(({ kind }) => kind === "addendum");
  const textStyle = errorMark && styles.struck;
  return (
    <Card
      title={describeHistoryEntry(note, language).label}
      subtitle={joinParts(
        [
          formatLongDate(date, language),
          writtenAt &&
            t("note.written", { time: formatTimestamp(writtenAt, utcOffsetMinutes, language) }),
          recordedDate !== writtenDate &&
            t("note.recorded", { date: formatShortDate(recordedDate, language) }),
        ],
        "\n",
      )}
    >
      {errorMark && (
        <AlertCard
          tone="danger"
          title={t("amendment.error.title")}
          message={`${formatShortDate(errorMark.date, language)}: ${describeAmendment(errorMark, language)}`}
        />
      )}
      <AppText selectable style={textStyle}>
        {summary}
      </AppText>
      {addenda.map((addendum) => (
        <View key={addendum.id} style={styles.addendum}>
          <AppText variant="overline">
            {t("note.datedAddendum", { date: formatShortDate(addendum.date, language) })}
          </AppText>
          <AppText selectable style={textStyle}>
            {addendum.text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  addendum: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  struck: { textDecorationLine: "line-through" },
});
