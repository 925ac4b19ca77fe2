import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/buttons/IconButton";
import { useToastClearance } from "../../../components/feedback/toastClearance";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/primitives/AppText";
import { BrandMark } from "../../../components/primitives/BrandMark";
import { colors, radii, spacing } from "../../../theme";

type Props = {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
};

export function AuthLayout({ title, subtitle, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useToastClearance("top");
  return (
    <Screen header={<View style={{ height: insets.top + spacing.sm }} />}>
      <LinearGradient colors={[colors.accent, colors.primaryTint]} style={styles.panel}>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="chevron-back" label={t("actions.back")} onPress={onBack} />
          </View>
        )}
        <BrandMark size={60} />
        <AppText variant="hero" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText style={styles.centered}>{subtitle}</AppText>
      </LinearGradient>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
  },
  back: { position: "absolute", top: spacing.md, left: spacing.md },
  centered: { alignSelf: "stretch", textAlign: "center" },
});
