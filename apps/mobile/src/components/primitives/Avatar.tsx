import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../theme";
import { AppText } from "./AppText";

function getInitials(name: string): string {
  const letters = name
    .replace(/^dra?\.?\s+/i, "")
    .split(/\s+/)
    .map(([firstLetter = ""]) => firstLetter.toUpperCase());
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join("");
}

type Props = { name: string; size?: number };

export function Avatar({ name, size = sizes.touchTarget }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="item" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primaryTint,
    borderRadius: radii.pill,
  },
});
