import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { Icon, type IconName } from "../primitives/Icon";

type Props = { icon?: IconName; isFocused?: boolean; hasError: boolean; children: ReactNode };

export function InputBox({ icon, isFocused, hasError, children }: Props): ReactElement {
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={isFocused ? "primary" : "textSecondary"} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
