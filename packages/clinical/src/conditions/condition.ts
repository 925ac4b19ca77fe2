import { z } from "zod";
import {
  calendarDateSchema,
  defineSchemaMessage,
  hasVisibleText,
  idSchema,
  lineSchema,
  mapBlankToNull,
  revisionSchema,
  timestampSchema,
  type CalendarDate,
  type Localized,
} from "../common";
import { findLifetimeDateError } from "../patients";
import { parseIcdCode } from "./icdCodes";
import { parsePartialDate, type PartialDate } from "./partialDates";

/** For one patient. It is also the API's largest page, so one request lists them all. */
export const MAX_CONDITION_COUNT = 200;

const MESSAGES = {
  name: { en: "Enter the name.", "pt-BR": "Informe o nome." },
  kind: { en: "Choose condition or procedure.", "pt-BR": "Escolha condição ou procedimento." },
  status: { en: "Choose active or resolved.", "pt-BR": "Escolha ativa ou resolvida." },
  icdCode: {
    en: "Enter one ICD-10 code, such as E11.9.",
    "pt-BR": "Informe um código da CID-10, como E11.9.",
  },
  since: {
    en: "Enter a year, month or date, such as 03/2012.",
    "pt-BR": "Informe ano, mês ou data, como 03/2012.",
  },
} satisfies Record<string, Localized>;

/** As stored and returned. */
export const conditionFieldsSchema = z.object({
  name: z.string(),
  /** A "procedure" is a past one, such as a valve replacement. */
  kind: z.enum(["condition", "procedure"], { error: defineSchemaMessage(MESSAGES.kind) }),
  icdCode: z.string().nullable(),
  /** A `PartialDate`: when the condition began, or when the procedure was done. */
  since: z.string().nullable(),
  /** A procedure is active while it matters to care, as a prosthesis does. */
  status: z.enum(["active", "resolved"], { error: defineSchemaMessage(MESSAGES.status) }),
  /** True keeps it out of merge fields, and unticked in letters. */
  isPrivate: z.boolean(),
});
export type ConditionFields = z.output<typeof conditionFieldsSchema>;

export const conditionSchema = z.object({
  id: z.uuid(),
  patientId: z.uuid(),
  revision: z.int(),
  ...conditionFieldsSchema.shape,
});
export type Condition = z.output<typeof conditionSchema>;

export const DEFAULT_CONDITION_FIELDS: ConditionFields = {
  name: "",
  kind: "condition",
  icdCode: null,
  since: null,
  status: "active",
  isPrivate: false,
};

function createParsedTextSchema(
  parseText: (text: string) => string | null,
  message: Localized,
): z.ZodType<string | null, string | null> {
  return mapBlankToNull(
    lineSchema
      .refine((text) => parseText(text) !== null, defineSchemaMessage(message))
      .overwrite((text) => parseText(text) ?? text),
  );
}

/** Gives a `PartialDate`, or null for a blank. */
export const typedPartialDateSchema = createParsedTextSchema(parsePartialDate, MESSAGES.since);

/** Takes the fields as people type them, and gives them as they are stored. */
export const typedConditionSchema = conditionFieldsSchema.extend({
  name: lineSchema.refine(hasVisibleText, defineSchemaMessage(MESSAGES.name)),
  icdCode: createParsedTextSchema(parseIcdCode, MESSAGES.icdCode),
  since: typedPartialDateSchema,
});

const requestSchema = typedConditionSchema.partial().extend({
  /** For a change made offline. It dates the timeline's entry, and defaults to the present. */
  writtenAt: timestampSchema.optional(),
});

export const createConditionSchema = requestSchema.extend({
  id: idSchema,
  name: typedConditionSchema.shape.name,
  /** The day of the visit that found it, on the timeline. Defaults to the day of `writtenAt`. */
  date: calendarDateSchema.optional(),
});
export type CreateConditionRequest = z.output<typeof createConditionSchema>;

export const updateConditionSchema = requestSchema.extend({ revision: revisionSchema });
export type UpdateConditionRequest = z.output<typeof updateConditionSchema>;

export function findSinceError(
  since: PartialDate | null | undefined,
  limits: { birthDate: CalendarDate; today: CalendarDate },
): Localized | null {
  return since ? findLifetimeDateError(since, limits) : null;
}

/** Without the id, revision and any other property of `source`. */
export function pickConditionFields(source: ConditionFields): ConditionFields {
  return conditionFieldsSchema.parse(source);
}

export function listChangedFieldNames(
  before: ConditionFields,
  after: ConditionFields,
): (keyof ConditionFields)[] {
  return conditionFieldsSchema.keyof().options.filter((name) => before[name] !== after[name]);
}
