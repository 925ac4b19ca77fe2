import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, MAX_HEADER_FONT_SCALE, radii, spacing } from "../../theme";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";

type Props = {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function HeroHeader({ title, eyebrow, subtitle, leading, trailing }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.content}>
        <Row>
          {leading}
          <View style={styles.titles}>
            {eyebrow ? (
              <AppText
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                variant="label"
                color="textOnDark"
              >
                {eyebrow}
              </AppText>
            ) : null}
            <AppText
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              variant={leading ? "screenTitle" : "hero"}
              color="textOnDark"
              role="heading"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                variant="secondary"
                color="textOnDark"
                numberOfLines={2}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </Row>
        <OfflineBanner />
      </View>
      <View style={styles.pageEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.md, backgroundColor: colors.primary, overflow: "hidden" },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titles: { flex: 1 },
  // Taller than its visible part, because a corner radius cannot exceed the height.
  pageEdge: {
    height: 2 * radii.sheet,
    marginBottom: -radii.sheet,
    backgroundColor: colors.page,
    borderRadius: radii.sheet,
  },
});
