import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import {
  formatDerivation,
  formatMeasuredQuantity,
  type Measurement,
  type MeasurementPoint,
} from "@rubrica/clinical/measurements";
import { getPointId } from "@rubrica/clinical/results";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { describeTakenDoses, type TakenDosesText } from "../describeTakenDoses";
import type { Treatment } from "../hooks/useTreatment";
import { DatedQuantity } from "./DatedQuantity";
import { TakenDoses } from "./TakenDoses";

const PAGE_SIZE = 20;

type ValueRow = { point: MeasurementPoint; doses: TakenDosesText };

function joinDoses({ lines, notice }: TakenDosesText): string {
  const doses = lines.map((line) => joinParts([line.name, line.details, line.instructions]));
  return joinParts([...doses, notice], "; ");
}

type Props = {
  measurement: Measurement;
  points: MeasurementPoint[];
  treatment: Treatment;
  onOpen: (point: MeasurementPoint) => void;
};

/** The line's text equivalent, newest first. A row opens its entry, where the value can be struck out. */
export function ValueList({ measurement, points, treatment, onOpen }: Props): ReactElement {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = points
    .slice(-visibleCount)
    .reverse()
    .map((point) => ({ point, doses: describeTakenDoses(treatment, point.date, language) }));

  function renderRow({ point, doses }: ValueRow, index: number): ReactElement {
    const quantity = formatMeasuredQuantity(measurement, point, language);
    const date = formatShortDate(point.date, language);
    const derivation = formatDerivation(point, language, "short");
    const dosesAbove = rows[index - 1]?.doses;
    const isRepeated =
      doses.lines.length > 0 && dosesAbove && joinDoses(dosesAbove) === joinDoses(doses);
    return (
      <Touchable
        key={getPointId(point)}
        role="button"
        label={joinParts([quantity, date, derivation, joinDoses(doses)], ", ")}
        onPress={() => onOpen(point)}
        style={styles.row}
      >
        <View style={styles.text}>
          <DatedQuantity quantity={quantity} date={date} />
          {derivation ? <AppText variant="secondary">{derivation}</AppText> : null}
          {isRepeated ? (
            <AppText variant="secondary">{t("list.sameMedicines")}</AppText>
          ) : (
            <TakenDoses {...doses} />
          )}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t("list.title")}>
      {rows.map(renderRow)}
      {visibleCount < points.length && (
        <Button
          compact
          variant="link"
          label={t("list.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  text: { flex: 1, gap: spacing.xxs },
});
