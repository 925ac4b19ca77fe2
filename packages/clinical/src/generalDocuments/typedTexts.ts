import { listKindFields } from "./catalog";
import type { FieldRow, FieldValue, GeneralContent } from "./content";
import type { FieldType } from "./definition";
import { readRows } from "./fieldValues";
import { listBlankNamesInTexts } from "./mergeFields";

type TextMapper = (text: string, path: string) => string;

const TEXT_FIELD_TYPES: readonly FieldType[] = ["line", "prose", "list", "diagnosis"];
const TEXT_COLUMNS = ["heading", "text", "procedure", "amount"];

function mapRowTexts(value: FieldValue, path: string, mapText: TextMapper): FieldRow[] {
  return readRows(value).map((row, index) =>
    Object.fromEntries(
      Object.entries(row).map(([column, text]) => [
        column,
        TEXT_COLUMNS.includes(column) ? mapText(text, `${path}.${index}.${column}`) : text,
      ]),
    ),
  );
}

/** Applies `mapText` to every text of `content` that may hold merge fields and blanks. */
export function mapTypedTexts(content: GeneralContent, mapText: TextMapper): GeneralContent {
  const textKeys = listKindFields(content.kind)
    .filter((field) => TEXT_FIELD_TYPES.includes(field.type))
    .map((field) => field.key);

  function mapValue(key: string, value: FieldValue): FieldValue {
    const path = `fields.${key}`;
    if (typeof value === "string") return textKeys.includes(key) ? mapText(value, path) : value;
    return readRows(value).length > 0 ? mapRowTexts(value, path, mapText) : value;
  }

  return {
    ...content,
    title: mapText(content.title, "title"),
    bodyText: mapText(content.bodyText, "bodyText"),
    fields: Object.fromEntries(
      Object.entries(content.fields).map(([key, value]) => [key, mapValue(key, value)]),
    ),
  };
}

export function listTypedTexts(content: GeneralContent): { path: string; text: string }[] {
  const typedTexts: { path: string; text: string }[] = [];
  mapTypedTexts(content, (text, path) => {
    typedTexts.push({ path, text });
    return text;
  });
  return typedTexts;
}

export function listBlankNames(content: GeneralContent): string[] {
  return listBlankNamesInTexts(listTypedTexts(content).map(({ text }) => text));
}
