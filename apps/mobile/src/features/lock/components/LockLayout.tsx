import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../components/primitives/AppText";
import { BrandMark } from "../../../components/primitives/BrandMark";
import { colors, radii, spacing } from "../../../theme";

type Props = { title: string; professionalName: string; children: ReactNode };

/** Keeps `children` within thumb reach. The panel takes the remaining height, and the whole scrolls. */
export function LockLayout({ title, professionalName, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <LinearGradient colors={[colors.accent, colors.primaryTint]} style={styles.panel}>
          <BrandMark size={48} />
          <View style={styles.titles}>
            <AppText variant="screenTitle" role="heading">
              {title}
            </AppText>
            <AppText numberOfLines={2}>{professionalName}</AppText>
          </View>
        </LinearGradient>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  panel: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  titles: { flexShrink: 1 },
});
