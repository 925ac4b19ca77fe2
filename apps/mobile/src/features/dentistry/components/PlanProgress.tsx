import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, radii, spacing } from "../../../theme";
import { describePlan } from "../describePlan";

type Props = { plan: TreatmentPlan; trailing?: ReactNode };

export function PlanProgress({ plan, trailing }: Props): ReactElement {
  const { title, progress, doneValue, remainingValue } = describePlan(plan, useLanguage());
  const donePercent = (100 * plan.doneCount) / plan.rows.length;
  return (
    <View style={styles.progress}>
      <Row style={styles.heading}>
        <View style={[styles.pair, styles.titles]}>
          <AppText variant="item">{title}</AppText>
          <AppText variant="label" color="primary">
            {progress}
          </AppText>
        </View>
        {trailing}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${donePercent}%` }]} />
      </View>
      <View style={styles.pair}>
        <AppText variant="secondary">{doneValue}</AppText>
        <AppText variant="secondary">{remainingValue}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  heading: { gap: spacing.xxs },
  titles: { flex: 1 },
  pair: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  track: { backgroundColor: colors.neutralTint, borderRadius: radii.pill },
  fill: { height: spacing.xs, backgroundColor: colors.primary, borderRadius: radii.pill },
});
