import { useEffect, useState } from "react";

/** Longer than the usual interval between keys on a phone. */
export const TYPING_DEBOUNCE_MS = 400;

export function useDebouncedValue<Value>(value: Value, delayMs = TYPING_DEBOUNCE_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
