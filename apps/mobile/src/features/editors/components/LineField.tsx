import { readText, type FieldOfType } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TextField } from "../../../components/fields/TextField";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";
import type { FieldEditorProps } from "../fieldEditorProps";
import { MergeTextField } from "./MergeTextField";
import { SuggestionChips } from "./SuggestionChips";

type Props = FieldEditorProps<FieldOfType<"line">>;

export function LineField({ field, value, onChange, errors, isTemplate }: Props): ReactElement {
  const language = useLanguage();
  const { profession, documentLanguage } = useProfessional();
  const inputProps = {
    label: field.label[language],
    hint: field.hint?.[language],
    placeholder: field.placeholder?.[language],
    error: errors[`fields.${field.key}`],
    value: readText(value),
    onChangeText: onChange,
    autoCapitalize: field.inputKind === "name" ? "words" : "sentences",
    autoCorrect: field.inputKind === undefined,
    keyboardType: field.inputKind === "phone" ? "phone-pad" : "default",
    autoComplete: "off",
    returnKeyType: "done",
  } as const;

  return (
    <View style={styles.field}>
      {isTemplate ? <MergeTextField {...inputProps} isTemplate /> : <TextField {...inputProps} />}
      <SuggestionChips
        text={inputProps.value}
        group={field.suggestionGroup}
        presets={field.presets?.[profession].map((preset) => preset[documentLanguage])}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
