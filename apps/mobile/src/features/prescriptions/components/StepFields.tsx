import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { colors, spacing } from "../../../theme";
import type { ItemFieldProps } from "../itemFieldProps";
import { AdministrationFields } from "./AdministrationFields";
import { DosageFields } from "./DosageFields";

type Props = ItemFieldProps & {
  firstStep: PrescriptionItem;
  stepNumber: number;
  hasNextStep: boolean;
  header: ReactNode;
};

/** A taper's second or later step. */
export function StepFields({
  firstStep,
  stepNumber,
  hasNextStep,
  header,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation("prescriptions");
  const { item, errors, onChange } = fieldProps;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasOwnDetails =
    item.form !== firstStep.form ||
    item.route !== firstStep.route ||
    item.instructions !== firstStep.instructions;
  if (hasOwnDetails && !isExpanded) setIsExpanded(true);

  return (
    <View role="group" aria-label={t("step.title", { stepNumber })} style={styles.step}>
      {header}
      <FieldError message={errors.followsPrevious ?? errors.startDate} />
      <DosageFields {...fieldProps} hasNextStep={hasNextStep} />
      {isExpanded ? (
        <>
          <AdministrationFields {...fieldProps} />
          <Button
            compact
            variant="link"
            label={t("step.separate")}
            onPress={() => onChange({ followsPrevious: false })}
          />
        </>
      ) : (
        <Button
          compact
          variant="link"
          label={t("step.more", { stepNumber })}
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
});
