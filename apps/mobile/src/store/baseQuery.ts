import type { BaseQueryApi, QueryReturnValue } from "@reduxjs/toolkit/query/react";
import {
  isConnectionError,
  isRetryableError,
  isServerFailure,
  isSignedOutError,
  type RequestError,
} from "../api/errors";
import type { HttpRequest } from "../api/httpClient";
import { getCacheKey, readCachedResponse } from "./cachedResponses";
import { setOffline, type ConnectivityState, type ResponseMeta } from "./connectivitySlice";
import { expireSession, type SessionState } from "./sessionSlice";
import type { StoreDependencies } from "./storeDependencies";

export const HEALTH_URL = "/health";

type ApiRequest = HttpRequest & {
  /** Keeps a GET out of the offline cache, for a response that must never be stale. */
  skipOfflineCache?: boolean;
  /** Stores a mutation's response as the cached response of this GET URL. */
  cacheAs?: string;
};

type ApiResult = QueryReturnValue<unknown, RequestError, ResponseMeta>;

type BaseQueryState = { session: SessionState; connectivity: ConnectivityState };

/** Sends `request`, tracks connectivity, and serves GETs from the offline cache on failure. */
export async function sendApiRequest(request: ApiRequest, api: BaseQueryApi): Promise<ApiResult> {
  const { httpClient, persistence } = api.extra as StoreDependencies;
  const getState = api.getState as () => BaseQueryState;
  const { token } = getState().session;
  // Read before any await, so that a late response cannot reach another account's cache.
  const responseCache = persistence.getResponseCache();
  const isCacheable = (request.method ?? "GET") === "GET" && !request.skipOfflineCache;

  async function readCache(fallbackError?: RequestError): Promise<ApiResult | undefined> {
    if (!isCacheable || !responseCache) return undefined;
    const cached = await readCachedResponse(responseCache, request);
    return cached && { data: cached.data, meta: { loadedAt: cached.loadedAt, fallbackError } };
  }

  /** After a 5xx response, the health check tells one failing route from an outage. */
  async function isApiDown(error: RequestError | undefined): Promise<boolean> {
    if (!isServerFailure(error)) return false;
    if (isConnectionError(error) || request.url === HEALTH_URL) return true;
    if (getState().connectivity.isOffline) return true;
    return isServerFailure((await httpClient({ url: HEALTH_URL }, null)).error);
  }

  // While offline, the health probe detects recovery, so cached screens need not wait for a timeout.
  const offlineResult = getState().connectivity.isOffline ? await readCache() : undefined;
  if (offlineResult) return offlineResult;

  const loadedAt = Date.now();
  const result = await httpClient(request, token);
  const isOffline = await isApiDown(result.error);
  if (isOffline !== getState().connectivity.isOffline) api.dispatch(setOffline(isOffline));

  if (result.error) {
    if (token && isSignedOutError(result.error)) api.dispatch(expireSession(token));
    if (!isRetryableError(result.error)) return result;
    return (await readCache(isOffline ? undefined : result.error)) ?? result;
  }

  const { data } = result;
  if (isCacheable)
    responseCache?.writeResponse(getCacheKey(request.url, request.params), data, loadedAt);
  if (request.cacheAs) responseCache?.writeResponse(getCacheKey(request.cacheAs), data);
  return { data, meta: { loadedAt } };
}
