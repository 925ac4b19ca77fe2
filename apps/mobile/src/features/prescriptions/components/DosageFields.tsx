import { ITEM_CHOICES, isAsNeeded } from "@rubrica/clinical/documents";
import { useRef, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextInput } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { DayCountField } from "../../../components/fields/DayCountField";
import { SwitchField } from "../../../components/fields/SwitchField";
import { TextField } from "../../../components/fields/TextField";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { useStableCallback } from "../../../utils/useStableCallback";
import { useItemTextField } from "../hooks/useItemTextField";
import { NEXT_KEY_PROPS, type ItemFieldProps } from "../itemFieldProps";
import { ChoiceTextField } from "./ChoiceTextField";

type Props = ItemFieldProps & {
  strengthRef?: Ref<TextInput>;
  /** A step that another one follows cannot be continuous. */
  hasNextStep?: boolean;
};

/** The fields that change from one step of a taper to the next. */
export function DosageFields({ strengthRef, hasNextStep, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation("prescriptions");
  const { item, errors } = fieldProps;
  const onChange = useStableCallback(fieldProps.onChange);
  const { documentLanguage } = useProfessional();
  // Half of a narrow card would cut off a dose such as "2 comprimidos".
  const isNarrow = useIsNarrowLayout();
  const strengthProps = useItemTextField(fieldProps, "strength");
  const doseProps = useItemTextField(fieldProps, "dose");
  const frequencyProps = useItemTextField(fieldProps, "frequency");
  const quantityProps = useItemTextField(fieldProps, "quantity");
  const doseInput = useRef<TextInput>(null);
  const frequencyInput = useRef<TextInput>(null);
  const frequencies = ITEM_CHOICES[documentLanguage].frequency.filter(
    (frequency) => !isAsNeeded({ frequency, asNeeded: false }),
  );
  const isTakenAsNeeded = isAsNeeded(item);
  const isAsNeededInText = isAsNeeded({ ...item, asNeeded: false });

  return (
    <>
      <View style={[styles.pair, !isNarrow && styles.sideBySide]}>
        <TextField
          grow={!isNarrow}
          ref={strengthRef}
          label={t("fields.strength")}
          placeholder={t("fields.strengthPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          {...strengthProps}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => doseInput.current?.focus()}
        />
        <TextField
          grow={!isNarrow}
          ref={doseInput}
          label={t("fields.dose")}
          placeholder={t("fields.dosePlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          {...doseProps}
          {...NEXT_KEY_PROPS}
          onSubmitEditing={() => frequencyInput.current?.focus()}
        />
      </View>
      <ChoiceTextField
        ref={frequencyInput}
        label={t("fields.frequency")}
        choices={frequencies}
        enterKeyHint="done"
        {...frequencyProps}
        labelAccessory={
          <SwitchField
            label={t("fields.asNeeded")}
            isOn={isTakenAsNeeded}
            disabled={isAsNeededInText}
            onChange={(asNeeded) => onChange({ asNeeded })}
          >
            <AppText variant="secondary" color="text">
              {t("fields.asNeeded")}
            </AppText>
          </SwitchField>
        }
      />
      <Row alignTop>
        <DayCountField
          grow
          label={t("fields.duration")}
          value={item.durationDays}
          rejectedText={item.rejectedDaysText}
          error={errors.durationDays}
          onChange={(durationDays, rejectedDaysText) =>
            onChange({ durationDays, rejectedDaysText })
          }
        />
        <TextField
          grow
          label={t("fields.quantity")}
          autoCapitalize="none"
          enterKeyHint="done"
          {...quantityProps}
        />
      </Row>
      {(!hasNextStep || item.continuousUse) && (
        <Checkbox
          label={t("fields.continuous")}
          hint={item.continuousUse ? t("fields.continuousHint") : undefined}
          isChecked={item.continuousUse}
          onChange={(continuousUse) => onChange({ continuousUse })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  sideBySide: { flexDirection: "row" },
});
