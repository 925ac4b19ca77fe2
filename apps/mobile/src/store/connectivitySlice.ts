import { createSlice, isFulfilled, type PayloadAction } from "@reduxjs/toolkit";
import type { RequestError } from "../api/errors";

const MAX_FALLBACK_COUNT = 50;

/** Describes the data that a query resolved to. */
export type ResponseMeta = {
  /** When the request for this data was sent, in epoch milliseconds. */
  loadedAt: number;
  /** The server error in place of which the cached response was served. */
  fallbackError?: RequestError;
};

export type ConnectivityState = {
  /** Offline means that the API does not answer, whatever the phone's network state is. */
  isOffline: boolean;
  /** The latest queries that fell back to the cache although the API is up. */
  fallbacks: { requestId: string; error: RequestError }[];
};

const initialState: ConnectivityState = { isOffline: false, fallbacks: [] };

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState,
  reducers: {
    setOffline(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isFulfilled, (state, { meta }) => {
      const error = (meta as { baseQueryMeta?: ResponseMeta }).baseQueryMeta?.fallbackError;
      if (!error) return;
      const fallback = { requestId: meta.requestId, error };
      state.fallbacks = [...state.fallbacks, fallback].slice(-MAX_FALLBACK_COUNT);
    }),
});

export const { setOffline } = connectivitySlice.actions;
