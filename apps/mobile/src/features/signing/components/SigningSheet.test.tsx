import { fireEventAsync, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { UNREACHABLE } from "../../../../../../test/support/appFakes";
import { buildProfessional } from "../../../../../../test/support/people";
import { SigningSheet } from "./SigningSheet";

const PIN = "481926";

async function setFirstPin(onSign: () => Promise<void>) {
  await renderInApp(<SigningSheet title="Sign" onSign={onSign} onClose={() => {}} />, {
    professional: buildProfessional({ hasPin: false }),
    httpClient: async () => ({ data: null }),
  });
  await fireEventAsync.changeText(screen.getByLabelText("New PIN"), PIN);
  await fireEventAsync.changeText(screen.getByLabelText("Repeat the PIN"), PIN);
  await fireEventAsync.changeText(screen.getByLabelText("Password"), "a password");
  await fireEventAsync.press(screen.getByLabelText("Set PIN and sign"));
}

/** Only iOS reports it. */
async function finishDismissal() {
  if (Platform.OS === "ios") await fireEventAsync(screen.UNSAFE_getByType(Modal), "dismiss");
}

test("on iOS, the first signature waits for the modal to close", async () => {
  const onSign = jest.fn(async () => {});
  await setFirstPin(onSign);
  expect(onSign).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);

  await finishDismissal();

  expect(onSign.mock.calls).toEqual([[{ pin: PIN }]]);
});

test("a failed first signature can be retried without the PIN", async () => {
  const onSign = jest.fn(async () => {}).mockRejectedValueOnce(UNREACHABLE.error);
  await setFirstPin(onSign);
  await finishDismissal();

  await fireEventAsync.press(screen.getByLabelText("Retry"));

  expect(onSign).toHaveBeenNthCalledWith(2, { pin: PIN });
});
