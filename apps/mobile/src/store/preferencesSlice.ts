import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { channelSchema } from "@rubrica/clinical/deliveries";
import { z } from "zod";
import { clearSession } from "./sessionSlice";

/** Kept on this phone until sign-out. */
export const preferencesSchema = z.object({
  /** Null before the first send. */
  lastChannels: z.array(channelSchema).nullable(),
  biometrics: z.enum(["undecided", "enabled", "declined"]),
  /** The deleted patients that this phone has erased from its cache. */
  evictedPatientIds: z.array(z.string()).default([]),
  /** The id of the kept record, by the id of each duplicate that was merged into it. */
  keptPatientIds: z.record(z.string(), z.string()).default({}),
});
export type Preferences = z.output<typeof preferencesSchema>;

const initialState: Preferences = {
  lastChannels: null,
  biometrics: "undecided",
  evictedPatientIds: [],
  keptPatientIds: {},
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
