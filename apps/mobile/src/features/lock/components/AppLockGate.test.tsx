import { act, fireEventAsync, screen } from "@testing-library/react-native";
import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { AppState, Text, type AppStateStatus } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { buildProfessional, type TestStoreOptions } from "../../../../../../test/native/testStore";
import { setOffline } from "../../../store/connectivitySlice";
import { updatePreferences } from "../../../store/preferencesSlice";
import { AppLockGate } from "./AppLockGate";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStore = jest.mocked(SecureStore);
const localAuthentication = jest.mocked(LocalAuthentication);
const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  secureStore.canUseBiometricAuthentication.mockReturnValue(true);
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function renderGate(options: TestStoreOptions = {}) {
  const { store } = await renderInApp(
    <AppLockGate>
      <Text>Ana Teste</Text>
    </AppLockGate>,
    { httpClient: async () => ({ data: { signingSecret: "secret" } }), ...options },
  );
  return store;
}

async function renderGateWithBiometrics() {
  const store = await renderGate();
  await act(async () => store.dispatch(updatePreferences({ biometrics: "enabled" })));
  return store;
}

async function returnFromBackground(elapsedMinutes: number) {
  await act(async () => {
    appStateListeners.forEach((listener) => listener("background"));
    const returnTimeMs = Date.now() + elapsedMinutes * 60_000;
    const clock = jest.spyOn(Date, "now").mockReturnValue(returnTimeMs);
    appStateListeners.forEach((listener) => listener("active"));
    clock.mockRestore();
  });
}

async function enterPin() {
  for (const digit of "135790") await fireEventAsync.press(screen.getByLabelText(digit));
}

function isContentVisible() {
  return screen.queryByText("Ana Teste") !== null;
}

test.each([
  [4, true],
  [5, false],
  [-1, false],
])("after %i minutes in the background, content visibility is %s", async (minutes, expected) => {
  await renderGate();

  await returnFromBackground(minutes);

  expect(isContentVisible()).toBe(expected);
});

test("with no PIN and no biometrics the app does not lock", async () => {
  secureStore.canUseBiometricAuthentication.mockReturnValue(false);
  await renderGate({ professional: buildProfessional({ hasPin: false }) });

  await returnFromBackground(5);

  expect(isContentVisible()).toBe(true);
});

test("enrolment stores the signing secret behind biometrics", async () => {
  await renderGate();
  await returnFromBackground(5);

  await fireEventAsync.press(screen.getByLabelText("Use biometrics next time"));
  await enterPin();

  expect(secureStore.setItemAsync).toHaveBeenLastCalledWith(
    "rubrica.signingSecret",
    "secret",
    expect.objectContaining({ requireAuthentication: true }),
  );
});

test("a refused enrolment still unlocks with the PIN", async () => {
  secureStore.setItemAsync.mockRejectedValueOnce(new Error("User canceled the authentication"));
  const store = await renderGate();
  await returnFromBackground(5);

  await fireEventAsync.press(screen.getByLabelText("Use biometrics next time"));
  await enterPin();

  expect(isContentVisible()).toBe(true);
  expect(store.getState().preferences.biometrics).toBe("undecided");
});

test("biometrics unlock the app", async () => {
  secureStore.getItemAsync.mockResolvedValueOnce("secret");
  await renderGateWithBiometrics();

  await returnFromBackground(5);

  expect(secureStore.getItemAsync).toHaveBeenLastCalledWith(
    "rubrica.signingSecret",
    expect.objectContaining({ authenticationPrompt: "Unlock Rubrica" }),
  );
  expect(isContentVisible()).toBe(true);
});

test("refused biometrics fall back to the PIN", async () => {
  secureStore.getItemAsync.mockRejectedValueOnce(new Error("User canceled the authentication"));
  await renderGateWithBiometrics();
  await returnFromBackground(5);
  expect(isContentVisible()).toBe(false);

  await enterPin();

  expect(isContentVisible()).toBe(true);
});

test("changed fingerprints keep the app locked and offer enrolment again", async () => {
  secureStore.getItemAsync.mockResolvedValueOnce(null);
  await renderGateWithBiometrics();

  await returnFromBackground(5);

  expect(isContentVisible()).toBe(false);
  expect(screen.getByLabelText("Use biometrics next time")).toBeTruthy();
});

test.each([true, false])(
  "offline, the phone's passcode unlocks when it passes: %s",
  async (success) => {
    localAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(
      LocalAuthentication.SecurityLevel.SECRET,
    );
    localAuthentication.authenticateAsync.mockResolvedValueOnce(
      success ? { success } : { success, error: "user_cancel" },
    );
    const store = await renderGate();
    await act(async () => store.dispatch(setOffline(true)));
    await returnFromBackground(5);

    await fireEventAsync.press(screen.getByLabelText("Unlock"));

    expect(isContentVisible()).toBe(success);
  },
);
