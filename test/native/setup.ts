import { View } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { initializeTranslations } from "../../apps/mobile/src/initializeTranslations";
import "../support/seedPropertyTests";

initializeTranslations("en");

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-crypto", () => jest.requireActual("./nodeExpoCrypto"));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));

// FlashList renders no rows until it has measured a non-zero viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The Android picker requires its native modules at import time.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// The preset's View lacks the measuring methods of the new architecture's elements.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ x: 0, y: 0, width: 0, height: 0 }),
});
