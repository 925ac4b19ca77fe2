import { screen } from "@testing-library/react-native";
import { Dimensions, Text } from "react-native";
import { renderInApp } from "../../../../../test/native/renderInApp";
import { ListRow } from "./ListRow";

function renderRow(fontScale: number): ReturnType<typeof renderInApp> {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  return renderInApp(<ListRow title="Settings" leading={<Text>Icon</Text>} onPress={() => {}} />);
}

test("the smallest phone shows a row's icon", async () => {
  await renderRow(1);
  expect(screen.getByText("Icon")).toBeOnTheScreen();
});

test("large text takes the width of a row's icon", async () => {
  await renderRow(1.5);
  expect(screen.queryByText("Icon")).toBeNull();
});
