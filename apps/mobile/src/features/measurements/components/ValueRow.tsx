import {
  formatMeasuredQuantity,
  formatMeasurementName,
  type MeasuredQuantity,
  type Measurement,
} from "@rubrica/clinical/measurements";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";

type Props = {
  measurement: Measurement;
  quantity: MeasuredQuantity;
  remark?: string;
  isStruck?: boolean;
  action?: ReactNode;
};

/** One value of a card whose heading has the date. */
export function ValueRow({ measurement, quantity, remark, isStruck, action }: Props): ReactElement {
  const language = useLanguage();
  return (
    <Row style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="secondary">{formatMeasurementName(measurement, language)}</AppText>
        <AppText
          variant="item"
          color={isStruck ? "textSecondary" : "text"}
          style={isStruck && styles.struck}
        >
          {formatMeasuredQuantity(measurement, quantity, language)}
        </AppText>
        {remark ? (
          <AppText variant="secondary" color={isStruck ? "danger" : "textSecondary"}>
            {remark}
          </AppText>
        ) : null}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  texts: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
});
