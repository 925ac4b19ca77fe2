import {
  formatDiagnosis,
  splitDiagnosisList,
  type ConditionSuggestion,
} from "@rubrica/clinical/conditions";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";
import { spacing } from "../../../theme";
import { ConditionSuggestions } from "./ConditionSuggestions";

export type DiagnosisFieldProps = Omit<TextFieldProps, "onSubmitEditing"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** This patient's own conditions come first. Null suggests from the catalogue alone. */
  patientId: string | null;
};

type Props = DiagnosisFieldProps & {
  /** The part of `value` to find suggestions for. Defaults to its last diagnosis. */
  searchText?: string;
  requiresCode?: boolean;
  /** For a form with several of these fields, which shows the suggestions of one at a time. */
  hidesSuggestions?: boolean;
  /** Replaces the default, which enters the suggestion's name and code as the last diagnosis. */
  onSelectSuggestion?: (suggestion: ConditionSuggestion) => void;
};

/** Suggests conditions by name, abbreviation or code, and accepts any text. */
export function DiagnosisField({
  value,
  onChangeText,
  patientId,
  searchText,
  requiresCode,
  hidesSuggestions,
  onSelectSuggestion,
  onFocus,
  ...fieldProps
}: Props): ReactElement {
  // A blur does not clear it, because a blur can come before the tap on a suggestion lands.
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { finishedText, lastText } = splitDiagnosisList(value);

  function selectSuggestion(suggestion: ConditionSuggestion): void {
    setIsSuggesting(false);
    if (onSelectSuggestion) onSelectSuggestion(suggestion);
    else onChangeText(finishedText + formatDiagnosis(suggestion));
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        {...fieldProps}
        value={value}
        onFocus={(event) => {
          onFocus?.(event);
          if (value === "") setIsSuggesting(true);
        }}
        onChangeText={(text) => {
          setIsSuggesting(true);
          onChangeText(text);
        }}
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      {isSuggesting && !hidesSuggestions && (
        <ConditionSuggestions
          text={searchText ?? lastText}
          patientId={patientId}
          requiresCode={requiresCode}
          onSelect={selectSuggestion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
