import type { ImportOutcome, ImportRow } from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { spacing, type Tone } from "../../../theme";

const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  new: "primary",
  existing: "neutral",
  invalid: "danger",
};

export function FlaggedRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation("patientImport");
  const { rowNumber, outcome, name, message } = row;
  return (
    <Card accessible style={styles.card}>
      <Row style={styles.heading}>
        <AppText variant="label" color="textSecondary">
          {t("row.number", { rowNumber })}
        </AppText>
        <Badge label={t(`row.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
      </Row>
      {name ? (
        <AppText variant="item" numberOfLines={2}>
          {name}
        </AppText>
      ) : null}
      <AppText variant="secondary" color="text">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: 12 },
  heading: { justifyContent: "space-between" },
});
