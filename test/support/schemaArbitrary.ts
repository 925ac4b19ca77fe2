import fc from "fast-check";

export type JsonSchema = {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  additionalProperties?: JsonSchema | boolean;
};

/** Valid values by property name, which let generated requests get past validation and lookups. */
export type ValueHints = (name: string, schema: JsonSchema) => fc.Arbitrary<unknown> | undefined;

const EDGE_TEXTS = [
  "",
  " ",
  "\0",
  "\ud800",
  "%",
  "\\",
  "'",
  "(",
  "constructor",
  "{{today}}",
  "{{",
  "<b>",
  "İ",
  "0000-00-00",
  "9999-12-31",
  "-1",
  "1e999",
  "x".repeat(201),
];
const EDGE_INTEGERS = [0, -1, 366, 2 ** 31 - 1, -(2 ** 31), 2 ** 53];

const textArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.string({ unit: "grapheme", minLength: 1 }) },
  { weight: 1, arbitrary: fc.constantFrom(...EDGE_TEXTS) },
);

function createTypedArbitrary(
  schema: JsonSchema,
  name: string,
  getHint: ValueHints,
): fc.Arbitrary<unknown> {
  const variants = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (variants)
    return fc.oneof(...variants.map((variant) => createSchemaArbitrary(variant, getHint, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case "string":
      return textArbitrary;
    case "integer":
    case "number":
      return fc.oneof(fc.integer({ min: 1, max: 30 }), fc.constantFrom(...EDGE_INTEGERS));
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    case "array":
      return fc.array(createSchemaArbitrary(schema.items ?? {}, getHint, name), { maxLength: 3 });
    case "object": {
      if (typeof schema.additionalProperties === "object") {
        return fc.dictionary(
          textArbitrary,
          createSchemaArbitrary(schema.additionalProperties, getHint),
          { maxKeys: 2 },
        );
      }
      const properties = Object.entries(schema.properties ?? {}).map(([key, property]) => [
        key,
        createSchemaArbitrary(property, getHint, key),
      ]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

/** Values that mostly follow `schema`, with edge cases and an occasional wrong type. */
export function createSchemaArbitrary(
  schema: JsonSchema,
  getHint: ValueHints,
  name = "",
): fc.Arbitrary<unknown> {
  const typedArbitrary = createTypedArbitrary(schema, name, getHint);
  return fc.oneof(
    { weight: 50, arbitrary: getHint(name, schema) ?? typedArbitrary },
    { weight: 5, arbitrary: typedArbitrary },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) },
  );
}
