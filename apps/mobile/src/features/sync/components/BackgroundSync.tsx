import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector, useIsOffline } from "../../../store/hooks";
import type { OutboxItem } from "../../../store/outboxItems";
import { useConnectivityMonitor } from "../hooks/useConnectivityMonitor";
import { useFlushOnBackground } from "../hooks/useFlushOnBackground";
import { canUpload, syncOutbox } from "../syncOutbox";

const DEBOUNCE_MS = 500;
const RETRY_INTERVAL_MS = 5000;

function selectUploadableContents(state: RootState): OutboxItem["content"][] {
  return Object.values(state.outbox.items)
    .filter((item) => canUpload(state, item))
    .map(({ content }) => content);
}

/** Uploads the outbox after each pause in editing. A component, so that edits re-render only it. */
export function BackgroundSync(): null {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const uploadableContents = useAppSelector(selectUploadableContents, shallowEqual);
  useConnectivityMonitor();
  useFlushOnBackground();

  useEffect(() => {
    if (isOffline || uploadableContents.length === 0) return undefined;
    const debounceTimer = setTimeout(() => dispatch(syncOutbox()), DEBOUNCE_MS);
    const retryTimer = setInterval(() => dispatch(syncOutbox()), RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [dispatch, isOffline, uploadableContents]);

  return null;
}
