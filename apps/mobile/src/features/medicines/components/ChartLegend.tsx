import type { ChartRow, SegmentKind } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import { ChartTrack } from "./ChartTrack";

const SAMPLE_HEIGHT = 14;

const LEGEND_ENTRIES: { kind: SegmentKind; isStopped?: boolean }[] = [
  { kind: "current" },
  { kind: "upcoming" },
  { kind: "past" },
  { kind: "past", isStopped: true },
  { kind: "gap" },
  { kind: "unstated" },
];

function renderEntry(label: string, sample: ReactElement): ReactElement {
  return (
    <View key={label} style={styles.entry}>
      <View style={styles.sample}>{sample}</View>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

type Props = { rows: ChartRow[]; showsFuture: boolean };

/** Explains only the marks that `rows` have. */
export function ChartLegend({ rows, showsFuture }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const segments = rows.flatMap((row) => row.segments);
  const entries = LEGEND_ENTRIES.filter(({ kind, isStopped = false }) =>
    segments.some((segment) => segment.kind === kind && segment.isStopped === isStopped),
  );
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ kind, isStopped = false }) =>
        renderEntry(
          isStopped ? t("legend.stopped") : t(`legend.${kind}`),
          <ChartTrack
            height={SAMPLE_HEIGHT}
            segments={[{ kind, isStopped, start: 0, end: 1, doseLabel: "" }]}
          />,
        ),
      )}
      {showsFuture &&
        renderEntry(
          t("legend.today"),
          <ChartTrack height={SAMPLE_HEIGHT} segments={[]} todayPosition={0.5} />,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  sample: { width: 16 },
});
