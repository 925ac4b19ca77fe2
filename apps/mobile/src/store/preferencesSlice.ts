import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Channel } from "@rubrica/clinical/deliveries";
import { clearSession } from "./sessionSlice";

/** Kept on this phone until sign-out. */
export type Preferences = {
  /** Null before the first send. */
  lastChannels: Channel[] | null;
  biometrics: "undecided" | "enabled" | "declined";
};

const initialState: Preferences = {
  lastChannels: null,
  biometrics: "undecided",
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const { updatePreferences } = preferencesSlice.actions;
