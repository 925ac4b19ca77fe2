import type { FieldErrors } from "@rubrica/clinical/common";
import type { ChoiceFieldName, PrescriptionItem } from "@rubrica/clinical/documents";

/** Props of every group of fields that edits one item. */
export type ItemFieldProps = {
  item: PrescriptionItem;
  /** Keyed by the item's field name. */
  errors: FieldErrors;
  onChange: (changes: Partial<PrescriptionItem>) => void;
};

type TextFieldName =
  ChoiceFieldName | "drugName" | "strength" | "dose" | "quantity" | "instructions";

type TextFieldBinding = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

export const NEXT_KEY_PROPS = { enterKeyHint: "next", submitBehavior: "submit" } as const;

export function bindTextField(
  { item, errors, onChange }: ItemFieldProps,
  name: TextFieldName,
): TextFieldBinding {
  return {
    value: item[name],
    error: errors[name],
    onChangeText: (text) => onChange({ [name]: text }),
  };
}
