import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { ChipScroller } from "../../../components/ChipScroller";
import { TextField, type TextFieldProps } from "../../../components/TextField";
import { spacing } from "../../../theme";

type Props = TextFieldProps & { choices: string[]; onChangeText: (text: string) => void };

/** A free-text field with a scrolling row of one-tap values. */
export function ChoiceTextField({ choices, ...fieldProps }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextField {...fieldProps} />
      <View role="radiogroup" aria-label={`${fieldProps.label} choices`}>
        <ChipScroller>
          {choices.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={choice}
              isSelected={choice === fieldProps.value}
              onPress={() => fieldProps.onChangeText(choice)}
            />
          ))}
        </ChipScroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
