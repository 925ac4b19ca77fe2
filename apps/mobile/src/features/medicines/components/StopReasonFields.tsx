import { STOP_REASON_LABELS, stopReasonSchema, type StopReason } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { Checkbox } from "../../../components/fields/Checkbox";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { FormTextField } from "../../../forms/FormTextField";
import type { StopForm } from "../hooks/useStopMedicineForm";
import { ReactionGradeField } from "./ReactionGradeField";

const REASON_OPTIONS = stopReasonSchema.options.map((value) => ({
  value,
  label: STOP_REASON_LABELS.en[value],
}));

type Props = { control: StopForm["control"]; patient: Patient; isLaterReaction: boolean };

export function StopReasonFields({ control, patient, isLaterReaction }: Props): ReactElement {
  const { field: reason, fieldState: reasonState } = useController({ control, name: "reason" });
  const { field: grade, fieldState: gradeState } = useController({
    control,
    name: "reactionGrade",
  });
  const { field: addsAllergy } = useController({ control, name: "addsAllergy" });
  const isReaction = reason.value === "adverse-reaction";

  function changeReason(newReason: StopReason): void {
    reason.onChange(newReason);
    if (newReason === "adverse-reaction") return;
    grade.onChange(null);
    addsAllergy.onChange(false);
  }

  return (
    <>
      {!isLaterReaction && (
        <ChoiceChips
          label="Reason"
          options={REASON_OPTIONS}
          value={reason.value}
          error={reasonState.error?.message}
          onChange={changeReason}
        />
      )}
      {isReaction && (
        <>
          <ReactionGradeField
            value={grade.value}
            error={gradeState.error?.message}
            onChange={grade.onChange}
          />
          <Checkbox
            label="Add to allergies"
            hint="It will show on the record and in letters."
            isChecked={addsAllergy.value}
            onChange={addsAllergy.onChange}
          />
        </>
      )}
      {addsAllergy.value && (
        <>
          <AllergyBadges patient={patient} />
          <FormTextField
            control={control}
            name="allergyTag"
            label="New allergy"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={reason.value === "other" ? "Details" : "Details (optional)"}
        placeholder={isReaction ? "Rash, cough, nausea" : undefined}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
