import {
  isTruncatedList,
  layOutChart,
  type ChartRow,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Segments } from "../../../components/fields/Segments";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { spacing } from "../../../theme";
import { ChartLegend } from "./ChartLegend";
import { ChartPlot } from "./ChartPlot";

const PAGE_SIZE = 12;

const DAY_COUNT_OPTIONS = [
  { label: "90 days", value: 90 },
  { label: "1 year", value: 365 },
  { label: "All time", value: null },
];

function renderRowText({ key, name, segments }: ChartRow): ReactElement {
  return (
    <View key={key} style={styles.textRow}>
      <AppText variant="label">{name}</AppText>
      {segments.map(({ description }, index) => (
        <AppText key={index} variant="secondary">
          {description}
        </AppText>
      ))}
    </View>
  );
}

type Props = { list: MedicineList };

export function CourseChart({ list }: Props): ReactElement {
  const [dayCount, setDayCount] = useState<number | null>(null);
  const [isText, setIsText] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { axis, todayPosition, rows } = useMemo(
    () => layOutChart(list, dayCount, "en"),
    [list, dayCount],
  );
  const visibleRows = rows.slice(0, visibleCount);

  return (
    <Card
      role="region"
      aria-label="Courses over time"
      title="Over time"
      action={
        <Button
          compact
          variant="link"
          label={isText ? "Show as chart" : "Show as text"}
          onPress={() => setIsText(!isText)}
        />
      }
    >
      <Segments options={DAY_COUNT_OPTIONS} value={dayCount} onChange={setDayCount} />
      {rows.length === 0 && (
        <AppText variant="secondary">No medicines in this period. Choose a longer one.</AppText>
      )}
      {isText && visibleRows.map(renderRowText)}
      {!isText && rows.length > 0 && (
        <>
          <ChartPlot axis={axis} todayPosition={todayPosition} rows={visibleRows} />
          <ChartLegend showsFuture={todayPosition < 1} />
        </>
      )}
      {visibleCount < rows.length && (
        <Button
          compact
          variant="link"
          label="Show more medicines"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isTruncatedList(list) && (
        <AppText variant="secondary">
          The oldest courses are not shown here. They are in the timeline and the exports.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ textRow: { gap: spacing.xxs } });
