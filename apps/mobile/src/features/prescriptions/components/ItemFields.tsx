import type { FieldErrors } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { suggestDrugNames } from "@rubrica/clinical/drugs";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { Checkbox } from "../../../components/Checkbox";
import { DayCountField } from "../../../components/DayCountField";
import { Row } from "../../../components/Row";
import { TextField } from "../../../components/TextField";
import { useProfessional } from "../../../store/hooks";
import { DrugNameField } from "../../decisionSupport/components/DrugNameField";
import { ITEM_CHOICES, type ChoiceFieldName } from "../itemChoices";
import { ChoiceTextField } from "./ChoiceTextField";

type TextFieldName =
  ChoiceFieldName | "drugName" | "strength" | "dose" | "quantity" | "instructions";

type FieldBinding = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

const NEXT_KEY_PROPS = { enterKeyHint: "next", submitBehavior: "submit" } as const;

type Props = {
  item: PrescriptionItem;
  /** Keyed by the item's field name. */
  errors: FieldErrors;
  onChange: (changes: Partial<PrescriptionItem>) => void;
  alerts: ReactNode;
  uncheckedNotice?: ReactNode;
  relationQuestion?: ReactNode;
};

export function ItemFields({
  item,
  errors,
  onChange,
  alerts,
  uncheckedNotice,
  relationQuestion,
}: Props): ReactElement {
  const choices = ITEM_CHOICES[useProfessional().documentLanguage];
  const strengthInput = useRef<TextInput>(null);
  const doseInput = useRef<TextInput>(null);
  const frequencyInput = useRef<TextInput>(null);
  const [isNameFocused, setIsNameFocused] = useState(false);
  const isNameIncomplete = isNameFocused && suggestDrugNames(item.drugName).length > 0;

  function bindField(name: TextFieldName): FieldBinding {
    return {
      value: item[name],
      error: errors[name],
      onChangeText: (text) => onChange({ [name]: text }),
    };
  }

  return (
    <>
      <DrugNameField
        label="Drug name"
        autoFocus={item.drugName === ""}
        {...bindField("drugName")}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => strengthInput.current?.focus()}
        onSelectSuggestion={() => strengthInput.current?.focus()}
        onFocus={() => setIsNameFocused(true)}
        onBlur={() => setIsNameFocused(false)}
      />
      {alerts}
      {!isNameIncomplete && uncheckedNotice}
      <Row alignTop>
        <TextField
          grow
          ref={strengthInput}
          label="Strength"
          placeholder="mg, mg/mL"
          autoCapitalize="none"
          autoCorrect={false}
          {...bindField("strength")}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => doseInput.current?.focus()}
        />
        <TextField
          grow
          ref={doseInput}
          label="Dose"
          placeholder="Tablets, mL"
          autoCapitalize="none"
          autoCorrect={false}
          {...bindField("dose")}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => frequencyInput.current?.focus()}
        />
      </Row>
      {relationQuestion}
      <ChoiceTextField
        ref={frequencyInput}
        label="Frequency"
        choices={choices.frequency}
        enterKeyHint="done"
        {...bindField("frequency")}
      />
      <Row alignTop>
        <DayCountField
          grow
          label="Duration (days)"
          value={item.durationDays}
          rejectedText={item.rejectedDaysText}
          error={errors.durationDays}
          onChange={(durationDays, rejectedDaysText) =>
            onChange({ durationDays, rejectedDaysText })
          }
        />
        <TextField
          grow
          label="Quantity"
          autoCapitalize="none"
          enterKeyHint="done"
          {...bindField("quantity")}
        />
      </Row>
      <Checkbox
        label="Continuous use"
        hint={item.continuousUse ? "The duration says when a renewal is due." : undefined}
        isChecked={item.continuousUse}
        onChange={(continuousUse) => onChange({ continuousUse })}
      />
      <ChoiceTextField
        label="Form"
        choices={choices.form}
        enterKeyHint="done"
        {...bindField("form")}
      />
      <ChoiceTextField
        label="Route"
        choices={choices.route}
        enterKeyHint="done"
        {...bindField("route")}
      />
      <TextField multiline label="Instructions" {...bindField("instructions")} />
    </>
  );
}
