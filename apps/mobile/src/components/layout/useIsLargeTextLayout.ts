import { useWindowDimensions } from "react-native";

const MIN_SCALED_WIDTH = 280;

/** True when enlarged text leaves less room than the smallest phone has, so rows must wrap. */
export function useIsLargeTextLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
