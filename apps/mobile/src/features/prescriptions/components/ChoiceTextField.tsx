import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { ChipScroller } from "../../../components/buttons/ChipScroller";
import { TextField, type TextFieldProps } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { spacing } from "../../../theme";

type Props = TextFieldProps & {
  choices: string[];
  /** A control at the far end of the label's line. */
  labelAccessory?: ReactNode;
  onChangeText: (text: string) => void;
};

/** A free-text field with a scrolling row of one-tap values. */
export function ChoiceTextField({ choices, labelAccessory, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation("prescriptions");
  return (
    <View style={styles.field}>
      <Row style={styles.labelLine}>
        <AppText variant="label">{fieldProps.label}</AppText>
        <View style={styles.accessory}>{labelAccessory}</View>
      </Row>
      <TextField {...fieldProps} hideLabel />
      <View role="radiogroup" aria-label={t("fields.choices", { label: fieldProps.label })}>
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
  labelLine: { justifyContent: "space-between" },
  // Its touch target reaches into the gaps above and below the line.
  accessory: { marginVertical: -spacing.xs },
});
