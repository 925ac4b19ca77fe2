import { z } from "zod";
import {
  defineSchemaMessage,
  getSchemaMessage,
  LINE_LENGTH_MESSAGE,
  MAX_FIELD_LENGTH,
  type Localized,
  type LocalizedFieldErrors,
} from "../common";
import { listKindFields } from "./catalog";
import type { GeneralContent } from "./content";
import type { FieldDefinition, FieldType } from "./definition";
import { sectionStyleSchema } from "./rows";

/** Each one completes a sentence of `formatShapeIssue`. */
const REQUIREMENTS = {
  text: defineSchemaMessage({ en: "must be text", "pt-BR": "deve ser um texto" }),
  textList: defineSchemaMessage({
    en: "must be a list of text",
    "pt-BR": "deve ser uma lista de textos",
  }),
  boolean: defineSchemaMessage({ en: "must be true or false", "pt-BR": "deve ser um booleano" }),
  booleanOrTextList: defineSchemaMessage({
    en: "must be true, false or a list of text",
    "pt-BR": "deve ser um booleano ou uma lista de textos",
  }),
  sectionStyle: defineSchemaMessage({
    en: "must be text, bullets or numbers",
    "pt-BR": "deve ser “text”, “bullets” ou “numbers”",
  }),
};

const textShape = z.string({ error: REQUIREMENTS.text });
const lineShape = textShape.max(MAX_FIELD_LENGTH);
const textListShape = z.array(textShape, { error: REQUIREMENTS.textList });
const ticksShape = z.union([z.boolean(), textListShape], { error: REQUIREMENTS.booleanOrTextList });

function createRowsShape(columns: z.ZodRawShape): z.ZodType {
  const columnNames = Object.keys(columns).join(", ");
  const columnsError = defineSchemaMessage({
    en: `its columns are ${columnNames}`,
    "pt-BR": `as colunas são ${columnNames}`,
  });
  const rowError = defineSchemaMessage({
    en: `must be a row with ${columnNames}`,
    "pt-BR": `deve ser uma linha com ${columnNames}`,
  });
  const listError = defineSchemaMessage({
    en: `must be a list of rows with ${columnNames}`,
    "pt-BR": `deve ser uma lista de linhas com ${columnNames}`,
  });
  const rowShape = z.strictObject(columns, {
    error: (issue) => (issue.code === "unrecognized_keys" ? columnsError : rowError),
  });
  return z.array(rowShape.partial(), { error: listError });
}

const amountsShape = createRowsShape({ medicine: textShape, amount: lineShape });

const SHAPES: Record<FieldType, z.ZodType> = {
  line: lineShape,
  prose: textShape,
  list: textShape,
  diagnosis: lineShape,
  date: textShape,
  time: textShape,
  choice: textShape,
  multiChoice: textListShape,
  conditions: ticksShape,
  latestValues: ticksShape,
  medicines: ticksShape,
  allergies: z.boolean({ error: REQUIREMENTS.boolean }),
  sections: createRowsShape({
    heading: lineShape,
    style: z.enum(sectionStyleSchema.options, { error: REQUIREMENTS.sectionStyle }),
    text: textShape,
  }),
  planRows: createRowsShape({ teeth: textShape, procedure: lineShape, fee: lineShape }),
};

function listShapeEntries(field: FieldDefinition): [key: string, shape: z.ZodType][] {
  const entries: [string, z.ZodType][] = [[field.key, SHAPES[field.type]]];
  if (field.type === "conditions")
    entries.push(["privateConditions", textListShape], ["untickedConditions", textListShape]);
  if (field.type === "medicines") {
    entries.push(
      ["draftMedicines", textListShape],
      ["untickedMedicines", textListShape],
      ["medicinesChecksum", textShape],
    );
  }
  if (field.type === "medicines" && field.hasAmounts)
    entries.push(["medicineAmounts", amountsShape]);
  return entries;
}

/** The keys of `content.fields` that the kind lacks. Only the API can write one. */
export function listUnknownFieldKeys({
  kind,
  fields,
}: Pick<GeneralContent, "kind" | "fields">): string[] {
  const shapesByKey = new Map(listKindFields(kind).flatMap(listShapeEntries));
  return Object.keys(fields).filter((key) => !shapesByKey.has(key));
}

function formatShapeIssue(name: string, issue: z.core.$ZodIssue): Localized {
  if (issue.code === "too_big") return LINE_LENGTH_MESSAGE;
  const requirement = getSchemaMessage(issue);
  if (issue.code === "unrecognized_keys") {
    const columns = issue.keys.join("”, “");
    return {
      en: `The field “${name}” has no column “${columns}”; ${requirement.en}.`,
      "pt-BR": `O campo “${name}” não tem a coluna “${columns}”; ${requirement["pt-BR"]}.`,
    };
  }
  return {
    en: `The field “${name}” ${requirement.en}.`,
    "pt-BR": `O campo “${name}” ${requirement["pt-BR"]}.`,
  };
}

/** Names each key of `content.fields` that the kind lacks or that has the wrong type. */
export function validateFieldShapes({ kind, fields }: GeneralContent): LocalizedFieldErrors {
  const kindFields = listKindFields(kind);
  const shapesByKey = new Map(kindFields.flatMap(listShapeEntries));
  const errors: LocalizedFieldErrors = {};

  const unknownKeys = listUnknownFieldKeys({ kind, fields });
  if (unknownKeys.length > 0) {
    const knownKeys = kindFields.map((field) => field.key).join(", ");
    errors.fields = {
      en: `This kind has no field “${unknownKeys.join("”, “")}”. Its fields are ${knownKeys}.`,
      "pt-BR": `Este tipo de documento não tem o campo “${unknownKeys.join("”, “")}”. Os campos são ${knownKeys}.`,
    };
  }

  for (const [key, value] of Object.entries(fields)) {
    for (const issue of shapesByKey.get(key)?.safeParse(value).error?.issues ?? []) {
      const name = [key, ...issue.path].join(".");
      errors[`fields.${name}`] ??= formatShapeIssue(name, issue);
    }
  }
  return errors;
}
