import { createContext, use } from "react";

export const VisibleRowIdsContext = createContext<string[]>([]);

/** True once the row `id` of a PagedList has been in the viewport for 250 ms, FlashList's default. */
export function useIsRowVisible(id: string): boolean {
  return use(VisibleRowIdsContext).includes(id);
}
