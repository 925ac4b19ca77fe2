import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ApiUrlContext } from "../../apps/mobile/src/api/apiUrl";
import { DeviceServicesContext } from "../../apps/mobile/src/services/deviceServices";
import { createTestStore, type TestStoreOptions } from "./testStore";

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen of a signed-in app. */
export async function renderInApp(element: ReactElement, options?: TestStoreOptions) {
  const { store, services } = await createTestStore(options);
  await renderAsync(
    <DeviceServicesContext value={services}>
      <ApiUrlContext value="http://127.0.0.1">
        <Provider store={store}>
          <SafeAreaProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Subject">{() => element}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </SafeAreaProvider>
        </Provider>
      </ApiUrlContext>
    </DeviceServicesContext>,
  );
  return { store, services };
}
