import type { ChartSegment } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, MAX_CHART_FONT_SCALE } from "../../../theme";

const TRACK_HEIGHT = 24;
/** Keeps a few days' course visible on an axis of several years. */
const MIN_BAR_WIDTH = 6;
/** A column is about half of `MIN_BAR_WIDTH` on a phone. */
const COLUMN_COUNT = 100;

type TrackSegment = Pick<ChartSegment, "kind" | "start" | "end" | "isStopped" | "doseLabel">;

/** Of segments that would be drawn alike on one spot, keeps the last. This bounds a long history's views. */
function dropCoveredSegments(segments: TrackSegment[]): TrackSegment[] {
  function getDrawingKey({ kind, isStopped, start, end }: TrackSegment): string {
    return [
      kind,
      isStopped,
      Math.round(start * COLUMN_COUNT),
      Math.round(end * COLUMN_COUNT),
    ].join();
  }

  return [...new Map(segments.map((segment) => [getDrawingKey(segment), segment])).values()];
}

type Props = { segments: TrackSegment[]; todayPosition?: number; height?: number };

/** One lane of bars. Each is anchored by its end, so that the last one meets the edge. */
export function ChartTrack({
  segments,
  todayPosition = 1,
  height = TRACK_HEIGHT,
}: Props): ReactElement {
  return (
    <View style={{ height }}>
      {dropCoveredSegments(segments).map(({ kind, start, end, isStopped, doseLabel }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isStopped && styles.stopped,
            { right: `${(1 - end) * 100}%`, width: `${(end - start) * 100}%` },
          ]}
        >
          <View style={[styles.bar, styles[kind]]}>
            {doseLabel ? (
              <AppText
                variant="badge"
                color={kind === "current" ? "textOnDark" : "text"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                style={styles.doseLabel}
              >
                {doseLabel}
              </AppText>
            ) : null}
          </View>
          {isStopped && <View style={styles.stopMark} />}
        </View>
      ))}
      {todayPosition < 1 && <View style={[styles.today, { left: `${todayPosition * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    position: "absolute",
    height: "100%",
    minWidth: MIN_BAR_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 1,
  },
  stopped: { zIndex: 1, minWidth: MIN_BAR_WIDTH + 3 },
  bar: { flex: 1, height: "84%", justifyContent: "center", borderRadius: 3 },
  doseLabel: { marginLeft: 5 },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.primaryTint, borderWidth: 1, borderColor: colors.primary },
  past: { backgroundColor: colors.inputBorder },
  unstated: { backgroundColor: colors.warningTint, borderWidth: 1, borderColor: colors.warning },
  gap: { height: 1, backgroundColor: colors.neutral },
  today: { position: "absolute", width: 1.5, height: "100%", backgroundColor: colors.text },
  stopMark: { width: 3, height: "100%", borderRadius: 1, backgroundColor: colors.danger },
});
