import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Professional } from "@rubrica/clinical/accounts";

export type Session = { token: string; professional: Professional };

export type SessionState = {
  /** "expired" means that the API refused the token; "closing" that local cleanup is running. */
  status: "restoring" | "signedOut" | "signedIn" | "expired" | "closing";
  token: string | null;
  professional: Professional | null;
  /** False only between a sign-in and the first screen after it. */
  locksOnMount: boolean;
};

const initialState: SessionState = {
  status: "restoring",
  token: null,
  professional: null,
  locksOnMount: false,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setSession(_state, { payload }: PayloadAction<Session & { locksOnMount: boolean }>) {
      return { ...payload, status: "signedIn" as const };
    },
    setProfessional(state, { payload }: PayloadAction<Professional>) {
      if (state.professional?.id === payload.id) state.professional = payload;
    },
    enableLockOnMount(state) {
      state.locksOnMount = true;
    },
    /** Takes the refused token, so that a late 401 cannot end a newer session. */
    expireSession(state, { payload: token }: PayloadAction<string>) {
      if (state.status === "signedIn" && state.token === token) state.status = "expired";
    },
    beginClosingSession(state) {
      state.status = "closing";
    },
    clearSession() {
      return { ...initialState, status: "signedOut" as const };
    },
  },
});

export const {
  setSession,
  setProfessional,
  enableLockOnMount,
  expireSession,
  beginClosingSession,
  clearSession,
} = sessionSlice.actions;
