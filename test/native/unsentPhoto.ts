import { randomUUID } from "node:crypto";
import { createVisitItem } from "../../apps/mobile/src/features/history/visitThunks";
import type { AppStore } from "../../apps/mobile/src/store/createStore";
import { putItem } from "../../apps/mobile/src/store/outboxSlice";

/** Keeps an unfinished visit with one photo, and returns the photo's URI. */
export function addUnsentPhoto(store: AppStore, patientId: string = randomUUID()): string {
  const id = randomUUID();
  const uri = `file:///cache/ImageManipulator/${id}.jpg`;
  const item = createVisitItem(
    { patientId, patientName: "Ana Souza" },
    { date: "2025-03-10", files: [{ id, uri, mediaType: "image/jpeg", title: "" }] },
  );
  store.dispatch(putItem(item));
  return uri;
}
