import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createTestStore } from "../../test/native/testStore";
import { UNREACHABLE } from "../../test/support/appFakes";
import { buildPatient, buildProfessional } from "../../test/support/people";
import { createApp } from "./App";
import { createHttpClient, type HttpClient } from "./src/api/httpClient";

jest.mock("./src/api/httpClient");

const SENTENCE = "Please return in two weeks.";

const patient = buildPatient();

const servePatientListOnly: HttpClient = async ({ url }) =>
  url === "/patients" ? { data: { items: [patient], nextCursor: null } } : UNREACHABLE;

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

async function pressHardwareBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall!;
  await act(async () => handleBackPress({ type: "hardwareBackPress", timeStamp: 0 }));
}

beforeEach(async () => {
  // The app's store is private, so its cache timers cannot be cleared after the test.
  jest.useFakeTimers();
  jest.mocked(createHttpClient).mockReturnValue(servePatientListOnly);
  // Stores a session. Without a PIN or a screen lock, the app restores it and opens on Home.
  const { services } = await createTestStore({
    professional: buildProfessional({ hasPin: false }),
  });
  const deviceLock = { ...services.deviceLock, hasScreenLock: async () => false };
  const App = createApp({ ...services, deviceLock }, "http://127.0.0.1");
  await renderAsync(<App />);

  await pressButton("New document");
  await pressButton("Letter");
  await pressButton(/^Ana Teste/);
  await fireEventAsync.changeText(await screen.findByLabelText("Title"), "Follow-up");
  await fireEventAsync.changeText(screen.getByLabelText("Text"), SENTENCE);
  await pressButton("Preview");
});

test("the app goes from Home to a letter's preview", async () => {
  expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText("Alerts have not been checked")).toBeOnTheScreen();
});

test("the system back action returns from the preview to the typed text", async () => {
  await pressHardwareBack();

  expect(screen.getByLabelText("Text")).toHaveDisplayValue(SENTENCE);
});
