import { useEffect, useState } from "react";

/** Turns true, and stays so, once `isWaiting` has held for `timeoutMs`. */
export function useHasTimedOut(isWaiting: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [isWaiting, timeoutMs]);

  return hasTimedOut;
}
