import type { ChartSegment } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../../theme";

const TRACK_HEIGHT = 18;
const BAR_HEIGHT = 10;
/** Keeps a few days' course visible on an axis of several years. */
const MIN_BAR_WIDTH = 6;

type Props = { segments: Omit<ChartSegment, "description">[]; todayPosition?: number };

/** One medicine's bars. Each is anchored by its end, so that the last one meets the edge. */
export function ChartTrack({ segments, todayPosition = 1 }: Props): ReactElement {
  return (
    <View style={styles.track}>
      {segments.map(({ kind, start, end, isStopped }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            isStopped && styles.stopped,
            { right: `${(1 - end) * 100}%`, width: `${(end - start) * 100}%` },
          ]}
        >
          <View style={[styles.bar, styles[kind]]} />
          {isStopped && <View style={styles.stopMark} />}
        </View>
      ))}
      {todayPosition < 1 && <View style={[styles.today, { left: `${todayPosition * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT },
  segment: {
    position: "absolute",
    height: TRACK_HEIGHT,
    minWidth: MIN_BAR_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 1,
  },
  stopped: { zIndex: 1, minWidth: MIN_BAR_WIDTH + 3 },
  bar: { flex: 1, height: BAR_HEIGHT, borderRadius: 3 },
  current: { backgroundColor: colors.primary },
  upcoming: { backgroundColor: colors.primaryTint, borderWidth: 1, borderColor: colors.primary },
  past: { backgroundColor: colors.inputBorder },
  unstated: { backgroundColor: colors.warningTint, borderWidth: 1, borderColor: colors.warning },
  gap: { height: 1, backgroundColor: colors.neutral },
  today: { position: "absolute", width: 1.5, height: TRACK_HEIGHT, backgroundColor: colors.text },
  stopMark: { width: 3, height: TRACK_HEIGHT, borderRadius: 1, backgroundColor: colors.danger },
});
