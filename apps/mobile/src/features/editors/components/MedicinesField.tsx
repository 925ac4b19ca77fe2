import type { FieldErrors } from "@rubrica/clinical/common";
import {
  createMedicineValues,
  findStaleMedicinesProblem,
  listTickedMedicines,
  type FieldOfType,
  type FieldValues,
  type TickedMedicine,
  type TickValues,
} from "@rubrica/clinical/generalDocuments";
import type { LetterMedicine } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { useOfferedMedicines } from "../hooks/useOfferedMedicines";
import { usePatientContext, type PatientContext } from "../hooks/usePatientContext";
import { MedicineTick } from "./MedicineTick";

type Props = {
  field: FieldOfType<"medicines">;
  fields: FieldValues;
  patientId: string;
  errors: FieldErrors;
  onFieldChange: FieldChangeHandler;
};

type ChecklistProps = Omit<Props, "fields" | "patientId"> & {
  fields: TickValues;
  context: PatientContext;
};

function MedicineChecklist({
  field,
  fields,
  context,
  errors,
  onFieldChange,
}: ChecklistProps): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const offeredMedicines = useOfferedMedicines(context.patient.id, context);
  const draftMedicines = offeredMedicines.filter(({ isDraft }) => isDraft);
  const tickedMedicines = listTickedMedicines(field, fields, offeredMedicines);
  const staleProblem = findStaleMedicinesProblem(field, fields, offeredMedicines);
  // The prefix also covers the rows of `medicineAmounts`.
  const error = Object.entries(errors).find(([path]) => path.startsWith("fields.medicine"))?.[1];

  function saveTicks(medicines: TickedMedicine[]): void {
    onFieldChange(field, createMedicineValues(field, medicines, offeredMedicines));
  }

  /** A null `amount` unticks `medicine`. */
  function changeMedicine(medicine: LetterMedicine, amount: string | null): void {
    const otherMedicines = tickedMedicines.filter((ticked) => ticked.medicine !== medicine);
    saveTicks(amount === null ? otherMedicines : [...otherMedicines, { medicine, amount }]);
  }

  /** An untouched list holds no tick to remove, and must go on following the history. */
  function removeStoredTick(medicine: LetterMedicine): void {
    if (Array.isArray(fields.medicines)) changeMedicine(medicine, null);
  }

  function renderTick(medicine: LetterMedicine): ReactElement {
    return (
      <MedicineTick
        key={medicine.id}
        patientId={context.patient.id}
        medicine={medicine}
        hasAmount={field.hasAmounts === true}
        amount={tickedMedicines.find((ticked) => ticked.medicine === medicine)?.amount ?? null}
        onChange={(amount) => changeMedicine(medicine, amount)}
        onFinished={() => removeStoredTick(medicine)}
      />
    );
  }

  return (
    <>
      <FieldFrame label={field.label[language]} error={staleProblem?.[language] ?? error}>
        {context.medicines.length === 0 && (
          <AppText variant="secondary">{t("medicines.empty")}</AppText>
        )}
        {context.medicines.map(renderTick)}
      </FieldFrame>
      {draftMedicines.length > 0 && (
        <FieldFrame label={t("medicines.inDraft")} hint={t("medicines.inDraftHint")}>
          {draftMedicines.map(renderTick)}
        </FieldFrame>
      )}
      {staleProblem !== null && (
        <Button
          variant="tinted"
          label={t("medicines.confirmList")}
          onPress={() => saveTicks(tickedMedicines)}
        />
      )}
    </>
  );
}

/** Waits for the medicines, because an empty checklist would read as "takes nothing". */
export function MedicinesField({
  field,
  fields,
  patientId,
  errors,
  onFieldChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { context, medicinesQuery } = usePatientContext(patientId);
  // These alone, so that a keystroke in another field does not render the checklist.
  const { medicines, draftMedicines, untickedMedicines, medicineAmounts, medicinesChecksum } =
    fields;
  return context?.areMedicinesLoaded ? (
    <MedicineChecklist
      field={field}
      fields={{ medicines, draftMedicines, untickedMedicines, medicineAmounts, medicinesChecksum }}
      context={context}
      errors={errors}
      onFieldChange={onFieldChange}
    />
  ) : (
    <LoadStateCard subject={t("subjects.medicines")} query={medicinesQuery} />
  );
}
