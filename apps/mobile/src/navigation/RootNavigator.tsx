import Ionicons from "@expo/vector-icons/Ionicons";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { BrandedLoader } from "../components/feedback/BrandedLoader";
import { useSessionStatus } from "../features/auth/hooks/useSessionStatus";
import { DeliveryNotifier } from "../features/delivery/components/DeliveryNotifier";
import { AppLockGate } from "../features/lock/components/AppLockGate";
import { MergedPatientSync } from "../features/patientMerge/components/MergedPatientSync";
import { DeletedPatientEviction } from "../features/patients/components/DeletedPatientEviction";
import { useAppLanguage } from "../features/settings/hooks/useAppLanguage";
import { BackgroundSync } from "../features/sync/components/BackgroundSync";
import { TemplatePreloader } from "../features/templates/components/TemplatePreloader";
import { colors, fontSources } from "../theme";
import { AuthStack } from "./AuthStack";
import { MainStack } from "./MainStack";

const FONT_SOURCES = { ...fontSources, ...Ionicons.font };

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function RootNavigator(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = useSessionStatus();
  const { isLanguageRestored } = useAppLanguage();

  const isSessionSettled = status === "signedIn" || status === "signedOut";
  if (!isSessionSettled || !isLanguageRestored || !(areFontsLoaded || fontError))
    return <BrandedLoader />;

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      {status === "signedIn" ? (
        <AppLockGate>
          <MainStack />
          <BackgroundSync />
          <DeletedPatientEviction />
          <MergedPatientSync />
          <DeliveryNotifier />
          <TemplatePreloader />
        </AppLockGate>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
