import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";

const SHORTCUTS = [
  { route: "Templates", icon: "copy-outline" },
  { route: "Protocols", icon: "git-branch-outline" },
  { route: "DecisionSupport", icon: "shield-half-outline" },
] as const;

/** The links at the foot of the dark card. */
export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation<MainNavigation>();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable
          key={route}
          role="button"
          label={t(`shortcuts.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.shortcut}
        >
          {!isNarrow && <Icon name={icon} color="accent" size={16} />}
          <AppText variant="badge" color="accent">
            {t(`shortcuts.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the touch targets serves as the card's spacing.
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  shortcut: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
  },
});
