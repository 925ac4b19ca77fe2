import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme";

/** Page gutters for scrolling content, clear of the floating tab bar or the home indicator. */
export function useContentPadding(): ViewStyle {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.xl,
  };
}
