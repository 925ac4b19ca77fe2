import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { colors, typography, type ColorName, type TextVariant } from "../../theme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = "body", color, style, ...textProps }: Props): ReactElement {
  const defaultColor = variant === "secondary" || variant === "overline" ? "textSecondary" : "text";
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color ?? defaultColor] }, style]}
    />
  );
}
