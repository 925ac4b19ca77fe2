import { act, fireEventAsync, screen } from "@testing-library/react-native";
import * as LocalAuthentication from "expo-local-authentication";
import { usePreventScreenCapture } from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { useState } from "react";
import {
  AccessibilityInfo,
  AppState,
  Button,
  Platform,
  StyleSheet,
  Text,
  type AppStateStatus,
} from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { type TestStoreOptions } from "../../../../../../test/native/testStore";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import { buildProfessional } from "../../../../../../test/support/people";
import { showToast } from "../../../components/feedback/Toast";
import { updatePreferences } from "../../../store/preferencesSlice";
import { AppLockGate } from "./AppLockGate";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({ usePreventScreenCapture: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStore = jest.mocked(SecureStore);
const localAuthentication = jest.mocked(LocalAuthentication);
const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
  localAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel.SECRET,
  );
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

test("an app that mounts again after a sign-in is locked", async () => {
  function RemountableGate() {
    const [mountCount, setMountCount] = useState(0);
    return (
      <AppLockGate key={mountCount}>
        <Text>Ana Teste</Text>
        <Button title="Remount" onPress={() => setMountCount(mountCount + 1)} />
      </AppLockGate>
    );
  }
  await renderInApp(<RemountableGate />);

  await fireEventAsync.press(screen.getByRole("button"));

  expect(isContentVisible()).toBe(false);
});

describe("with no PIN and no usable biometrics", () => {
  async function lockGate() {
    secureStore.canUseBiometricAuthentication.mockReturnValue(false);
    await renderGate({ professional: buildProfessional({ hasPin: false }) });
    await returnFromBackground(5);
  }

  test("a phone with a screen lock locks the app", async () => {
    await lockGate();

    expect(isContentVisible()).toBe(false);
  });

  test("a phone with no screen lock opens the app", async () => {
    localAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      LocalAuthentication.SecurityLevel.NONE,
    );

    await lockGate();

    expect(isContentVisible()).toBe(true);
  });

  test("a failed screen lock check locks the app", async () => {
    localAuthentication.getEnrolledLevelAsync.mockRejectedValue(new Error("No activity"));

    await lockGate();

    expect(isContentVisible()).toBe(false);
  });

  test("a failed passcode prompt keeps the app locked", async () => {
    localAuthentication.authenticateAsync.mockRejectedValueOnce(new Error("No activity"));
    await lockGate();

    await fireEventAsync.press(screen.getByLabelText("Unlock"));

    expect(localAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: "Unlock Rubrica",
      cancelLabel: "Cancel",
    });
    expect(isContentVisible()).toBe(false);
  });
});

test("locked content stays in the layout and takes no touch", async () => {
  await renderGate();

  await returnFromBackground(5);

  let wrapper = screen.getByText("Ana Teste", { includeHiddenElements: true });
  while (!wrapper.props["aria-hidden"]) wrapper = wrapper.parent!;
  const { display, pointerEvents } = StyleSheet.flatten(wrapper.props.style);
  expect({ display, pointerEvents }).toEqual({ display: undefined, pointerEvents: "none" });
});

test("the app switcher does not show the content", async () => {
  await renderGate();

  AppState.currentState = "inactive";
  await act(async () => appStateListeners.forEach((listener) => listener("inactive")));

  if (Platform.OS === "android") expect(usePreventScreenCapture).toHaveBeenCalled();
  else expect(screen.getByRole("img", { name: "Rubrica" })).toBeOnTheScreen();
});

describe("a toast raised while locked", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

  beforeEach(async () => {
    await renderGate();
    await returnFromBackground(5);
    showToast("The draft was copied", "error");
  });

  test("is withheld", () => {
    expect(announce).not.toHaveBeenCalled();
  });

  test("shows after the unlock", async () => {
    await enterPin();

    expect(announce).toHaveBeenCalledWith("The draft was copied");
  });
});

test.each([
  { network: "hangs", httpClient: () => new Promise<never>(() => {}), expected: true },
  { network: "answers", httpClient: async () => ({ data: {} }), expected: false },
])(
  "when the network $network, the phone's own unlock is offered within 3 s: $expected",
  async ({ httpClient, expected }) => {
    await renderGate({ httpClient });
    await returnFromBackground(5);

    await act(() => jest.advanceTimersByTimeAsync(100));
    await act(() => jest.advanceTimersByTimeAsync(2900));

    expect(screen.queryByLabelText("Unlock") !== null).toBe(expected);
  },
);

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
    localAuthentication.authenticateAsync.mockResolvedValueOnce(
      success ? { success } : { success, error: "user_cancel" },
    );
    await renderGate({ httpClient: async () => UNREACHABLE });
    await returnFromBackground(5);

    await fireEventAsync.press(screen.getByLabelText("Unlock"));

    expect(isContentVisible()).toBe(success);
  },
);
