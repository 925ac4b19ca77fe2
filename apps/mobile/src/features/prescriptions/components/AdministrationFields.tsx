import { ITEM_CHOICES } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { TextField } from "../../../components/fields/TextField";
import { useProfessional } from "../../../store/hooks";
import { bindTextField, type ItemFieldProps } from "../itemFieldProps";
import { ChoiceTextField } from "./ChoiceTextField";

export function AdministrationFields(fieldProps: ItemFieldProps): ReactElement {
  const choices = ITEM_CHOICES[useProfessional().documentLanguage];
  return (
    <>
      <ChoiceTextField
        label="Form"
        choices={choices.form}
        enterKeyHint="done"
        {...bindTextField(fieldProps, "form")}
      />
      <ChoiceTextField
        label="Route"
        choices={choices.route}
        enterKeyHint="done"
        {...bindTextField(fieldProps, "route")}
      />
      <TextField multiline label="Instructions" {...bindTextField(fieldProps, "instructions")} />
    </>
  );
}
