import { suggestDrugNames } from "@rubrica/clinical/drugs";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";
import { Row } from "../../../components/primitives/Row";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";

type Props = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Called after `onChangeText` when a suggestion is tapped. */
  onSelectSuggestion?: (name: string) => void;
};

/** Suggests names from the bundled list, and accepts any text. */
export function DrugNameField({
  value,
  onChangeText,
  onSelectSuggestion,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const { documentLanguage } = useProfessional();
  const [typedText, setTypedText] = useState<string | null>(null);
  // A value that was chosen or prefilled needs no suggestions.
  const suggestions = value === typedText ? suggestDrugNames(value, documentLanguage) : [];

  function selectSuggestion(name: string): void {
    onChangeText(name);
    onSelectSuggestion?.(name);
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        {...fieldProps}
        value={value}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText(text);
        }}
      />
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label={t("nameField.suggestions")}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => selectSuggestion(name)} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
