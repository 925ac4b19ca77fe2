import { useIsOffline } from "../../../store/hooks";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { useThumbnailQueryState, useThumbnailSubscription } from "../api";

const SCROLL_SETTLING_MS = 150;

/** The data URI of a photo's thumbnail. One that failed is requested again on reconnection. */
export function useThumbnail(patientId: string, id: string): string | undefined {
  const isOffline = useIsOffline();
  // A recycled row passes through many ids during a fast scroll, and requests only the last.
  const isScrolling = useDebouncedValue(id, SCROLL_SETTLING_MS) !== id;
  useThumbnailSubscription(
    { patientId, id },
    { skip: isOffline || isScrolling, refetchOnMountOrArgChange: false },
  );
  return useThumbnailQueryState({ patientId, id }).currentData;
}
