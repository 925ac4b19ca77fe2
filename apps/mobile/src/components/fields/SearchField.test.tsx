import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { TYPING_DEBOUNCE_MS } from "../../utils/useDebouncedValue";
import { SearchField } from "./SearchField";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function typeSearch(...texts: string[]) {
  const onChangeText = jest.fn();
  await render(<SearchField label="Search" value="" onChangeText={onChangeText} />);
  for (const text of texts) await fireEvent.changeText(screen.getByLabelText("Search"), text);
  return onChangeText;
}

test("only the last text is reported, after the debounce delay", async () => {
  const onChangeText = await typeSearch("a", "an", "ana");

  await act(async () => jest.advanceTimersByTime(TYPING_DEBOUNCE_MS));

  expect(onChangeText.mock.calls).toEqual([["ana"]]);
});

test("clearing the field discards the pending text", async () => {
  const onChangeText = await typeSearch("ana");

  await fireEvent.press(screen.getByLabelText("Clear search"));
  await act(async () => jest.advanceTimersByTime(TYPING_DEBOUNCE_MS));

  expect(onChangeText.mock.calls).toEqual([[""]]);
});
