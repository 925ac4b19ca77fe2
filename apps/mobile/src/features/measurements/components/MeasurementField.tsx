import { formatShortDate, hasVisibleText, type Language } from "@rubrica/clinical/common";
import {
  findMeasurementDefinition,
  formatMeasuredNumber,
  formatMeasuredQuantity,
  formatMeasurementName,
  formatMeasurementUnit,
  parseQuantity,
  type Measurement,
  type MeasurementPoint,
} from "@rubrica/clinical/measurements";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type KeyboardTypeOptions } from "react-native";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { AmbiguityQuestion } from "./AmbiguityQuestion";

type Props = {
  measurement: Measurement;
  lastPoint: MeasurementPoint | undefined;
  text: string;
  onChangeText: (text: string) => void;
  isInfant: boolean;
  autoFocus: boolean;
  readOnly?: boolean;
  showsErrors: boolean;
};

/**
 * The number pads lack a pressure's "/", a result's "<" and a baby's "g". On Android,
 * "numbers-and-punctuation" is the full keyboard.
 */
function getKeyboardType(measurement: Measurement, isInfant: boolean): KeyboardTypeOptions {
  const definition = findMeasurementDefinition(measurement);
  const { code } = measurement;
  const needsSymbols = code === "blood-pressure" || (code === "weight" && isInfant);
  if (!definition || definition.category === "laboratory" || needsSymbols) {
    return "numbers-and-punctuation";
  }
  return definition.isInteger ? "number-pad" : "decimal-pad";
}

/** The unit, or a score's range. */
function formatUnitHint(measurement: Measurement, language: Language): string {
  const definition = findMeasurementDefinition(measurement);
  return definition?.category === "survey"
    ? definition.range.join("–")
    : formatMeasurementUnit(measurement, language);
}

export function MeasurementField({
  measurement,
  lastPoint,
  text,
  onChangeText,
  isInfant,
  autoFocus,
  readOnly,
  showsErrors,
}: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);
  const name = formatMeasurementName(measurement, language);
  const unit = formatUnitHint(measurement, language);
  const { quantity, error, alternatives } = parseQuantity(measurement, text);
  // "13" is not yet a mistake on the way to "130/80".
  const hasError = hasVisibleText(text) && !quantity && (showsErrors || !isFocused);

  return (
    <View style={styles.field}>
      <Row>
        <View style={styles.names}>
          <AppText variant="label">{name}</AppText>
          {lastPoint && (
            <AppText variant="secondary">
              {t("field.lastValue", {
                value: formatMeasuredNumber(measurement, lastPoint, language),
                date: formatShortDate(lastPoint.date, language),
              })}
            </AppText>
          )}
        </View>
        <TextField
          grow
          hideLabel
          label={unit ? `${name} (${unit})` : name}
          placeholder={unit}
          keyboardType={getKeyboardType(measurement, isInfant)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={autoFocus}
          readOnly={readOnly}
          hasError={hasError}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Row>
      {quantity && (
        <AppText variant="label" color="primary" aria-live="polite" style={styles.understood}>
          {`= ${formatMeasuredQuantity(measurement, quantity, language)}`}
        </AppText>
      )}
      {alternatives && (
        <AmbiguityQuestion
          measurement={measurement}
          alternatives={alternatives}
          onAnswer={onChangeText}
        />
      )}
      {hasError && (
        <FieldError message={alternatives ? t("field.chooseReading") : error?.[language]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  names: { flex: 1.4 },
  understood: { textAlign: "right" },
});
