import { z } from "zod";
import {
  createListSchema,
  defineSchemaMessage,
  hasVisibleText,
  lineSchema,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";

const MIN_OPTION_COUNT = 2;

const MESSAGES = {
  missingName: { en: "Give this blank a name.", "pt-BR": "Dê um nome a esta lacuna." },
  bracketInName: {
    en: "Write the name without square brackets.",
    "pt-BR": "Escreva o nome sem colchetes.",
  },
  unknownType: {
    en: "Use text, paragraph, number, date, choice or teeth.",
    "pt-BR": "Use “text”, “paragraph”, “number”, “date”, “choice” ou “teeth”.",
  },
  formatTooFewOptions: (name: string): Localized => ({
    en: `Give “${name}” at least two options.`,
    "pt-BR": `Dê ao menos duas opções a “${name}”.`,
  }),
  emptyOption: {
    en: "Write every option, or remove the empty one.",
    "pt-BR": "Escreva todas as opções ou remova a vazia.",
  },
  formatRepeatedOption: (option: string): Localized => ({
    en: `“${option}” is listed twice.`,
    "pt-BR": `“${option}” aparece duas vezes.`,
  }),
  formatWrongLeaveType: (name: string): Localized => ({
    en: `“${name}” belongs to the leave, whose first day is a date and whose days are a number.`,
    "pt-BR": `“${name}” faz parte do afastamento, que tem uma data de início e um número de dias.`,
  }),
  formatOptionalLeave: (name: string): Localized => ({
    en: `“${name}” belongs to the leave, so it cannot be optional.`,
    "pt-BR": `“${name}” faz parte do afastamento, por isso não pode ser opcional.`,
  }),
};

export const blankTypeSchema = z.enum(["text", "paragraph", "number", "date", "choice", "teeth"], {
  error: defineSchemaMessage(MESSAGES.unknownType),
});
export type BlankType = z.infer<typeof blankTypeSchema>;

export const BLANK_TYPE_LABELS: Record<BlankType, Localized> = {
  text: { en: "Text", "pt-BR": "Texto" },
  paragraph: { en: "Paragraph", "pt-BR": "Parágrafo" },
  number: { en: "Number", "pt-BR": "Número" },
  date: { en: "Date", "pt-BR": "Data" },
  choice: { en: "Choice", "pt-BR": "Escolha" },
  teeth: { en: "Teeth", "pt-BR": "Dentes" },
};

const blankRoleSchema = z.enum(["leaveStart", "leaveDays"]);
export type BlankRole = z.infer<typeof blankRoleSchema>;

const ROLE_TYPES: Record<BlankRole, BlankType> = { leaveStart: "date", leaveDays: "number" };

export const blankDefinitionSchema = z.object({
  /** Matches the `[[name]]` in the texts, whatever its letter case and accents. */
  name: lineSchema
    .min(1, defineSchemaMessage(MESSAGES.missingName))
    .regex(/^[^[\]]*$/, defineSchemaMessage(MESSAGES.bracketInName)),
  type: blankTypeSchema,
  /** Read only for a choice. Each prints as it is written. */
  options: createListSchema(lineSchema).optional(),
  /** While it is empty, its line does not print. */
  isOptional: z.boolean().optional(),
  /** Makes it part of a period of leave, which has a certificate's limits. */
  role: blankRoleSchema.optional(),
});
export type BlankDefinition = z.output<typeof blankDefinitionSchema>;

function findOptionsProblem({ name, options = [] }: BlankDefinition): Localized | null {
  if (!options.every(hasVisibleText)) return MESSAGES.emptyOption;
  if (options.length < MIN_OPTION_COUNT) return MESSAGES.formatTooFewOptions(name);
  // Accents count, as in "Avó" and "Avô".
  const keys = options.map((option) => option.toLowerCase());
  const repeatedOption = options.find(
    (option, index) => keys.indexOf(option.toLowerCase()) < index,
  );
  return repeatedOption === undefined ? null : MESSAGES.formatRepeatedOption(repeatedOption);
}

/** The rules that need no text. Errors are keyed by `options`, `role` or `isOptional`. */
export function findDefinitionProblems(blank: BlankDefinition): LocalizedFieldErrors {
  const { name, type, role, isOptional } = blank;
  const errors: LocalizedFieldErrors = {};
  const optionsProblem = type === "choice" && findOptionsProblem(blank);
  if (optionsProblem) errors.options = optionsProblem;
  if (role && ROLE_TYPES[role] !== type) errors.role = MESSAGES.formatWrongLeaveType(name);
  if (role && isOptional) errors.isOptional = MESSAGES.formatOptionalLeave(name);
  return errors;
}

const TOOTH_BLANK_PATTERN = /^(tooth|teeth|dentes?)( \d+)?$/i;

export function isToothBlank({ name, type }: BlankDefinition): boolean {
  return type === "teeth" || (type === "text" && TOOTH_BLANK_PATTERN.test(name));
}
