import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "@rubrica/clinical/common";

/** "phone" follows the phone's language. */
export type LanguageChoice = Language | "phone";

/** `choice` is null until it has been read from storage. A sign-out keeps it. */
type LanguageState = { choice: LanguageChoice | null };

const initialState: LanguageState = { choice: null };

export const languageSlice = createSlice({
  name: "language",
  initialState,
  reducers: {
    setLanguageChoice: (_state, { payload }: PayloadAction<LanguageChoice>) => ({
      choice: payload,
    }),
  },
});

export const { setLanguageChoice } = languageSlice.actions;
