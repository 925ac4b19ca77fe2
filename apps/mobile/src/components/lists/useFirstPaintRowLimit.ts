import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useState, type RefObject } from "react";
import { sizes } from "../../theme";
import { useIsAfterFirstPaint } from "../../utils/useIsAfterFirstPaint";

/**
 * How many rows to give a list with a tall header, since FlashList mounts a whole viewport of rows
 * even when the header covers it. The limit is 0 while the header is measured, then enough rows to
 * fill the space below it, and Infinity after the first paint. Each row must be at least as tall
 * as a touch target.
 */
export function useFirstPaintRowLimit<Item>(listRef: RefObject<FlashListRef<Item> | null>): number {
  const [visibleRowCount, setVisibleRowCount] = useState(0);
  useLayoutEffect(() => {
    const list = listRef.current;
    if (!list) return;
    const freeHeight = list.getWindowSize().height - list.getFirstItemOffset();
    if (freeHeight > 0) setVisibleRowCount(Math.ceil(freeHeight / sizes.touchTarget));
  }, [listRef]);
  return useIsAfterFirstPaint() ? Infinity : visibleRowCount;
}
