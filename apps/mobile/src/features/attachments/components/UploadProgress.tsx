import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { colors, radii, spacing } from "../../../theme";

/** `label` is the accessible name. */
type Props = { label: string; fraction: number };

export function UploadProgress({ label, fraction }: Props): ReactElement {
  const { t } = useTranslation("attachments");
  const percent = Math.round(fraction * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondary">{t("picker.percent", { percent })}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, backgroundColor: colors.neutralTint, borderRadius: radii.pill },
  bar: { height: spacing.xs, backgroundColor: colors.primary, borderRadius: radii.pill },
});
