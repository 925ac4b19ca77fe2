import { foldText, type Localized, type LocalizedFieldErrors } from "../common";
import type { PrintoutContext } from "../printouts";
import { findDefinitionProblems, type BlankDefinition } from "./blankDefinition";
import { getBlankLeaveStart, listBlanks, listUsedDefinitions } from "./blanks";
import { findBlankValueProblem, indexBlankValues, parseBlankDate } from "./blankValues";
import type { GeneralContent } from "./content";
import { joinMessages } from "./joinMessages";
import { findLeaveStartProblem } from "./leave";
import { listInlineBlanks } from "./optionalLines";

const MESSAGES = {
  formatRepeatedName: (name: string): Localized => ({
    en: `Two blanks are named “${name}”. Keep one.`,
    "pt-BR": `Há duas lacunas chamadas “${name}”. Mantenha só uma.`,
  }),
  repeatedRole: {
    en: "A document has one period of leave, with one first day and one number of days.",
    "pt-BR": "Um documento tem um só afastamento, com um primeiro dia e um número de dias.",
  },
  formatInlineOptional: (name: string): Localized => ({
    en: `“${name}” is optional, so it needs a line of its own, alone or after a label and a colon, with no numbering.`,
    "pt-BR": `“${name}” é opcional, por isso precisa de uma linha própria, sem mais nada ou após um rótulo e dois-pontos, sem numeração.`,
  }),
};

function findRepetitionProblems(
  { name, role }: BlankDefinition,
  earlierBlanks: BlankDefinition[],
): LocalizedFieldErrors {
  if (earlierBlanks.some((blank) => foldText(blank.name) === foldText(name)))
    return { name: MESSAGES.formatRepeatedName(name) };
  const isRoleTaken = role && earlierBlanks.some((blank) => blank.role === role);
  return isRoleTaken ? { role: MESSAGES.repeatedRole } : {};
}

/** Errors are keyed like `blanks.0.options`, or by the text that has an optional blank in a sentence. */
export function validateBlankDefinitions(content: GeneralContent): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  const definitions = listUsedDefinitions(content);
  definitions.forEach((blank, index) => {
    const problems = {
      ...findDefinitionProblems(blank),
      ...findRepetitionProblems(blank, definitions.slice(0, index)),
    };
    for (const [key, problem] of Object.entries(problems))
      errors[`blanks.${content.blanks?.indexOf(blank)}.${key}`] = problem;
  });

  const optionalKeys = definitions
    .filter(({ isOptional }) => isOptional)
    .map(({ name }) => foldText(name));
  if (optionalKeys.length === 0) return errors;
  for (const { path, names } of listInlineBlanks(content)) {
    const optionalNames = names.filter((name) => optionalKeys.includes(foldText(name)));
    const problem = joinMessages(optionalNames.map(MESSAGES.formatInlineOptional));
    if (problem) errors[path] = problem;
  }
  return errors;
}

/** Checks the filled values. `original` is the document that `content` corrects. */
export function validateBlankValues(
  content: GeneralContent,
  context: PrintoutContext,
  original: GeneralContent | null,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  const values = indexBlankValues(content.blankValues);
  for (const blank of listBlanks(content)) {
    const value = values.get(foldText(blank.name)) ?? "";
    const leaveStart = blank.role === "leaveStart" && parseBlankDate(value);
    const problem = leaveStart
      ? findLeaveStartProblem(leaveStart, context, original && getBlankLeaveStart(original))
      : findBlankValueProblem(blank, value);
    if (problem) errors[`blankValues.${blank.name}`] = problem;
  }
  return errors;
}
