import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  formatDatedValue,
  formatDerivation,
  formatMeasuredQuantity,
  formatMeasurementName,
  type LatestValue,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { DatedQuantity } from "./DatedQuantity";

type Props = { value: LatestValue; onPress: () => void };

export function LatestResultRow({ value, onPress }: Props): ReactElement {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const { latest, previous } = value;
  const name = formatMeasurementName(value, language);
  const quantity = formatMeasuredQuantity(value, latest, language);
  const date = formatShortDate(latest.date, language);
  const remarks = joinParts(
    [
      formatDerivation(latest, language, "short"),
      previous &&
        t("panel.previous", { value: formatDatedValue(value, previous, language, "short") }),
    ],
    "\n",
  );

  return (
    <Touchable
      role="button"
      label={joinParts([name, quantity, date, remarks], ", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppText variant="label" color="primary">
        {name}
      </AppText>
      <DatedQuantity quantity={quantity} date={date} />
      {remarks ? <AppText variant="secondary">{remarks}</AppText> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
