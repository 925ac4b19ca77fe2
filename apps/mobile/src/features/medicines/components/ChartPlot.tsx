import { formatShortDate } from "@rubrica/clinical/common";
import { listAxisTicks, type ChartLayout } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { ChartTrack } from "./ChartTrack";

const TICK_LABEL_WIDTH = 80;

/** Names sit above their bars, so that the bars have the card's full width on a small phone. */
export function ChartPlot({ axis, todayPosition, rows }: ChartLayout): ReactElement {
  const language = useLanguage();
  const ticks = listAxisTicks(axis, language);
  return (
    <View style={styles.plot}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(({ label, position }) => (
          <AppText
            key={position}
            variant="badge"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={[styles.tickLabel, { left: `${position * 100}%` }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {rows.map(({ key, name, doses, segments }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={[name, ...segments.map((segment) => segment.description)].join(". ")}
          style={styles.row}
        >
          <AppText variant="label" numberOfLines={2}>
            {name} <AppText variant="secondary">{doses}</AppText>
          </AppText>
          <View style={styles.lane}>
            {ticks.map(({ position }) => (
              <View key={position} style={[styles.gridLine, { left: `${position * 100}%` }]} />
            ))}
            <ChartTrack segments={segments} todayPosition={todayPosition} />
          </View>
        </View>
      ))}
      <View style={styles.axisEnds}>
        <AppText variant="secondary">{formatShortDate(axis.startDate, language)}</AppText>
        <AppText variant="secondary">{formatShortDate(axis.endDate, language)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: spacing.xs },
  axis: { height: 22, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  tickLabel: {
    position: "absolute",
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    textAlign: "center",
  },
  row: { gap: spacing.xxs },
  lane: { backgroundColor: colors.page, borderRadius: 4 },
  gridLine: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.cardBorder,
  },
  axisEnds: { flexDirection: "row", justifyContent: "space-between" },
});
