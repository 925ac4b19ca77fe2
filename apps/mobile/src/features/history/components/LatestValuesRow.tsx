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
import { StyleSheet, View } from "react-native";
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
        style={styles.value}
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
    <View role="group" aria-label={t("facts.values")} style={styles.row}>
      {listSummaryValues(latestValues).map(renderValue)}
    </View>
  );
}

const styles = StyleSheet.create({
  // It wraps and does not scroll, because a clipped number or date reads as another.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  value: { flexGrow: 1, maxWidth: "37%" },
});
