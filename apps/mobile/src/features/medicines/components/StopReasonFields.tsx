import { STOP_REASON_LABELS, stopReasonSchema, type StopReason } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { Checkbox } from "../../../components/fields/Checkbox";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { FormTextField } from "../../../forms/FormTextField";
import { useLanguage } from "../../../i18n/language";
import type { StopReasonValues } from "../stopReasonValues";
import { ReactionGradeField } from "./ReactionGradeField";

type Props = { patient: Patient; drugName: string; isLaterReaction?: boolean };

/** Needs the `FormProvider` of a form with `StopReasonValues`. */
export function StopReasonFields({ patient, drugName, isLaterReaction }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const { control, setValue } = useFormContext<StopReasonValues>();
  const { field: reason, fieldState: reasonState } = useController({ control, name: "reason" });
  const { field: grade, fieldState: gradeState } = useController({
    control,
    name: "reactionGrade",
  });
  const { field: addsAllergy } = useController({ control, name: "addsAllergy" });
  const isReaction = reason.value === "adverse-reaction";
  const reasonOptions = stopReasonSchema.options.map((value) => ({
    value,
    label: STOP_REASON_LABELS[language][value],
  }));

  function changeReason(newReason: StopReason): void {
    reason.onChange(newReason);
    if (newReason === "adverse-reaction") return;
    grade.onChange(null);
    addsAllergy.onChange(false);
  }

  function changeAddsAllergy(isChecked: boolean): void {
    if (isChecked) setValue("allergyTag", drugName);
    addsAllergy.onChange(isChecked);
  }

  return (
    <>
      {!isLaterReaction && (
        <ChoiceChips
          label={t("stop.reason")}
          options={reasonOptions}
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
            label={t("stop.addAllergy")}
            hint={t("stop.addAllergyHint")}
            isChecked={addsAllergy.value}
            onChange={changeAddsAllergy}
          />
        </>
      )}
      {addsAllergy.value && (
        <>
          <AllergyBadges patient={patient} />
          <FormTextField
            control={control}
            name="allergyTag"
            label={t("stop.allergy")}
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={reason.value === "other" ? t("stop.note") : t("stop.optionalNote")}
        placeholder={isReaction ? t("stop.notePlaceholder") : undefined}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
