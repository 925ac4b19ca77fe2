import type { CalendarDate } from "@rubrica/clinical/common";
import {
  listBlanks,
  type BlankDefinition,
  type GeneralContent,
} from "@rubrica/clinical/generalDocuments";

/** About three printed lines, in words that both languages share. */
const PARAGRAPH = "ECG normal, TSH normal, RX normal. ".repeat(8).trim();

function buildAnswer({ type, options = [] }: BlankDefinition, today: CalendarDate): string {
  const answers = {
    text: "Artroscopia",
    paragraph: PARAGRAPH,
    number: "2",
    date: today,
    choice: options.at(-1) ?? "",
    teeth: "36",
  };
  return answers[type];
}

/** A valid value for every blank of `content`, the optional ones included. */
export function answerBlanks(content: GeneralContent, today: CalendarDate): Record<string, string> {
  return Object.fromEntries(
    listBlanks(content).map((blank) => [blank.name, buildAnswer(blank, today)]),
  );
}
