import { readStrings, type FieldOfType } from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { FieldEditorProps } from "../fieldEditorProps";

type Props = FieldEditorProps<FieldOfType<"multiChoice">>;

export function MultiChoiceField({ field, value, onChange, errors }: Props): ReactElement {
  const language = useLanguage();
  // Drops a value that is no option, which a draft written through the API may hold.
  const chosenValues = readStrings(value).filter((chosenValue) =>
    field.options.some((option) => option.value === chosenValue),
  );

  function toggleOption(optionValue: string, isChecked: boolean): void {
    const otherValues = chosenValues.filter((chosenValue) => chosenValue !== optionValue);
    onChange(isChecked ? [...otherValues, optionValue] : otherValues);
  }

  return (
    <FieldFrame label={field.label[language]} error={errors[`fields.${field.key}`]}>
      <View style={styles.options}>
        {field.options.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label[language]}
            hint={option.wording?.[language]}
            isChecked={chosenValues.includes(option.value)}
            onChange={(isChecked) => toggleOption(option.value, isChecked)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
