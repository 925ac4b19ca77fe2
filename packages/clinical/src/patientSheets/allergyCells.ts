import { getSchemaMessage, MAX_LIST_LENGTH, proseSchema, type Localized } from "../common";
import {
  addTypedAllergies,
  normalizeAllergies,
  patientFieldsSchema,
  type AllergyRecord,
} from "../patients";
import { isBlankCell, isYesValue, toPlaceholderKey, type HeadedText } from "./cells";
import { isSpecificAllergyHeading } from "./headings";
import { formatCellError, formatCellWarning, readText, type OptionalReading } from "./readings";

export type AllergyReading =
  (OptionalReading<AllergyRecord> & { error?: never }) | { error: Localized };

const NOT_RECORDED: AllergyRecord = { allergies: [], noKnownAllergies: false };
/** The form's splitting takes quadratic time, and tags may have commas of their own. */
const MAX_SEPARATOR_COUNT = MAX_LIST_LENGTH * 3;
/** An unticked box does not show that anyone asked. */
const UNTICKED_KEY = /^(?:n|false|falso|0)$/;
const LIST_BULLET = /^[ \t]*[-•*] +/gm;

const UNTICKED_CAUSE: Localized = {
  en: "For no known allergies, write “none”.",
  "pt-BR": "Para sem alergias conhecidas, escreva “nega”.",
};
const TOO_MANY_CAUSE: Localized = {
  en: `List at most ${MAX_LIST_LENGTH} allergies.`,
  "pt-BR": `Liste no máximo ${MAX_LIST_LENGTH} alergias.`,
};

function isUnticked({ text }: HeadedText): boolean {
  return UNTICKED_KEY.test(toPlaceholderKey(text));
}

function findCellCause(text: string): Localized | undefined {
  if (text.split(/[,;\n]/).length > MAX_SEPARATOR_COUNT) return TOO_MANY_CAUSE;
  return readText(text, proseSchema).cause;
}

function readAllergyCell({ heading, text }: HeadedText): AllergyRecord {
  // "Yes" tells of an allergy only together with its heading, as in "Latex allergy: yes".
  if (isYesValue(text) && heading !== "") {
    return { allergies: [`${heading}: ${text}`], noKnownAllergies: false };
  }
  const typedText = text.replace(LIST_BULLET, "").replace(/[\r\n]+/g, ";");
  const { allergies, noKnownAllergies } = addTypedAllergies(NOT_RECORDED, typedText);
  return {
    allergies: allergies.filter((tag) => !isBlankCell(tag)),
    noKnownAllergies: noKnownAllergies && !isSpecificAllergyHeading(heading),
  };
}

/** Splits as the form does. Text that cannot be stored is an error, never a warning. */
export function readAllergies(cells: HeadedText[]): AllergyReading {
  for (const { text } of cells) {
    const cause = findCellCause(text);
    if (cause) return { error: formatCellError("allergies", text, cause) };
  }

  const records = cells.filter((cell) => !isUnticked(cell)).map(readAllergyCell);
  const tags = records.flatMap(({ allergies }) => allergies);
  const result = patientFieldsSchema.shape.allergies.safeParse(tags);
  if (!result.success) {
    const cause = getSchemaMessage(result.error.issues[0] ?? result.error);
    return { error: formatCellError("allergies", tags.join(", "), cause) };
  }

  const noKnownAllergies = records.some((record) => record.noKnownAllergies);
  const warnings = cells
    .filter((cell) => isUnticked(cell) && !isSpecificAllergyHeading(cell.heading))
    .map(({ text }) => formatCellWarning("allergies", text, UNTICKED_CAUSE));
  return { value: normalizeAllergies({ allergies: result.data, noKnownAllergies }), warnings };
}
