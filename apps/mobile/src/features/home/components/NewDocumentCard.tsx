import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { colors, radii, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";
import { HomeShortcuts } from "./HomeShortcuts";

export function NewDocumentCard(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation<MainNavigation>();
  const quickChoices = useDocumentChoices().filter(({ type }) => type !== "other");

  return (
    <View style={styles.card}>
      <AppText variant="overline" color="accent">
        {t("newDocument.title")}
      </AppText>
      <View style={styles.tiles}>
        {quickChoices.map(({ type, kind, label, icon }) => (
          <Touchable
            key={type}
            role="button"
            label={t(`newDocument.${type}`)}
            onPress={() => navigation.navigate("DocumentWizard", { choice: { type, kind } })}
            style={styles.tile}
          >
            <Icon name={icon} color="accent" size={22} />
            <AppText variant="badge" color="textOnDark" style={styles.tileLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button
        icon="add"
        label={t("newDocument.other")}
        onPress={() => navigation.navigate("DocumentWizard", {})}
      />
      <HomeShortcuts />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    backgroundColor: colors.featureCard,
    borderRadius: radii.card,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 4,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.featureTile,
    borderRadius: radii.tile,
  },
  tileLabel: { textAlign: "center" },
});
