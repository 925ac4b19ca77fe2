import { act, screen } from "@testing-library/react-native";
import { AppState, Text } from "react-native";
import { renderInApp } from "../../../../test/native/renderInApp";
import { useToday } from "./hooks";

function Today() {
  return <Text>{useToday()}</Text>;
}

afterEach(() => jest.useRealTimers());

test("an open screen has the new day when the app returns after midnight", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-31T23:50:00-03:00"), advanceTimers: true });
  await renderInApp(<Today />);
  expect(screen.getByText("2027-01-31")).toBeOnTheScreen();

  jest.setSystemTime(new Date("2027-02-01T07:00:00-03:00"));
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("active");
  });

  expect(screen.getByText("2027-02-01")).toBeOnTheScreen();
});
