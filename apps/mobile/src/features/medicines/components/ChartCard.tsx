import { CHART_DAY_COUNTS, type ChartRow } from "@rubrica/clinical/medicines";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Segments } from "../../../components/fields/Segments";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { spacing } from "../../../theme";
import type { Chart } from "../hooks/useChart";
import { ChartLegend } from "./ChartLegend";
import { ChartPlot, type ValueSlots } from "./ChartPlot";

const PAGE_SIZE = 12;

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

type Props = ValueSlots & {
  chart: Chart;
  accessibleName: string;
  title: string;
  subtitle?: string;
  showTextLabel: string;
  noRowsMessage: string;
  /** The text equivalent of `valuePlot`. */
  valueText?: ReactNode;
};

export function ChartCard({
  chart: { layout, dayCount, setDayCount, isTruncated },
  accessibleName,
  title,
  subtitle,
  showTextLabel,
  noRowsMessage,
  valueText,
  ...valueSlots
}: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const [isText, setIsText] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = layout.rows.slice(0, visibleCount);
  const hasPlot = rows.length > 0 || valueSlots.valuePlot !== undefined;
  const dayCountOptions = [
    { label: t("chart.quarter"), value: CHART_DAY_COUNTS.quarter },
    { label: t("chart.year"), value: CHART_DAY_COUNTS.year },
    { label: t("chart.threeYears"), value: CHART_DAY_COUNTS.threeYears },
    { label: t("chart.allTime"), value: null },
  ];

  return (
    <Card
      role="region"
      aria-label={accessibleName}
      title={title}
      subtitle={subtitle}
      action={
        <Button
          compact
          variant="link"
          label={isText ? t("chart.showChart") : showTextLabel}
          onPress={() => setIsText(!isText)}
        />
      }
    >
      <Segments options={dayCountOptions} value={dayCount} onChange={setDayCount} />
      {isText && valueText}
      {isText && rows.map(renderRowText)}
      {!isText && hasPlot && <ChartPlot {...layout} rows={rows} {...valueSlots} />}
      {!isText && rows.length > 0 && (
        <ChartLegend rows={rows} showsFuture={layout.todayPosition < 1} />
      )}
      {rows.length === 0 && <AppText variant="secondary">{noRowsMessage}</AppText>}
      {visibleCount < layout.rows.length && (
        <Button
          compact
          variant="link"
          label={t("chart.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isTruncated && <AppText variant="secondary">{t("chart.truncated")}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ textRow: { gap: spacing.xxs } });
