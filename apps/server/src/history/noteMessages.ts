import {
  createLocalized,
  formatShortDate,
  MAX_LIST_LENGTH,
  type Localized,
} from "@rubrica/clinical/common";
import {
  describeHistoryEntry,
  type NoteAmendment,
  type NoteHistoryEntry,
} from "@rubrica/clinical/history";
import { ALREADY_SAVED, SAVED_IN_OTHER_RECORD } from "../common/recordMessages";

const MAX_QUOTE_LENGTH = 200;

export const NOTE_MESSAGES = {
  otherRecord: SAVED_IN_OTHER_RECORD,
  enteredInError: {
    en: "This note is marked as entered in error.",
    "pt-BR": "Esta anotação está marcada como registrada por engano.",
  },
  tooManyAddenda: {
    en: `A note takes at most ${MAX_LIST_LENGTH} addenda. Write a new note.`,
    "pt-BR": `Uma anotação aceita no máximo ${MAX_LIST_LENGTH} adendos. Escreva uma nova anotação.`,
  },
} satisfies Record<string, Localized>;

function quoteText(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? "…" : "";
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join("")}${ellipsis}”`;
}

export function createSavedNoteMessage(note: NoteHistoryEntry): Localized {
  return createLocalized((language) => {
    const { label, summary } = describeHistoryEntry(note, language);
    const date = formatShortDate(note.date, language);
    return `${ALREADY_SAVED[language]}: ${label}, ${date}, ${quoteText(summary)}`;
  });
}

export function createSavedAmendmentMessage({ text }: NoteAmendment): Localized {
  return createLocalized((language) => `${ALREADY_SAVED[language]}: ${quoteText(text)}`);
}
