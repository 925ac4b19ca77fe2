import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, MAX_HEADER_FONT_SCALE, sizes, spacing } from "../../theme";
import { IconButton } from "../buttons/IconButton";
import { OfflineBanner } from "../feedback/OfflineBanner";
import { AppText } from "../primitives/AppText";
import { Row } from "../primitives/Row";

type Props = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  hideBack?: boolean;
  /** Replaces the default, which pops the screen. */
  onBack?: () => void;
};

export function ScreenHeader({ title, subtitle, action, hideBack, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row>
        {!hideBack && (
          <IconButton
            icon="chevron-back"
            label={t("actions.back")}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <AppText
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            variant="screenTitle"
            role="heading"
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              variant="secondary"
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
