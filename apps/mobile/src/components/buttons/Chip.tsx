import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon, type IconName } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";

type Props = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  accessibleName?: string;
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  role = "button",
  accessibleName,
  isSelected = false,
  icon,
  disabled,
}: Props): ReactElement {
  const labelColor = isSelected ? "textOnDark" : "primary";
  return (
    <Touchable
      role={role}
      label={accessibleName ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={labelColor} size={16} />}
      <AppText variant="label" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primaryTint,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
