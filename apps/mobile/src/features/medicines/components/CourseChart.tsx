import {
  isTruncatedList,
  layOutChart,
  type ChartRow,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { Segments } from "../../../components/fields/Segments";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { ChartLegend } from "./ChartLegend";
import { ChartPlot } from "./ChartPlot";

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

type Props = { list: MedicineList };

export function CourseChart({ list }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const [dayCount, setDayCount] = useState<number | null>(null);
  const [isText, setIsText] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { axis, todayPosition, rows } = layOutChart(list, dayCount, language);
  const visibleRows = rows.slice(0, visibleCount);
  const dayCountOptions = [
    { label: t("chart.quarter"), value: 90 },
    { label: t("chart.year"), value: 365 },
    { label: t("chart.allTime"), value: null },
  ];

  return (
    <Card
      role="region"
      aria-label={t("chart.name")}
      title={t("chart.title")}
      action={
        <Button
          compact
          variant="link"
          label={isText ? t("chart.showChart") : t("chart.showText")}
          onPress={() => setIsText(!isText)}
        />
      }
    >
      <Segments options={dayCountOptions} value={dayCount} onChange={setDayCount} />
      {rows.length === 0 && <AppText variant="secondary">{t("chart.empty")}</AppText>}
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
          label={t("chart.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isTruncatedList(list) && <AppText variant="secondary">{t("chart.truncated")}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ textRow: { gap: spacing.xxs } });
