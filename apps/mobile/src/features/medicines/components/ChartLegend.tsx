import type { SegmentKind } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { spacing } from "../../../theme";
import { ChartTrack } from "./ChartTrack";

const LEGEND_ENTRIES: { label: string; kind: SegmentKind; isStopped?: boolean }[] = [
  { label: "Current", kind: "current" },
  { label: "Past", kind: "past" },
  { label: "Stopped", kind: "past", isStopped: true },
  { label: "Gap", kind: "gap" },
  { label: "No duration", kind: "unstated" },
];

export function ChartLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({ label, kind, isStopped = false }) => (
        <View key={label} style={styles.entry}>
          <View style={styles.sample}>
            <ChartTrack segments={[{ kind, isStopped, start: 0, end: 1 }]} />
          </View>
          <AppText variant="secondary">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  sample: { width: 16 },
});
