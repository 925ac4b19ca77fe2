import { formatShortDate } from "@rubrica/clinical/common";
import { listAxisTicks, type ChartLayout } from "@rubrica/clinical/medicines";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasuredWidth } from "../../../components/layout/useMeasuredWidth";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, MAX_CHART_FONT_SCALE, spacing } from "../../../theme";
import { ChartBars } from "./ChartBars";

const TICK_LABEL_WIDTH = 80;

/** What a value adds to the chart. */
export type ValueSlots = {
  /** Above the time axis. */
  valuePlot?: ReactNode;
  /** Between the time axis and the bars. */
  pointDetail?: ReactNode;
  /** The chosen point's day, as a fraction of the axis. */
  cursorPosition?: number;
};

export function ChartPlot({
  axis,
  todayPosition,
  rows,
  valuePlot,
  pointDetail,
  cursorPosition,
}: ChartLayout & ValueSlots): ReactElement {
  const language = useLanguage();
  const [width, measuredProps] = useMeasuredWidth();
  const ticks = listAxisTicks(axis, language);
  return (
    <View style={styles.plot} {...measuredProps}>
      {valuePlot}
      <View aria-hidden style={styles.axis}>
        {ticks.map(({ label, position }) => (
          <AppText
            key={position}
            variant="badge"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            style={[styles.tickLabel, { left: `${position * 100}%` }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {pointDetail}
      {rows.map((row) => (
        <ChartBars
          key={row.key}
          row={row}
          width={width}
          tickPositions={ticks.map((tick) => tick.position)}
          todayPosition={todayPosition}
          cursorPosition={cursorPosition}
        />
      ))}
      <View style={styles.axisEnds}>
        {[axis.startDate, axis.endDate].map((date) => (
          <AppText key={date} variant="secondary" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
            {formatShortDate(date, language)}
          </AppText>
        ))}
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
  axisEnds: { flexDirection: "row", justifyContent: "space-between" },
});
