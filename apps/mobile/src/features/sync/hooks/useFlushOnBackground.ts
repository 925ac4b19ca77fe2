import { useEffect } from "react";
import { AppState } from "react-native";
import { flushStorage } from "../../../store/flushStorage";
import { useAppDispatch } from "../../../store/hooks";

/** Stores the last keystrokes as the app leaves the foreground, where timers stop and it may be killed. */
export function useFlushOnBackground(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") void dispatch(flushStorage());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
