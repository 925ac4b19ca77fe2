import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToastClearance } from "../components/feedback/toastClearance";
import { AppText } from "../components/primitives/AppText";
import { Icon } from "../components/primitives/Icon";
import { Touchable } from "../components/primitives/Touchable";
import { colors, radii, shadows, sizes, spacing } from "../theme";
import type { TabRoutes } from "../types/navigation";

const TAB_ICONS = {
  Home: "home",
  Patients: "people",
  Documents: "documents",
  More: "grid",
} as const;
const NEW_BUTTON_SIZE = 58;
const NEW_BUTTON_OVERHANG = spacing.sm;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const bottomOffset = Math.max(insets.bottom, spacing.sm);
  useToastClearance(bottomOffset + sizes.tabBar + NEW_BUTTON_OVERHANG);

  function renderTab(name: keyof TabRoutes): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? "primary" : "textSecondary";
    return (
      <Touchable
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={color}
          size={22}
        />
        <AppText variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height + bottomOffset)}
      style={[styles.bar, { bottom: bottomOffset }]}
    >
      <View style={styles.side}>
        {renderTab("Home")}
        {renderTab("Patients")}
      </View>
      <Touchable
        role="tab"
        label={t("tabs.new")}
        onPress={() => navigation.navigate("DocumentWizard", {})}
        style={styles.newButton}
      >
        <Icon name="add" color="textOnDark" size={28} />
      </Touchable>
      <View style={styles.side}>
        {renderTab("Documents")}
        {renderTab("More")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar,
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
  side: { flex: 1, flexDirection: "row" },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
  newButton: {
    width: NEW_BUTTON_SIZE,
    height: NEW_BUTTON_SIZE,
    marginTop: -NEW_BUTTON_OVERHANG,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
