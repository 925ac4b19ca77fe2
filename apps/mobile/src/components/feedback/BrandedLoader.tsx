import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { BrandMark } from "../primitives/BrandMark";
import { Spinner } from "../primitives/Spinner";

export function BrandedLoader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <BrandMark size={160} />
      <Spinner color="textOnDark" label={t("loading.app")} />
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
