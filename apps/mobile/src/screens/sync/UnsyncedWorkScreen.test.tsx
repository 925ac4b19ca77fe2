import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { showToast } from "../../components/feedback/Toast";
import { restoreOutbox } from "../../store/outboxSlice";
import { UnsyncedWorkScreen } from "./UnsyncedWorkScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("../../components/feedback/Toast");

beforeEach(async () => {
  const { store } = await renderInApp(<UnsyncedWorkScreen />);
  const record = { name: "outbox/unknown", value: { content: { text: "Chest is clear" } } };
  act(() => void store.dispatch(restoreOutbox({ items: [], unreadableRecords: [record] })));
});

function pressCopy() {
  return act(async () => fireEvent.press(screen.getByRole("button", { name: "Copy" })));
}

test("an unreadable record is reported with its text", () => {
  expect(screen.getByText("This work cannot be opened")).toBeOnTheScreen();
  expect(screen.getByText("Chest is clear")).toBeOnTheScreen();
});

test("Copy puts the text on the clipboard", async () => {
  await pressCopy();

  expect(setStringAsync).toHaveBeenLastCalledWith("Chest is clear");
});

test("a clipboard failure is shown", async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Clipboard unavailable"));

  await pressCopy();

  expect(showToast).toHaveBeenLastCalledWith("The text could not be copied.", "error");
});
