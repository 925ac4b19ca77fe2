import { compareText, formatShortDate, joinParts, type Language } from "@rubrica/clinical/common";
import {
  createValueTick,
  findStaleValuesProblem,
  formatPreviousValue,
  listTickedValues,
  type FieldOfType,
  type FieldValue,
} from "@rubrica/clinical/generalDocuments";
import {
  formatDerivation,
  formatMeasuredQuantity,
  formatMeasurementName,
  type LatestValue,
} from "@rubrica/clinical/measurements";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { useLanguage } from "../../../i18n/language";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";

const COLLAPSED_VALUE_COUNT = 6;

function listNewestValues(values: LatestValue[]): LatestValue[] {
  return [...values]
    .sort((first, second) => compareText(second.latest.date, first.latest.date))
    .slice(0, COLLAPSED_VALUE_COUNT);
}

/** What a BMI or eGFR came from is long, so it shows only once the value is ticked. */
function formatValueHint(value: LatestValue, isTicked: boolean, language: Language): string {
  const { latest } = value;
  const dates = joinParts([
    formatShortDate(latest.date, language),
    formatPreviousValue(value, language, "short"),
  ]);
  return joinParts([dates, isTicked && formatDerivation(latest, language, "short")], "\n");
}

type Props = {
  field: FieldOfType<"latestValues">;
  ticks: FieldValue | undefined;
  values: LatestValue[];
  error: string | undefined;
  onFieldChange: FieldChangeHandler;
};

export function LatestValuesField({
  field,
  ticks,
  values,
  error,
  onFieldChange,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const tickedValues = listTickedValues(ticks, values);
  const staleProblem = findStaleValuesProblem(ticks, values);
  const newestValues = listNewestValues(values);
  // A ticked value is never hidden, because it prints.
  const visibleValues = values.filter(
    (value) => isExpanded || newestValues.includes(value) || tickedValues.includes(value),
  );

  function saveTicks(ticked: LatestValue[]): void {
    onFieldChange(field, { latestValues: ticked.map(createValueTick) });
  }

  function renderTick(value: LatestValue): ReactElement {
    const isTicked = tickedValues.includes(value);
    const quantity = formatMeasuredQuantity(value, value.latest, language);
    const otherValues = tickedValues.filter((other) => other !== value);
    return (
      <Checkbox
        key={value.key}
        label={`${formatMeasurementName(value, language)}: ${quantity}`}
        hint={formatValueHint(value, isTicked, language)}
        isChecked={isTicked}
        onChange={(isChecked) => saveTicks(isChecked ? [...otherValues, value] : otherValues)}
      />
    );
  }

  return (
    <>
      <FieldFrame label={field.label[language]} error={staleProblem?.[language] ?? error}>
        {visibleValues.map(renderTick)}
        {visibleValues.length < values.length && (
          <Button
            compact
            variant="link"
            label={t("values.showAll", { total: values.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </FieldFrame>
      {staleProblem !== null && (
        <Button
          variant="tinted"
          label={t("values.confirmList")}
          onPress={() => saveTicks(tickedValues)}
        />
      )}
    </>
  );
}
