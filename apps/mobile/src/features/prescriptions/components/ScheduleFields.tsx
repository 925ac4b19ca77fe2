import type { FieldErrors } from "@rubrica/clinical/common";
import { createNextStep, type PrescriptionItem, type Steps } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Row } from "../../../components/primitives/Row";
import { useStableCallback } from "../../../utils/useStableCallback";
import { changeStep } from "../itemEdits";
import type { ItemFieldProps } from "../itemFieldProps";
import { StartDelayField } from "./StartDelayField";
import { StepFields } from "./StepFields";
import { StepHeader } from "./StepHeader";

export type StepsProps = {
  steps: Steps<PrescriptionItem>;
  /** By step index. */
  stepErrors: FieldErrors[];
  /** True in a template or protocol, where a later start is a number of days. */
  isUndated: boolean;
  canAddStep: boolean;
  onChange: (steps: PrescriptionItem[]) => void;
};

export function bindStep(
  { steps, stepErrors, onChange }: StepsProps,
  index: number,
): ItemFieldProps {
  return {
    item: steps[index] ?? steps[0],
    errors: stepErrors[index] ?? {},
    onChange: (changes) => onChange(changeStep(steps, index, changes)),
  };
}

/** A medicine's later steps and later start. Until one is used, this is a single row of buttons. */
export function ScheduleFields(stepsProps: StepsProps): ReactElement {
  const { t } = useTranslation("prescriptions");
  const { steps, isUndated, canAddStep, onChange } = stepsProps;
  const [firstStep, ...laterSteps] = steps;
  const lastStep = laterSteps.at(-1) ?? firstStep;
  const startProps = bindStep(stepsProps, 0);
  const addStep = useStableCallback(() => onChange([...steps, createNextStep(lastStep)]));
  const [showsStart, setShowsStart] = useState(false);
  if (!showsStart && (firstStep.startDate || firstStep.startDelayDays)) setShowsStart(true);

  return (
    <>
      {laterSteps.map((step, index) => (
        <StepFields
          key={index}
          {...bindStep(stepsProps, index + 1)}
          firstStep={firstStep}
          stepNumber={index + 2}
          hasNextStep={step !== lastStep}
          header={<StepHeader steps={steps} index={index + 1} onChange={onChange} />}
        />
      ))}
      <Row wrap>
        {!lastStep.continuousUse && (
          <Button
            compact
            variant="outlined"
            icon="return-down-forward"
            label={t("step.add")}
            disabled={!canAddStep}
            onPress={addStep}
          />
        )}
        {!showsStart && (
          <Button
            compact
            variant="outlined"
            icon="calendar-outline"
            label={t("start.later")}
            onPress={() => setShowsStart(true)}
          />
        )}
      </Row>
      {showsStart && isUndated && <StartDelayField {...startProps} />}
      {showsStart && !isUndated && (
        <DateTimeField
          clearable
          mode="date"
          label={t("start.date")}
          hint={t("start.dateHint")}
          value={firstStep.startDate}
          error={startProps.errors.startDate}
          onChange={(startDate) => startProps.onChange({ startDate, startDelayDays: null })}
        />
      )}
    </>
  );
}
