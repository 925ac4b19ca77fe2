import { usePreventScreenCapture } from "expo-screen-capture";

/** Android takes its snapshot before JavaScript can draw, so the window is marked as secure. */
export function AppSwitcherCover(): null {
  usePreventScreenCapture();
  return null;
}
