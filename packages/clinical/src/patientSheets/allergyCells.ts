import {
  getSchemaMessage,
  MAX_LIST_LENGTH,
  proseSchema,
  toPlaceholderKey,
  type Localized,
} from "../common";
import {
  addTypedAllergies,
  normalizeAllergies,
  patientFieldsSchema,
  type AllergyRecord,
} from "../patients";
import { findAllergyScope, type AllergyScope } from "./allergyHeadings";
import { isBlankCell, isYesValue, type HeadedText } from "./cells";
import { listHeadingWords, splitCamelCase } from "./headings";
import { formatCellError, formatCellWarning, readText, type OptionalReading } from "./readings";

export type AllergyReading =
  (OptionalReading<AllergyRecord> & { error?: never }) | { error: Localized };

type AllergyCell = HeadedText & { scope: AllergyScope | undefined };

const NOT_RECORDED: AllergyRecord = { allergies: [], noKnownAllergies: false };
/** The form's splitting takes quadratic time, and tags may have commas of their own. */
const MAX_SEPARATOR_COUNT = MAX_LIST_LENGTH * 3;
/** An unticked box does not show that anyone asked. */
const UNTICKED_KEY = /^(?:n|false|falso|0)$/;
const WHOLE_DENIAL = /all?erg|^nkd?a$/i;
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

/** A cell with no heading is as general as the form's field. */
function toAllergyCell(cell: HeadedText): AllergyCell {
  const scope = cell.heading === "" ? "general" : findAllergyScope(listHeadingWords(cell.heading));
  return { scope, ...cell };
}

function readAllergyCell({ heading, text, scope }: AllergyCell): AllergyRecord {
  const typedText = text.replace(LIST_BULLET, "").replace(/[\r\n]+/g, ";");
  const record = addTypedAllergies(NOT_RECORDED, typedText);
  const tags = record.allergies.filter((tag) => !isBlankCell(tag));
  // Under "Latex allergy", neither "yes" nor "hives" names the allergen.
  const needsHeading = heading !== "" && (scope === "specific" || isYesValue(text));
  // Under any other heading, "no" may deny only one allergy.
  const isAboutAllAllergies = scope === "general" || (!scope && WHOLE_DENIAL.test(text));
  return {
    allergies: needsHeading ? tags.map((tag) => `${splitCamelCase(heading)}: ${tag}`) : tags,
    noKnownAllergies: record.noKnownAllergies && isAboutAllAllergies,
  };
}

/** Splits as the form does. Text that cannot be stored is an error, never a warning. */
export function readAllergies(texts: HeadedText[]): AllergyReading {
  const cells = texts.map(toAllergyCell);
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
    .filter((cell) => isUnticked(cell) && cell.scope === "general")
    .map(({ text }) => formatCellWarning("allergies", text, UNTICKED_CAUSE));
  return { value: normalizeAllergies({ allergies: result.data, noKnownAllergies }), warnings };
}
