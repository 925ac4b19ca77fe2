import { StyleSheet } from "react-native";
import { colors, type ColorName } from "../../theme";

/** One shared style for each colour, so that a text builds none when it renders. */
export const textColorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
) as Record<ColorName, { color: string }>;
