import {
  findBlankOption,
  findBlankValueProblem,
  isToothBlank,
  parseBlankDate,
  splitTeeth,
  type BlankDefinition,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ToothChartSheet } from "../../../components/clinical/ToothChartSheet";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";

/** The decimal pad of iOS has no minus sign, and only the phone's own separator. */
const NUMBER_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

type TeethFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

function TeethField(fieldProps: TeethFieldProps): ReactElement {
  const { t } = useTranslation("editors");
  const [isChartOpen, setIsChartOpen] = useState(false);
  return (
    <>
      <TextField
        {...fieldProps}
        trailing={
          <Button
            compact
            variant="tinted"
            label={t("blanks.chart")}
            onPress={() => setIsChartOpen(true)}
          />
        }
      />
      {isChartOpen && (
        <ToothChartSheet
          teeth={splitTeeth(fieldProps.value)}
          onChange={(teeth) => fieldProps.onChangeText(teeth.join(", "))}
          onClose={() => setIsChartOpen(false)}
        />
      )}
    </>
  );
}

type Props = {
  blank: BlankDefinition;
  value: string;
  hint: string | undefined;
  error: string | undefined;
  onChange: (value: string) => void;
};

function BlankControl({ blank, value, hint, error, onChange }: Props): ReactElement {
  const frameProps = { label: blank.name, hint, error };
  const inputProps = { ...frameProps, value, onChangeText: onChange, autoComplete: "off" } as const;
  // A line may go in the middle of a sentence, so it does not start with a capital.
  const lineProps = { ...inputProps, autoCapitalize: "none", returnKeyType: "done" } as const;

  switch (blank.type) {
    case "text":
    case "teeth":
      return isToothBlank(blank) ? <TeethField {...lineProps} /> : <TextField {...lineProps} />;
    case "paragraph":
      return <TextField {...inputProps} multiline />;
    case "number":
      return (
        <TextField
          {...lineProps}
          keyboardType={blank.role === "leaveDays" ? "number-pad" : NUMBER_KEYBOARD_TYPE}
        />
      );
    case "date":
      return (
        <DateTimeField
          {...frameProps}
          mode="date"
          clearable
          value={parseBlankDate(value)}
          onChange={(date) => onChange(date ?? "")}
        />
      );
    case "choice": {
      const options = blank.options ?? [];
      const chosenOption = findBlankOption(options, value);
      return (
        <ChoiceChips
          {...frameProps}
          options={options.map((option) => ({ value: option, label: option }))}
          value={chosenOption}
          // A second tap clears the choice.
          onChange={(option) => onChange(option === chosenOption ? "" : option)}
        />
      );
    }
  }
}

/** The control of the blank's type. */
export function BlankField(props: Props): ReactElement {
  const { t } = useTranslation("editors");
  const { blank, value, onChange } = props;
  // After a change of type or options, a picker can neither show nor clear the earlier value.
  const isPicker = blank.type === "date" || blank.type === "choice";
  const hasHiddenValue = isPicker && findBlankValueProblem(blank, value) !== null;
  return (
    <>
      <BlankControl
        {...props}
        error={hasHiddenValue ? t("blanks.unfitAnswer", { value }) : props.error}
      />
      {hasHiddenValue && (
        <Button compact variant="tinted" label={t("blanks.clear")} onPress={() => onChange("")} />
      )}
    </>
  );
}
