import type { ChoiceFieldName } from "@rubrica/clinical/documents";
import { useStableCallback } from "../../../utils/useStableCallback";
import type { ItemFieldProps } from "../itemFieldProps";

type TextFieldName =
  ChoiceFieldName | "drugName" | "strength" | "dose" | "quantity" | "instructions";

type TextFieldBinding = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

/** The props of one text field. They keep their identity while another field is edited. */
export function useItemTextField(
  { item, errors, onChange }: ItemFieldProps,
  name: TextFieldName,
): TextFieldBinding {
  const onChangeText = useStableCallback((text: string) => onChange({ [name]: text }));
  return { value: item[name], error: errors[name], onChangeText };
}
