import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Channel } from "@rubrica/clinical/deliveries";
import { clearSession, setProfessional } from "./sessionSlice";

/** Kept on this phone until sign-out. */
export type Preferences = {
  /** Null before the first send. */
  lastChannels: Channel[] | null;
  biometrics: "undecided" | "enabled" | "declined";
  /** True while the outcome of an account deletion request is unknown. */
  isDeletionUnconfirmed: boolean;
};

const initialState: Preferences = {
  lastChannels: null,
  biometrics: "undecided",
  isDeletionUnconfirmed: false,
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clearSession, () => initialState)
      // The API returns a profile only for an account that is not locked.
      .addCase(setProfessional, (state) => {
        state.isDeletionUnconfirmed = false;
      }),
});

export const { updatePreferences } = preferencesSlice.actions;
