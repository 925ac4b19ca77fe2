import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { LayoutChangeEvent, View } from "react-native";

export type MeasuredViewProps = {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** The width of the view that gets the returned props. `onLayout` alone would report it a frame late. */
export function useMeasuredWidth(): [width: number, viewProps: MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.getBoundingClientRect().width ?? 0), []);
  return [width, { ref, onLayout: (event) => setWidth(event.nativeEvent.layout.width) }];
}
