import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { typography, type ColorName, type TextVariant } from "../../theme";
import { textColorStyles } from "./textColorStyles";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({ variant = "body", color, style, ...textProps }: Props): ReactElement {
  const defaultColor = variant === "secondary" || variant === "overline" ? "textSecondary" : "text";
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], textColorStyles[color ?? defaultColor], style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
