import { joinParts } from "@rubrica/clinical/common";
import { formatDayCount, type PrescriptionItem } from "@rubrica/clinical/documents";
import { formatMedicineName, formatRegimen } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { spacing } from "../../../theme";

type Props = { item: PrescriptionItem };

export function ItemSummary({ item }: Props): ReactElement {
  const details = joinParts([
    formatRegimen(item),
    item.durationDays !== null && formatDayCount(item.durationDays, "en"),
    item.continuousUse && "Continuous use",
    item.quantity && `Quantity: ${item.quantity}`,
  ]);
  return (
    <View style={styles.summary}>
      <AppText variant="item">
        {joinParts([formatMedicineName(item), item.form]) || "No drug name yet"}
      </AppText>
      {details ? <AppText variant="secondary">{details}</AppText> : null}
      {item.instructions ? (
        <AppText variant="secondary" numberOfLines={2}>
          {item.instructions}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
});
