import { useEffect, useEffectEvent, useState } from "react";

const CLOSE_DELAY_MS = 400;

/** Keeps a sheet open through a double tap, whose second tap would open the row beneath it. */
export function useDelayedClose(onClose: () => void): {
  isClosing: boolean;
  startClosing: () => void;
} {
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => closeSheet(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return { isClosing, startClosing: () => setIsClosing(true) };
}
