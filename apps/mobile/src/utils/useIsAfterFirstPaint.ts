import { useEffect, useState } from "react";
import { runAfterPaint } from "./runAfterPaint";

/** False until the component's first frame is on screen. For content outside the first viewport. */
export function useIsAfterFirstPaint(): boolean {
  const [isAfterFirstPaint, setIsAfterFirstPaint] = useState(false);
  useEffect(() => runAfterPaint(() => setIsAfterFirstPaint(true)), []);
  return isAfterFirstPaint;
}
