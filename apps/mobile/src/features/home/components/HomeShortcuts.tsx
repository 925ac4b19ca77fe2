import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { IconTile } from "../../../components/primitives/IconTile";
import { Touchable } from "../../../components/primitives/Touchable";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";

const SHORTCUTS = [
  { route: "Templates", icon: "copy-outline", tone: "primary" },
  { route: "Protocols", icon: "git-branch-outline", tone: "success" },
  { route: "DecisionSupport", icon: "shield-half-outline", tone: "warning" },
  { route: "Settings", icon: "settings-outline", tone: "neutral" },
] as const;

const LABEL_WIDTH = 58;

export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation<MainNavigation>();
  // With large text the shortcuts wrap onto another row, and their labels stay whole.
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ route, icon, tone }) => {
        const label = t(`shortcuts.${route}`);
        // Several words wrap, and one long word widens its shortcut.
        const labelSize = label.includes(" ") ? { width: labelWidth } : { minWidth: labelWidth };
        return (
          <Touchable
            key={route}
            role="button"
            label={label}
            onPress={() => navigation.navigate(route)}
            style={styles.shortcut}
          >
            <IconTile icon={icon} tone={tone} />
            <AppText variant="badge" style={[styles.label, labelSize]}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 0,
    paddingVertical: 12,
    paddingHorizontal: spacing.xs,
  },
  shortcut: { flexGrow: 1, alignItems: "center", gap: 4 },
  label: { textAlign: "center" },
});
