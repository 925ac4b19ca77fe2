import { formatMeasurementShortName, type MeasurementSeries } from "@rubrica/clinical/measurements";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { useLanguage } from "../../../i18n/language";
import { sizes, spacing } from "../../../theme";

/** Leaves part of the chip before the selected one in sight. */
const LEADING_WIDTH = 2 * sizes.touchTarget;

type Props = {
  seriesList: MeasurementSeries[];
  selectedKey: string;
  onSelect: (seriesKey: string) => void;
};

/** Scrolls to the selected chip, since the selection also changes from outside. */
export function SeriesChips({ seriesList, selectedKey, onSelect }: Props): ReactElement {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByKey, setOffsetsByKey] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByKey[selectedKey] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_WIDTH, 0) });
  }, [selectedOffset]);

  function recordOffset(key: string, { nativeEvent }: LayoutChangeEvent): void {
    setOffsetsByKey((offsets) => ({ ...offsets, [key]: nativeEvent.layout.x }));
  }

  /** One custom name can have a series in each of several units. */
  function formatLabel(series: MeasurementSeries): string {
    const name = formatMeasurementShortName(series, language);
    return series.isCustom ? `${name} (${series.unit})` : name;
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t("panel.choices")}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {seriesList.map((series) => (
        <View key={series.key} onLayout={(event) => recordOffset(series.key, event)}>
          <Chip
            role="radio"
            label={formatLabel(series)}
            isSelected={series.key === selectedKey}
            onPress={() => onSelect(series.key)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the page gutter.
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
