import type { LetterMedicine } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { TextField } from "../../../components/fields/TextField";
import { spacing } from "../../../theme";
import { StillTakingQuestion } from "./StillTakingQuestion";

type Props = {
  patientId: string;
  medicine: LetterMedicine;
  hasAmount: boolean;
  /** Null while the medicine is unticked. */
  amount: string | null;
  onChange: (amount: string | null) => void;
  onFinished: () => void;
};

export function MedicineTick({
  patientId,
  medicine,
  hasAmount,
  amount,
  onChange,
  onFinished,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const isTicked = amount !== null;
  return (
    <>
      <Checkbox
        label={medicine.line}
        isChecked={isTicked}
        onChange={(isChecked) => onChange(isChecked ? "" : null)}
      />
      {isTicked && (
        <StillTakingQuestion patientId={patientId} medicine={medicine} onFinished={onFinished} />
      )}
      {isTicked && hasAmount && (
        <View style={styles.amount}>
          <TextField
            label={t("medicines.amount")}
            aria-label={t("medicines.amountOf", { medicine: medicine.line })}
            value={amount}
            onChangeText={onChange}
            autoCapitalize="none"
            returnKeyType="done"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Lines up with the label of the checkbox above it.
  amount: { marginLeft: spacing.xl + spacing.sm, marginBottom: spacing.xs },
});
