import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";
import { useState } from "react";

/** `value`, in which each part keeps its identity while it stays deeply equal. For JSON data only. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const sharedValue = copyWithStructuralSharing(previousValue, value);
  if (sharedValue !== previousValue) setPreviousValue(sharedValue);
  return sharedValue;
}
