import { ITEM_CHOICES } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/fields/TextField";
import { useProfessional } from "../../../store/hooks";
import { bindTextField, type ItemFieldProps } from "../itemFieldProps";
import { ChoiceTextField } from "./ChoiceTextField";

export function AdministrationFields(fieldProps: ItemFieldProps): ReactElement {
  const { t } = useTranslation("prescriptions");
  const choices = ITEM_CHOICES[useProfessional().documentLanguage];
  return (
    <>
      <ChoiceTextField
        label={t("fields.form")}
        choices={choices.form}
        enterKeyHint="done"
        {...bindTextField(fieldProps, "form")}
      />
      <ChoiceTextField
        label={t("fields.route")}
        choices={choices.route}
        enterKeyHint="done"
        {...bindTextField(fieldProps, "route")}
      />
      <TextField
        multiline
        label={t("fields.instructions")}
        {...bindTextField(fieldProps, "instructions")}
      />
    </>
  );
}
