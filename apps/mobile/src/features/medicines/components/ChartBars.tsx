import { splitIntoLanes, type ChartRow, type ChartSegment } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, MAX_CHART_FONT_SCALE, spacing } from "../../../theme";
import { ChartTrack } from "./ChartTrack";

const CHARACTER_WIDTH = 8;
const NARROW_CHARACTERS = /[ ,./il]/g;
const LABEL_MARGIN = 10;

/** In the "badge" type. It errs on the wide side, so that a dose is never cut short. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  return (text.length - narrowCount / 2) * CHARACTER_WIDTH;
}

type Props = {
  row: ChartRow;
  width: number;
  tickPositions: number[];
  todayPosition: number;
  cursorPosition: number | undefined;
};

/**
 * One medicine. Its name sits above its bars, which then have the card's full width. Its doses follow
 * the name when a bar is too short for its own, or the reader's text is larger than a bar can hold.
 */
export function ChartBars({
  row,
  width,
  tickPositions,
  todayPosition,
  cursorPosition,
}: Props): ReactElement {
  const { name, doses, segments } = row;
  const { fontScale } = useWindowDimensions();

  function fitsLabel({ doseLabel, start, end }: ChartSegment): boolean {
    const labelWidth = estimateTextWidth(doseLabel) * Math.min(fontScale, MAX_CHART_FONT_SCALE);
    return doseLabel === "" || labelWidth + LABEL_MARGIN <= (end - start) * width;
  }

  const lanes = splitIntoLanes(
    segments.map((segment) => (fitsLabel(segment) ? segment : { ...segment, doseLabel: "" })),
  );
  const listsDoses = fontScale > MAX_CHART_FONT_SCALE || !segments.every(fitsLabel);
  const isNameInDoses = listsDoses && doses.includes(name);

  return (
    <View
      accessible
      role="img"
      aria-label={[name, ...segments.map((segment) => segment.description)].join(". ")}
      style={styles.row}
    >
      <AppText variant="label">
        {isNameInDoses ? doses : name}{" "}
        {listsDoses && !isNameInDoses && <AppText variant="secondary">{doses}</AppText>}
      </AppText>
      <View style={styles.lanes}>
        {tickPositions.map((position) => (
          <View key={position} style={[styles.rule, { left: `${position * 100}%` }]} />
        ))}
        {cursorPosition !== undefined && (
          <View style={[styles.rule, styles.cursor, { left: `${cursorPosition * 100}%` }]} />
        )}
        {lanes.map((lane, index) => (
          <ChartTrack key={index} segments={lane} todayPosition={todayPosition} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs },
  lanes: { backgroundColor: colors.page, borderRadius: 4 },
  rule: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.cardBorder },
  // It runs behind the bars, so that it hides no dose, and shows at both ends.
  cursor: { top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: colors.featureCard },
});
