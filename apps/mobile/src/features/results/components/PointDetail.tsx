import { formatShortDate } from "@rubrica/clinical/common";
import {
  formatDerivation,
  formatMeasuredQuantity,
  type Measurement,
  type MeasurementPoint,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, radii, spacing } from "../../../theme";
import { describeTakenDoses } from "../describeTakenDoses";
import type { Treatment } from "../hooks/useTreatment";
import { TakenDoses } from "./TakenDoses";

type Props = {
  measurement: Measurement;
  /** The plotted points, `point` among them. */
  points: MeasurementPoint[];
  point: MeasurementPoint;
  treatment: Treatment;
  onSelect: (point: MeasurementPoint | undefined) => void;
  onOpen: (point: MeasurementPoint) => void;
};

/** Its arrows reach the points that are too close together to tap one by one. */
export function PointDetail({
  measurement,
  points,
  point,
  treatment,
  onSelect,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  const language = useLanguage();
  const index = points.indexOf(point);
  const derivation = formatDerivation(point, language, "short");
  const takenDoses = describeTakenDoses(treatment, point.date, language);

  return (
    <View role="group" aria-label={t("point.title")} style={styles.tile}>
      <Row alignTop style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t("point.previous")}
          disabled={index === 0}
          onPress={() => onSelect(points[index - 1])}
        />
        <View accessible aria-live="polite" style={styles.reading}>
          <AppText variant="item" style={styles.centered}>
            {formatMeasuredQuantity(measurement, point, language)}
          </AppText>
          <AppText variant="secondary" style={styles.centered}>
            {formatShortDate(point.date, language)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t("point.next")}
          disabled={index === points.length - 1}
          onPress={() => onSelect(points[index + 1])}
        />
      </Row>
      {derivation ? <AppText variant="secondary">{derivation}</AppText> : null}
      {takenDoses.lines.length > 0 && <AppText variant="overline">{t("taken.title")}</AppText>}
      <TakenDoses {...takenDoses} />
      <Row wrap style={styles.actions}>
        <Button compact variant="link" label={t("point.open")} onPress={() => onOpen(point)} />
        <Button
          compact
          variant="link"
          label={t("common:actions.close")}
          onPress={() => onSelect(undefined)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: 0,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.tile,
  },
  stepper: { gap: spacing.xxs },
  reading: { flex: 1, paddingTop: spacing.xxs },
  centered: { textAlign: "center" },
  // The links' own padding lines their labels up with the text above.
  actions: {
    justifyContent: "space-between",
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
  },
});
