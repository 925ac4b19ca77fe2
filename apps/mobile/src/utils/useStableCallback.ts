import { useLayoutEffect, useRef } from "react";

/**
 * A handler that keeps its identity and calls the latest `callback`, so that typing in one field
 * does not render the others. Do not call it during a render.
 */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callbackArguments: Arguments) => Result,
): (...callbackArguments: Arguments) => Result {
  const latestRef = useRef(callback);
  useLayoutEffect(() => {
    latestRef.current = callback;
  });
  return (...callbackArguments) => latestRef.current(...callbackArguments);
}
