import { useEffect, useRef, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useDeviceServices } from "../../../services/deviceServices";
import { useAppSelector, useProfessional } from "../../../store/hooks";

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** Locks at a cold start and after `BACKGROUND_TIMEOUT_MS` in the background. */
export function useAppLock(): { isLocked: boolean; unlockApp: () => void } {
  const { deviceLock } = useDeviceServices();
  const { hasPin } = useProfessional();
  const wasRestored = useAppSelector((state) => state.session.wasRestored);
  const [isLocked, setIsLocked] = useState(wasRestored);
  const backgroundStartMs = useRef<number | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") backgroundStartMs.current ??= Date.now();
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
