import { suggestDrugNames } from "@rubrica/clinical/drugs";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useProfessional } from "../../../store/hooks";
import { DrugNameField } from "../../decisionSupport/components/DrugNameField";
import { useItemTextField } from "../hooks/useItemTextField";
import { NEXT_KEY_PROPS, type ItemFieldProps } from "../itemFieldProps";
import { AdministrationFields } from "./AdministrationFields";
import { DosageFields } from "./DosageFields";

type Props = ItemFieldProps & {
  /** Given when the item is the first step of a taper. */
  stepHeader?: ReactElement;
  alerts?: ReactNode;
  uncheckedNotice?: ReactNode;
  regimenOffer?: ReactNode;
  /** Shown after the dosage. */
  children: ReactNode;
};

export function ItemFields({
  stepHeader,
  alerts,
  uncheckedNotice,
  regimenOffer,
  children,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation("prescriptions");
  const { documentLanguage } = useProfessional();
  const { drugName } = fieldProps.item;
  const drugNameProps = useItemTextField(fieldProps, "drugName");
  const strengthInput = useRef<TextInput>(null);
  const [isNameFocused, setIsNameFocused] = useState(false);
  const isNameIncomplete = isNameFocused && suggestDrugNames(drugName, documentLanguage).length > 0;

  return (
    <>
      <DrugNameField
        label={t("fields.drugName")}
        autoFocus={drugNameProps.value === ""}
        {...drugNameProps}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => strengthInput.current?.focus()}
        onSelectSuggestion={() => strengthInput.current?.focus()}
        onFocus={() => setIsNameFocused(true)}
        onBlur={() => setIsNameFocused(false)}
      />
      {alerts}
      {!isNameIncomplete && uncheckedNotice}
      {regimenOffer}
      {stepHeader}
      <DosageFields
        {...fieldProps}
        strengthRef={strengthInput}
        hasNextStep={stepHeader !== undefined}
      />
      {children}
      <AdministrationFields {...fieldProps} />
    </>
  );
}
