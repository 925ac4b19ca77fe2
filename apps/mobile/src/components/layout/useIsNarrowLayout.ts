import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** True on a small phone or with large text, where decoration must give its width to the text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
