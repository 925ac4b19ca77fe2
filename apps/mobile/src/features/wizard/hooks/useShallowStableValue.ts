import { useState } from "react";
import { shallowEqual } from "react-redux";

/** Keeps the previous reference for as long as `value` is shallowly equal to it. */
export function useShallowStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (shallowEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
