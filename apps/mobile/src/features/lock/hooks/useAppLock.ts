import { useEffect, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useDeviceServices } from "../../../services/deviceServices";
import { useAppDispatch, useAppSelector, useProfessional } from "../../../store/hooks";
import { enableLockOnMount } from "../../../store/sessionSlice";

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** Locks at a cold start and after `BACKGROUND_TIMEOUT_MS` in the background. */
export function useAppLock(): { isLocked: boolean; unlockApp: () => void } {
  const dispatch = useAppDispatch();
  const { deviceLock } = useDeviceServices();
  const { hasPin } = useProfessional();
  const locksOnMount = useAppSelector((state) => state.session.locksOnMount);
  const [isLocked, setIsLocked] = useState(locksOnMount);
  const backgroundStartMs = useRef<number | null>(null);

  // Android can destroy the activity and keep the store, so the app mounts again with no cold start.
  useEffect(() => void dispatch(enableLockOnMount()), [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background" && backgroundStartMs.current === null)
        backgroundStartMs.current = Date.now();
      if (appState !== "active" || backgroundStartMs.current === null) return;

      const elapsedMs = Date.now() - backgroundStartMs.current;
      backgroundStartMs.current = null;
      // A negative duration means that the phone's clock was set back.
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) {
        Keyboard.dismiss();
        setIsLocked(true);
      }
    });
    return () => subscription.remove();
  }, []);

  // With neither a PIN nor a screen lock, there is nothing to ask for.
  useEffect(() => {
    if (!isLocked || hasPin) return;
    void deviceLock.hasScreenLock().then((hasScreenLock) => {
      if (!hasScreenLock) setIsLocked(false);
    });
  }, [deviceLock, hasPin, isLocked]);

  return { isLocked, unlockApp: () => setIsLocked(false) };
}
