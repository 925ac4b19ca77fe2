import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, type ColorName } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Icon, type IconName } from "../primitives/Icon";
import { Spinner } from "../primitives/Spinner";
import { Touchable } from "../primitives/Touchable";

type Variant = "solid" | "tinted" | "outlined" | "danger" | "dangerTinted" | "link";

const LABEL_COLORS: Record<Variant, ColorName> = {
  solid: "textOnDark",
  tinted: "primary",
  outlined: "text",
  danger: "textOnDark",
  dangerTinted: "danger",
  link: "primary",
};

type Props = {
  label: string;
  onPress: () => void;
  /** A fuller accessible name, such as "Stop Losartan" for the label "Stop". */
  accessibleName?: string;
  variant?: Variant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares the spare width of a row. */
  grow?: boolean;
};

export function Button({
  label,
  onPress,
  accessibleName,
  variant = "solid",
  icon,
  isLoading,
  disabled,
  compact,
  grow,
}: Props): ReactElement {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={accessibleName ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow]}
    >
      {isLoading ? (
        <Spinner color={labelColor} />
      ) : (
        <>
          {icon && <Icon name={icon} color={labelColor} size={18} />}
          <AppText
            variant={compact ? "label" : "bodyStrong"}
            color={labelColor}
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: "center" },
  solid: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint, borderWidth: 1, borderColor: colors.accent },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
  danger: { backgroundColor: colors.danger },
  dangerTinted: { backgroundColor: colors.dangerTint },
  link: { minHeight: sizes.touchTarget },
});
