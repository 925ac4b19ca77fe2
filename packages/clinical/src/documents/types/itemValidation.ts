import type { LocalizedFieldErrors } from "../../common";
import { listDamageMessages } from "../../generalDocuments";

const MERGE_FIELD_OR_BLANK_START = /\{\{|\[\[/;

const PLACEHOLDER_MESSAGE = {
  en: "Rewrite the part in double brackets: merge fields and blanks do not work here.",
  "pt-BR":
    "Reescreva o trecho entre chaves ou colchetes duplos: campos automáticos e lacunas não funcionam aqui.",
};

function hasPlaceholder(text: string): boolean {
  return MERGE_FIELD_OR_BLANK_START.test(text) || listDamageMessages(text).length > 0;
}

/** Prefixes each item's errors with `<listName>.<index>.`. */
export function validateItems<Item>(
  listName: string,
  items: Item[],
  validateItem: (item: Item, index: number) => LocalizedFieldErrors,
): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const [index, item] of items.entries()) {
    for (const [fieldName, message] of Object.entries(validateItem(item, index))) {
      errors[`${listName}.${index}.${fieldName}`] = message;
    }
  }
  return errors;
}

/** Items feed the medicine list and exports as stored, so they cannot hold merge fields. */
export function findMergeFieldErrors(item: object): LocalizedFieldErrors {
  const errors: LocalizedFieldErrors = {};
  for (const [fieldName, value] of Object.entries(item)) {
    if (typeof value === "string" && hasPlaceholder(value)) {
      errors[fieldName] = PLACEHOLDER_MESSAGE;
    }
  }
  return errors;
}
