import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones, type Tone } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon, type IconName } from "../primitives/Icon";
import { Row } from "../primitives/Row";

const TONE_ICONS: Record<Tone, IconName> = {
  danger: "alert-circle",
  warning: "warning",
  success: "checkmark-circle",
  primary: "information-circle",
  neutral: "information-circle",
};

type Props = { tone: Tone; title: string; message?: string; children?: ReactNode };

export function AlertCard({ tone, title, message, children }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === "danger" || tone === "warning" ? "alert" : undefined}
      style={[styles.card, { backgroundColor: background, borderColor: colors[foreground] }]}
    >
      <Row>
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <AppText variant="bodyStrong" color={foreground} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {message ? (
        <AppText variant="secondary" color="text">
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 12, borderWidth: 1, borderRadius: radii.tile },
  title: { flex: 1 },
});
