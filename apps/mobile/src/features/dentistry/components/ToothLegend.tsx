import type { ToothState } from "@rubrica/clinical/dentistry";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import { listToothStatuses, TOOTH_STATUSES } from "../toothStatuses";
import { ToothStatusIcon } from "./ToothStatusIcon";

/** The chart's key and its text equivalent. It lists adult and child teeth together. */
export function ToothLegend({ states }: { states: ToothState[] }): ReactElement {
  const { t } = useTranslation("dentistry");
  const groups = TOOTH_STATUSES.map((status) => ({
    status,
    teeth: states
      .filter((state) => listToothStatuses(state).includes(status))
      .map(({ tooth }) => tooth),
  })).filter(({ teeth }) => teeth.length > 0);
  if (groups.length === 0) return <AppText variant="secondary">{t("chart.empty")}</AppText>;

  return (
    <View style={styles.legend}>
      {groups.map(({ status, teeth }) => (
        <View key={status} style={styles.group}>
          <ToothStatusIcon status={status} />
          <AppText variant="label" style={styles.text}>
            {t(`legend.${status}`, { count: teeth.length, teeth: teeth.join(", ") })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  group: { maxWidth: "100%", flexDirection: "row", gap: spacing.xs },
  text: { flexShrink: 1 },
});
