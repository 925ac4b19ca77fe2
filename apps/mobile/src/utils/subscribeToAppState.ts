import { AppState } from "react-native";

/** For `useSyncExternalStore`, with a value that can change while the app is in the background. */
export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}
