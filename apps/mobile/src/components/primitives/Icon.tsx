import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { sizes, type ColorName } from "../../theme";
import { textColorStyles } from "./textColorStyles";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; color?: ColorName; size?: number };

/** The app loads the font at start, so this skips the library's two components that wait for it. */
export function Icon({ name, color = "textSecondary", size = sizes.icon }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, textColorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
