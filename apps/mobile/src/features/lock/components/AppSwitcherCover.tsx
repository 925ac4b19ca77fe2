import { useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState, StyleSheet, View } from "react-native";
import { BrandMark } from "../../../components/primitives/BrandMark";
import { Overlay } from "../../../components/sheets/Overlay";
import { colors } from "../../../theme";
import { subscribeToAppState } from "../../../utils/subscribeToAppState";

function isAppInactive(): boolean {
  return AppState.currentState === "inactive" || AppState.currentState === "background";
}

/** An overlay, because expo-screen-capture's iOS blur would lie beneath an open sheet. */
export function AppSwitcherCover(): ReactElement | null {
  const { t } = useTranslation();
  const isInactive = useSyncExternalStore(subscribeToAppState, isAppInactive);
  if (!isInactive) return null;
  return (
    <Overlay label={t("appName")} onRequestClose={() => {}}>
      <View accessible role="img" aria-label={t("appName")} style={styles.cover}>
        <BrandMark size={96} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.page },
});
