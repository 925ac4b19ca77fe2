import { StatusBar } from "expo-status-bar";
import type { ComponentType, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ApiUrlContext } from "./src/api/apiUrl";
import { createHttpClient } from "./src/api/httpClient";
import { ToastHost } from "./src/components/feedback/Toast";
import { getPhoneLanguage } from "./src/features/settings/appLanguage";
import { initializeTranslations } from "./src/initializeTranslations";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { DeviceServicesContext, type DeviceServices } from "./src/services/deviceServices";
import { createStore } from "./src/store/createStore";

export function createApp(services: DeviceServices, apiUrl: string): ComponentType {
  initializeTranslations(getPhoneLanguage());
  const store = createStore(services, createHttpClient(apiUrl));

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <DeviceServicesContext value={services}>
          <ApiUrlContext value={apiUrl}>
            <Provider store={store}>
              <SafeAreaProvider>
                <StatusBar style="dark" />
                <RootNavigator />
                <ToastHost />
              </SafeAreaProvider>
            </Provider>
          </ApiUrlContext>
        </DeviceServicesContext>
      </GestureHandlerRootView>
    );
  };
}
