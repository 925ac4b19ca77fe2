import type { BaseQueryApi } from "@reduxjs/toolkit/query/react";
import { setOffline, type ConnectivityState } from "../store/connectivitySlice";
import { expireSession, type SessionState } from "../store/sessionSlice";
import type { StoreDependencies } from "../store/storeDependencies";
import { isConnectionError, isRetryableError, isSignedOutError } from "./errors";
import type { HttpRequest, HttpResult } from "./httpClient";

type ApiRequest = HttpRequest & {
  /** Keeps a GET out of the offline cache, for a response that must never be stale. */
  skipOfflineCache?: boolean;
  /** Stores a mutation's response as the cached response of this GET URL. */
  cacheAs?: string;
};

type BaseQueryState = { session: SessionState; connectivity: ConnectivityState };

function getCacheKey(url: string, params: HttpRequest["params"] = {}): string {
  return `${url} ${JSON.stringify(params)}`;
}

/** Sends `request`, tracks connectivity, and serves GETs from the offline cache on failure. */
export async function sendApiRequest(request: ApiRequest, api: BaseQueryApi): Promise<HttpResult> {
  const { httpClient, persistence } = api.extra as StoreDependencies;
  const getState = api.getState as () => BaseQueryState;
  const { token } = getState().session;
  // Read before any await, so that a late response cannot reach another account's cache.
  const responseCache = persistence.getResponseCache();
  const isCacheable = (request.method ?? "GET") === "GET" && !request.skipOfflineCache;
  const cacheKey = getCacheKey(request.url, request.params);

  async function readCache(): Promise<unknown> {
    return isCacheable ? responseCache?.readResponse(cacheKey) : undefined;
  }

  // While offline, the health probe detects recovery, so cached screens need not wait for a timeout.
  const offlineData = getState().connectivity.isOffline ? await readCache() : undefined;
  if (offlineData !== undefined) return { data: offlineData };

  const result = await httpClient(request, token);
  const fallbackData = isRetryableError(result.error) ? await readCache() : undefined;

  const wasOffline = getState().connectivity.isOffline;
  // A 5xx response, such as the health probe's while the database is down, is not a recovery.
  const isOffline = wasOffline
    ? isRetryableError(result.error)
    : isConnectionError(result.error) || fallbackData !== undefined;
  if (isOffline !== wasOffline) api.dispatch(setOffline(isOffline));

  if (fallbackData !== undefined) return { data: fallbackData };
  if (result.error) {
    if (token && isSignedOutError(result.error)) api.dispatch(expireSession(token));
    return result;
  }

  if (isCacheable) responseCache?.writeResponse(cacheKey, result.data);
  if (request.cacheAs) responseCache?.writeResponse(getCacheKey(request.cacheAs), result.data);
  return result;
}
