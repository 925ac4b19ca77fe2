import type { FieldErrors } from "@rubrica/clinical/common";
import {
  createMedicineValues,
  findStaleMedicinesProblem,
  listOfferedMedicines,
  listTickedMedicines,
  type FieldOfType,
  type FieldValues,
  type TickedMedicine,
} from "@rubrica/clinical/generalDocuments";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Checkbox } from "../../../components/Checkbox";
import { FieldFrame } from "../../../components/FieldFrame";
import { LoadStateCard } from "../../../components/LoadStateCard";
import { TextField } from "../../../components/TextField";
import { spacing } from "../../../theme";
import { usePatientContext } from "../../editors/hooks/useDocumentContext";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";

type Props = {
  field: FieldOfType<"medicines">;
  fields: FieldValues;
  patientId: string;
  errors: FieldErrors;
  onFieldChange: FieldChangeHandler;
};

type ChecklistProps = Omit<Props, "patientId"> & { context: DocumentContext };

function MedicineChecklist({
  field,
  fields,
  context,
  errors,
  onFieldChange,
}: ChecklistProps): ReactElement {
  const offeredMedicines = listOfferedMedicines(context);
  const tickedMedicines = listTickedMedicines(field, fields, context);
  const staleProblem = findStaleMedicinesProblem(field, fields, context);
  // The prefix also covers the rows of `medicineAmounts`.
  const error = Object.entries(errors).find(([path]) => path.startsWith("fields.medicine"))?.[1];

  function saveTicks(medicines: TickedMedicine[]): void {
    onFieldChange(field, createMedicineValues(field, medicines, context));
  }

  /** A null `amount` unticks `medicine`. */
  function changeMedicine(medicine: string, amount: string | null): void {
    const otherMedicines = tickedMedicines.filter((ticked) => ticked.medicine !== medicine);
    saveTicks(amount === null ? otherMedicines : [...otherMedicines, { medicine, amount }]);
  }

  return (
    <>
      <FieldFrame label={field.label} error={staleProblem ?? error}>
        {offeredMedicines.length === 0 && (
          <AppText variant="secondary">No current medicines are on record.</AppText>
        )}
        {offeredMedicines.map((medicine) => {
          const ticked = tickedMedicines.find((candidate) => candidate.medicine === medicine);
          return (
            <Fragment key={medicine}>
              <Checkbox
                label={medicine}
                hint={
                  context.currentMedicines.includes(medicine)
                    ? undefined
                    : "Tick it if it is still taken."
                }
                isChecked={ticked !== undefined}
                onChange={(isChecked) => changeMedicine(medicine, isChecked ? "" : null)}
              />
              {field.hasAmounts && ticked && (
                <View style={styles.amount}>
                  <TextField
                    label="Amount carried"
                    aria-label={`Amount carried of ${medicine}`}
                    value={ticked.amount}
                    onChangeText={(amount) => changeMedicine(medicine, amount)}
                    autoCapitalize="none"
                    returnKeyType="done"
                  />
                </View>
              )}
            </Fragment>
          );
        })}
      </FieldFrame>
      {staleProblem !== null && (
        <Button
          variant="tinted"
          label="Use the list as ticked"
          onPress={() => saveTicks(tickedMedicines)}
        />
      )}
    </>
  );
}

/** Waits for the medicines, because an empty checklist would read as "takes nothing". */
export function MedicinesField({ patientId, ...checklistProps }: Props): ReactElement {
  const { context, medicinesQuery } = usePatientContext(patientId);
  return context?.areMedicinesLoaded ? (
    <MedicineChecklist {...checklistProps} context={context} />
  ) : (
    <LoadStateCard subject="the medicines" query={medicinesQuery} />
  );
}

const styles = StyleSheet.create({
  // Lines up with the label of the checkbox above it.
  amount: { marginLeft: spacing.xl + spacing.sm, marginBottom: spacing.xs },
});
