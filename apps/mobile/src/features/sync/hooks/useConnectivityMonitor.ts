import { addNetworkStateListener } from "expo-network";
import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { CACHE_TAGS } from "../../../api/cacheTags";
import { baseApi, UNTRACKED } from "../../../store/baseApi";
import { useAppDispatch, useIsOffline } from "../../../store/hooks";
import { syncEndpoints } from "../api";

const PROBE_INTERVAL_MS = 5000;

/** Probes the API when the network changes and while offline, and refetches on recovery. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);

  useEffect(() => {
    function probeApi(): void {
      void dispatch(syncEndpoints.probeHealth.initiate(undefined, UNTRACKED));
    }

    function refetchQueries(): void {
      dispatch(baseApi.util.invalidateTags([...CACHE_TAGS]));
    }

    if (wasOffline.current && !isOffline) refetchQueries();
    wasOffline.current = isOffline;

    const probeTimer = isOffline ? setInterval(probeApi, PROBE_INTERVAL_MS) : undefined;
    const networkSubscription = addNetworkStateListener(probeApi);
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refetchQueries();
    });
    return () => {
      clearInterval(probeTimer);
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, [dispatch, isOffline]);
}
