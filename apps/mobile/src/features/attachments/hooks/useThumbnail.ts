import { useIsRowVisible } from "../../../components/lists/VisibilityTrackingList";
import { useIsOffline } from "../../../store/hooks";
import { useThumbnailQueryState, useThumbnailSubscription } from "../api";

/** The thumbnail's data URI. Until it has loaded, it is requested whenever its row comes into sight. */
export function useThumbnail(patientId: string, id: string): string | undefined {
  const isOffline = useIsOffline();
  const isVisible = useIsRowVisible(id);
  useThumbnailSubscription(
    { patientId, id },
    { skip: isOffline || !isVisible, refetchOnMountOrArgChange: false },
  );
  return useThumbnailQueryState({ patientId, id }).currentData;
}
