import { z } from "zod";
import { MAX_FIELD_LENGTH, type LocalizedFieldErrors } from "../common";
import { listKindFields } from "./catalog";
import type { GeneralContent } from "./content";
import type { FieldDefinition, FieldType, FormCard } from "./definition";
import { sectionStyleSchema } from "./rows";

const LINE_LENGTH_MESSAGE = `Use at most ${MAX_FIELD_LENGTH} characters.`;

const textShape = z.string({ error: "must be text" });
const lineShape = textShape.max(MAX_FIELD_LENGTH);
const textListShape = z.array(textShape, { error: "must be a list of text" });

function createRowsShape(columns: z.ZodRawShape): z.ZodType {
  const columnNames = Object.keys(columns).join(", ");
  const rowShape = z.strictObject(columns, {
    error: (issue) =>
      issue.code === "unrecognized_keys"
        ? `has no column “${issue.keys.join("”, “")}”; its columns are ${columnNames}`
        : `must be a row with ${columnNames}`,
  });
  return z.array(rowShape.partial(), { error: `must be a list of rows with ${columnNames}` });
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
  medicines: z.union([z.boolean(), textListShape], {
    error: "must be true, false or a list of text",
  }),
  allergies: z.boolean({ error: "must be true or false" }),
  sections: createRowsShape({
    heading: lineShape,
    style: z.enum(sectionStyleSchema.options, { error: "must be text, bullets or numbers" }),
    text: textShape,
  }),
  planRows: createRowsShape({ teeth: textShape, procedure: lineShape, fee: lineShape }),
};

function listShapeEntries(field: FieldDefinition): [key: string, shape: z.ZodType][] {
  const entries: [string, z.ZodType][] = [[field.key, SHAPES[field.type]]];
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

/** The keys of `fields` that the form needs to draw `card`. */
export function listCardValueKeys(card: FormCard): string[] {
  const ownKeys = card.fields.flatMap(listShapeEntries).map(([key]) => key);
  return [...ownKeys, ...card.fields.flatMap(({ condition }) => condition?.key ?? [])];
}

/** The keys of `content.fields` that the kind lacks. Only the API can write one. */
export function listUnknownFieldKeys({
  kind,
  fields,
}: Pick<GeneralContent, "kind" | "fields">): string[] {
  const shapesByKey = new Map(listKindFields(kind).flatMap(listShapeEntries));
  return Object.keys(fields).filter((key) => !shapesByKey.has(key));
}

/** Names each key of `content.fields` that the kind lacks or that has the wrong type. */
export function validateFieldShapes({ kind, fields }: GeneralContent): LocalizedFieldErrors {
  const kindFields = listKindFields(kind);
  const shapesByKey = new Map(kindFields.flatMap(listShapeEntries));
  const errors: LocalizedFieldErrors = {};

  const unknownKeys = listUnknownFieldKeys({ kind, fields });
  if (unknownKeys.length > 0) {
    const knownKeys = kindFields.map((field) => field.key).join(", ");
    errors.fields = `This kind has no field “${unknownKeys.join("”, “")}”. Its fields are ${knownKeys}.`;
  }

  for (const [key, value] of Object.entries(fields)) {
    for (const issue of shapesByKey.get(key)?.safeParse(value).error?.issues ?? []) {
      const name = [key, ...issue.path].join(".");
      errors[`fields.${name}`] ??=
        issue.code === "too_big" ? LINE_LENGTH_MESSAGE : `The field “${name}” ${issue.message}.`;
    }
  }
  return errors;
}
