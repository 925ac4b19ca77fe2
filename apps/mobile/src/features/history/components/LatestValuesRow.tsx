import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  formatDatedValue,
  formatMeasuredNumber,
  formatMeasurementName,
  formatMeasurementShortName,
  formatMeasurementUnit,
  type LatestValue,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { useLatestValues } from "../../measurements/hooks/useLatestValues";
import { listSummaryValues } from "../summaryValues";

type Props = { patientId: string; onShowValue: (seriesKey: string) => void };

/** Each value has its date, and opens its chart. */
export function LatestValuesRow({ patientId, onShowValue }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const { latestValues } = useLatestValues(patientId);
  if (!latestValues?.length) return null;

  function renderValue(value: LatestValue): ReactElement {
    const name = formatMeasurementName(value, language);
    return (
      <Touchable
        key={value.key}
        role="button"
        label={joinParts([name, formatDatedValue(value, value.latest, language, "short")], ", ")}
        accessibilityHint={t("facts.valueHint")}
        onPress={() => onShowValue(value.key)}
      >
        <AppText variant="badge" color="textSecondary">
          {formatMeasurementShortName(value, language)}
        </AppText>
        <AppText variant="cardTitle">
          {formatMeasuredNumber(value, value.latest, language)}
          <AppText variant="secondary">{` ${formatMeasurementUnit(value, language)}`}</AppText>
        </AppText>
        <AppText variant="secondary">{formatShortDate(value.latest.date, language)}</AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("facts.values")}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {listSummaryValues(latestValues).map(renderValue)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the card's edge, past its padding.
  scrollView: { marginRight: -spacing.md, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  content: { gap: spacing.lg, paddingVertical: spacing.sm, paddingRight: spacing.md },
});
