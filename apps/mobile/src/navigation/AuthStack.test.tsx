import { fireEventAsync, screen } from "@testing-library/react-native";
import { getCalendars, type Calendar } from "expo-localization";
import { renderInApp } from "../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../test/support/appFakes";
import { AuthStack } from "./AuthStack";

jest.mock("expo-device", () => ({ modelName: "Pixel 8" }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

/** Returns the request bodies by URL. */
async function signUpInTimeZone(timeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
  const bodies: Record<string, unknown> = {};
  await renderInApp(<AuthStack />, {
    professional: null,
    async httpClient({ url, body }) {
      bodies[url] = body;
      return url === "/auth/signup" ? { data: { challengeId: "challenge" } } : UNREACHABLE;
    },
  });
  await fireEventAsync.press(screen.getByLabelText("Create an account"));
  await fillFields({
    "Full name": "Marta Lima",
    "Council number": "123456",
    "Council state": "SP",
  });
  await fireEventAsync.press(screen.getByLabelText("Doctor"));
  await fireEventAsync.press(screen.getByLabelText("Continue"));
  await fillFields({ "E-mail": "marta@example.test", Password: "a password" });
  await fireEventAsync(screen.getByLabelText("Password"), "submitEditing");
  await fillFields({ Code: "481926" });
  return bodies;
}

test.each([
  ["Asia/Kolkata", "Asia/Kolkata"],
  [null, "UTC"],
])("a phone in the time zone %s signs up in %s", async (phoneTimeZone, timeZone) => {
  expect((await signUpInTimeZone(phoneTimeZone))["/auth/signup"]).toMatchObject({ timeZone });
});

test("the new session is named after the phone's model", async () => {
  expect((await signUpInTimeZone("UTC"))["/auth/verify"]).toMatchObject({ deviceName: "Pixel 8" });
});
