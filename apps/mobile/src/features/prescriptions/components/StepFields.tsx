import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { RemoveButton } from "../../../components/RemoveButton";
import { Row } from "../../../components/Row";
import { colors, spacing } from "../../../theme";
import type { ItemFieldProps } from "../itemFieldProps";
import { AdministrationFields } from "./AdministrationFields";
import { DosageFields } from "./DosageFields";

type Props = ItemFieldProps & {
  firstStep: PrescriptionItem;
  stepNumber: number;
  hasNextStep: boolean;
  onRemove: () => void;
};

/** A taper's second or later step. */
export function StepFields({
  firstStep,
  stepNumber,
  hasNextStep,
  onRemove,
  ...fieldProps
}: Props): ReactElement {
  const { item, errors, onChange } = fieldProps;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasOwnDetails =
    item.form !== firstStep.form || item.route !== firstStep.route || item.instructions !== "";
  if (hasOwnDetails && !isExpanded) setIsExpanded(true);

  return (
    <View role="group" aria-label={`Step ${stepNumber}`} style={styles.step}>
      <Row>
        <View style={styles.titles}>
          <AppText variant="item">Then, step {stepNumber}</AppText>
          <AppText variant="secondary">From the day after step {stepNumber - 1}</AppText>
        </View>
        <RemoveButton
          itemName={`step ${stepNumber}`}
          question={{
            title: `Remove step ${stepNumber}?`,
            message: "What you typed for it will be removed.",
          }}
          onRemove={onRemove}
        />
      </Row>
      <FieldError message={errors.followsPrevious ?? errors.startDate} />
      <DosageFields {...fieldProps} hasNextStep={hasNextStep} />
      {isExpanded ? (
        <>
          <AdministrationFields {...fieldProps} />
          <Button
            compact
            variant="link"
            label="Make it a separate medicine"
            onPress={() => onChange({ followsPrevious: false })}
          />
        </>
      ) : (
        <Button
          compact
          variant="link"
          label={`More for step ${stepNumber}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  titles: { flex: 1 },
});
