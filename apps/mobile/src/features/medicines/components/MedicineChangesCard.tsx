import type { MedicineChange } from "@rubrica/clinical/documents";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { colors, spacing, type Tone } from "../../../theme";

const CHANGE_TONES: Record<MedicineChange["type"], Tone> = {
  new: "success",
  added: "success",
  resumed: "success",
  renewed: "neutral",
  corrected: "primary",
  changed: "primary",
  ends: "warning",
  review: "warning",
  removed: "danger",
};

function renderChange(change: MedicineChange, index: number): ReactElement {
  return (
    <View key={index} role="listitem" style={styles.change}>
      <Row wrap style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.name}>
          {change.medicineName}
        </AppText>
        <Badge label={change.label} tone={CHANGE_TONES[change.type]} />
      </Row>
      <AppText variant="secondary" color="text">
        {change.detail}
      </AppText>
    </View>
  );
}

type Props = { changes: MedicineChange[]; title?: string; subtitle?: string; children?: ReactNode };

/** What signing, cancelling or merging will do to the patient's medicine list. */
export function MedicineChangesCard({ changes, title, subtitle, children }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  return (
    <Card
      role="region"
      aria-label={title ?? t("changes.title")}
      title={title ?? t("changes.title")}
      subtitle={subtitle}
    >
      {changes.length > 0 ? (
        <View role="list" style={styles.list}>
          {changes.map(renderChange)}
        </View>
      ) : (
        <AppText>{t("changes.none")}</AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  change: {
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  heading: { justifyContent: "space-between" },
  name: { flexShrink: 1 },
});
