import { act, screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { addUnsentPhoto } from "../../../../../../test/native/unsentPhoto";
import { SignOutSheet } from "./SignOutSheet";

test.each([
  [0, /Work that has not synced stays on this phone until you return/],
  [2, /^Signing out deletes 2 files/],
])("with %i unsent photos, the message matches %s", async (photoCount, expectedMessage) => {
  const { store } = await renderInApp(<SignOutSheet onClose={() => {}} />);
  for (let index = 0; index < photoCount; index++) await act(async () => addUnsentPhoto(store));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
