import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { showToast } from "../../../components/feedback/Toast";
import { DocumentLinks } from "./DocumentLinks";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("../../../components/feedback/Toast", () => ({ showToast: jest.fn() }));

async function pressCopyCode() {
  await renderInApp(
    <DocumentLinks document={{ verificationCode: "K7M2QX9P" } as ClinicalDocument} />,
  );
  await fireEventAsync.press(screen.getByLabelText(/^Copy code/));
}

test("the verification code goes to the clipboard", async () => {
  await pressCopyCode();
  expect(setStringAsync).toHaveBeenCalledWith("K7M2QX9P");
});

test("a clipboard failure is shown", async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Clipboard is unavailable"));
  await pressCopyCode();
  expect(showToast).toHaveBeenLastCalledWith("The code could not be copied.", "error");
});
