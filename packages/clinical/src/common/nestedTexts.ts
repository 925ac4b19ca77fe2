type TextMapper = (text: string, path: string) => string;

function mapValue(value: unknown, mapText: TextMapper, path: string[]): unknown {
  if (typeof value === "string") return mapText(value, path.join("."));
  if (Array.isArray(value))
    return value.map((child, index) => mapValue(child, mapText, [...path, String(index)]));
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapValue(child, mapText, [...path, key])]),
  );
}

/** A copy of the JSON `value` with `mapText` applied to each string. A path is like `items.0.dose`. */
export function mapNestedTexts<Value>(value: Value, mapText: TextMapper): Value {
  return mapValue(value, mapText, []) as Value;
}

export function listNestedTexts(value: unknown): { path: string; text: string }[] {
  const texts: { path: string; text: string }[] = [];
  mapNestedTexts(value, (text, path) => {
    texts.push({ path, text });
    return text;
  });
  return texts;
}
