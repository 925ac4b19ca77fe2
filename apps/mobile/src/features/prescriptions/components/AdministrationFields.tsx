import { ITEM_CHOICES } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/fields/TextField";
import { useProfessional } from "../../../store/hooks";
import { useItemTextField } from "../hooks/useItemTextField";
import type { ItemFieldProps } from "../itemFieldProps";
import { ChoiceTextField } from "./ChoiceTextField";

export function AdministrationFields(fieldProps: ItemFieldProps): ReactElement {
  const { t } = useTranslation("prescriptions");
  const choices = ITEM_CHOICES[useProfessional().documentLanguage];
  const formProps = useItemTextField(fieldProps, "form");
  const routeProps = useItemTextField(fieldProps, "route");
  const instructionsProps = useItemTextField(fieldProps, "instructions");
  return (
    <>
      <ChoiceTextField
        label={t("fields.form")}
        choices={choices.form}
        enterKeyHint="done"
        {...formProps}
      />
      <ChoiceTextField
        label={t("fields.route")}
        choices={choices.route}
        enterKeyHint="done"
        {...routeProps}
      />
      <TextField multiline label={t("fields.instructions")} {...instructionsProps} />
    </>
  );
}
