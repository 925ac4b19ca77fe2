import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
