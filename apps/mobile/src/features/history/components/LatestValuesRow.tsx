import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  formatDatedValue,
  formatMeasuredNumber,
  formatMeasurementName,
  formatMeasurementShortName,
  formatMeasurementUnit,
  type LatestValue,
} from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { mergeOverviewValues } from "../../measurements/hooks/useLatestValues";
import type { Overview } from "../../sync/hooks/useOverview";
import { listSummaryValues } from "../summaryValues";

type Props = { patient: Patient; record: Overview; onShowValue: (seriesKey: string) => void };

/** Each value has its date, and opens its chart. */
export function LatestValuesRow({ patient, record, onShowValue }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const latestValues = mergeOverviewValues(record, patient);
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
        style={isNarrow ? styles.line : styles.tile}
      >
        <AppText variant="badge" color="textSecondary">
          {formatMeasurementShortName(value, language)}
        </AppText>
        <View style={styles.quantity}>
          <AppText variant="cardTitle">
            {formatMeasuredNumber(value, value.latest, language)}
          </AppText>
          <AppText variant="secondary" style={styles.unit}>
            {formatMeasurementUnit(value, language)}
          </AppText>
        </View>
        <AppText variant="secondary">{formatShortDate(value.latest.date, language)}</AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="group"
      aria-label={t("facts.values")}
      style={[styles.row, isNarrow && styles.lines]}
    >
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
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  lines: { gap: 0, paddingVertical: 0 },
  tile: { flexGrow: 1, flexShrink: 1 },
  line: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.xs,
  },
  quantity: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 3,
  },
  unit: { flexShrink: 1 },
});
