import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones, type Tone } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** White on the tone's dark colour, in place of its tint. */
  isSolid?: boolean;
};

export function Badge({ label, tone = "neutral", icon, isSolid }: BadgeProps): ReactElement {
  const foreground = isSolid ? "textOnDark" : tones[tone].foreground;
  const background = isSolid ? colors[tones[tone].foreground] : tones[tone].background;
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
