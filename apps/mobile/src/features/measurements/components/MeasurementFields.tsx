import { isYoungerThan } from "@rubrica/clinical/common";
import {
  DEFAULT_MEASUREMENTS,
  getSeriesKey,
  listDistinctMeasurements,
  listLeadingMeasurements,
  resolveMeasurement,
  toTypedValue,
  type Measurement,
  type TypedValue,
} from "@rubrica/clinical/measurements";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { useToday } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { useLatestValues } from "../hooks/useLatestValues";
import { MeasurementField } from "./MeasurementField";
import { MeasurementSearch } from "./MeasurementSearch";

const INFANT_AGE = 2;

type Props = {
  patient: Pick<Patient, "id" | "birthDate">;
  /** One item for each field that was added or typed in. */
  value: TypedValue[];
  onChange: (values: TypedValue[]) => void;
  /** True after a failed save. Until then, the focused field hides its error. */
  showsErrors: boolean;
  readOnly?: boolean;
  /** Shows pressure and weight only if the patient had them before. */
  omitsDefaults?: boolean;
  /** The fields to start with, in place of the patient's usual ones. */
  initialMeasurements?: Measurement[];
};

export function MeasurementFields({
  patient,
  value: typedValues,
  onChange,
  omitsDefaults,
  initialMeasurements,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const isInfant = isYoungerThan(INFANT_AGE, patient.birthDate, useToday());
  const { latestValues = [] } = useLatestValues(patient.id);
  const [isSearching, setIsSearching] = useState(false);
  const [chosenKey, setChosenKey] = useState<string | null>(null);

  const typedMeasurements = typedValues.map(resolveMeasurement);
  const typedKeys = typedMeasurements.map(getSeriesKey);
  const usualMeasurements = [
    ...listLeadingMeasurements(latestValues),
    ...(omitsDefaults ? [] : DEFAULT_MEASUREMENTS),
  ];
  const measurements = listDistinctMeasurements([
    ...(initialMeasurements ?? usualMeasurements),
    ...typedMeasurements,
  ]);

  function setText(measurement: Measurement, text: string): void {
    const typedValue = toTypedValue(measurement, text);
    const typedIndex = typedKeys.indexOf(getSeriesKey(measurement));
    onChange(
      typedIndex === -1
        ? [...typedValues, typedValue]
        : typedValues.map((other, index) => (index === typedIndex ? typedValue : other)),
    );
  }

  function addField(measurement: Measurement): void {
    const key = getSeriesKey(measurement);
    if (!typedKeys.includes(key)) setText(measurement, "");
    setChosenKey(key);
    setIsSearching(false);
  }

  return (
    <View style={styles.fields}>
      {measurements.map((measurement) => {
        const key = getSeriesKey(measurement);
        return (
          <MeasurementField
            key={key}
            {...fieldProps}
            measurement={measurement}
            lastPoint={latestValues.find((latestValue) => latestValue.key === key)?.latest}
            text={typedValues[typedKeys.indexOf(key)]?.value ?? ""}
            onChangeText={(text) => setText(measurement, text)}
            isInfant={isInfant}
            isChosen={key === chosenKey && !isSearching}
          />
        );
      })}
      {isSearching ? (
        <MeasurementSearch
          latestValues={latestValues}
          shownKeys={measurements.map(getSeriesKey)}
          onSelect={addField}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t("search.open")}
          onPress={() => setIsSearching(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
