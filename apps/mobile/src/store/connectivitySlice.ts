import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Offline means that the API does not answer, whatever the phone's network state is. */
export type ConnectivityState = { isOffline: boolean };

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOffline: false } as ConnectivityState,
  reducers: {
    setOffline(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
});

export const { setOffline } = connectivitySlice.actions;
