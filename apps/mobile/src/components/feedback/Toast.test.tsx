import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, StyleSheet, Text } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { Screen } from "../layout/Screen";
import { ToastHost } from "./Toast";

const WINDOW_LAYOUT = { x: 0, y: 0, width: 320, height: 640 };
const FOOTER_HEIGHT = 150;
const KEYBOARD_HEIGHT = 300;

jest.useFakeTimers();

function listAncestors(element: ReactTestInstance): ReactTestInstance[] {
  const { parent } = element;
  if (!parent) return [];
  return [...(typeof parent.type === "string" ? [parent] : []), ...listAncestors(parent)];
}

function listToastFrames(): ReactTestInstance[] {
  return listAncestors(screen.getByTestId("toastAnimatedContainer"));
}

function getSpaceBelowToast(): number {
  return listToastFrames()
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .reduce((sum, style) => sum + (style.marginBottom ?? 0) + (style.paddingBottom ?? 0), 0);
}

beforeEach(async () => {
  render(
    <>
      <Screen footer={<Text>Save</Text>}>{null}</Screen>
      <ToastHost />
    </>,
  );
  await act(async () => {
    fireEvent(screen.getByText("Save"), "layout", {
      nativeEvent: { layout: { ...WINDOW_LAYOUT, height: FOOTER_HEIGHT } },
    });
    const host = listToastFrames().find(({ props }) => props.onLayout)!;
    host.props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW_LAYOUT } });
  });
});

test("a toast stays above a footer that large text has made tall", () => {
  expect(getSpaceBelowToast()).toBe(FOOTER_HEIGHT);
});

test("a toast stays above a footer that the keyboard has raised", async () => {
  const endCoordinates = {
    screenY: WINDOW_LAYOUT.height - KEYBOARD_HEIGHT,
    height: KEYBOARD_HEIGHT,
  };

  await act(async () => {
    const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
    DeviceEventEmitter.emit(eventName, { endCoordinates });
  });

  expect(getSpaceBelowToast()).toBe(KEYBOARD_HEIGHT + FOOTER_HEIGHT);
});
