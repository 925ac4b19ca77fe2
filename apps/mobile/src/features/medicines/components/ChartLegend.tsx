import type { SegmentKind } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import { ChartTrack } from "./ChartTrack";

const LEGEND_ENTRIES: { label: string; kind: SegmentKind; isStopped?: boolean }[] = [
  { label: "Current", kind: "current" },
  { label: "Upcoming", kind: "upcoming" },
  { label: "Past", kind: "past" },
  { label: "Stopped", kind: "past", isStopped: true },
  { label: "Gap", kind: "gap" },
  { label: "No duration", kind: "unstated" },
];

function renderEntry(label: string, sample: ReactElement): ReactElement {
  return (
    <View key={label} style={styles.entry}>
      <View style={styles.sample}>{sample}</View>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

type Props = { showsFuture: boolean };

export function ChartLegend({ showsFuture }: Props): ReactElement {
  const entries = LEGEND_ENTRIES.filter(({ kind }) => showsFuture || kind !== "upcoming");
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, kind, isStopped = false }) =>
        renderEntry(label, <ChartTrack segments={[{ kind, isStopped, start: 0, end: 1 }]} />),
      )}
      {showsFuture && renderEntry("Today", <ChartTrack segments={[]} todayPosition={0.5} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  sample: { width: 16 },
});
