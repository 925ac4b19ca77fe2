import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme";
import { BrandMark } from "./BrandMark";

export function BrandedLoader(): ReactElement {
  return (
    <View style={styles.page}>
      <BrandMark size={160} />
      <ActivityIndicator color={colors.textOnDark} aria-label="Opening Rubrica" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    backgroundColor: colors.primary,
  },
});
