import { formatShortDate, hasVisibleText, type Language } from "@rubrica/clinical/common";
import {
  findMeasurementDefinition,
  formatMeasuredNumber,
  formatMeasurementName,
  formatMeasurementUnit,
  formatUnambiguousQuantity,
  parseQuantity,
  type Measurement,
  type MeasurementPoint,
} from "@rubrica/clinical/measurements";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type KeyboardTypeOptions, type TextInput } from "react-native";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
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
  /** Turning true focuses the field. */
  isChosen: boolean;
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
  isChosen,
  readOnly,
  showsErrors,
}: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const name = formatMeasurementName(measurement, language);
  const unit = formatUnitHint(measurement, language);
  const { quantity, error, alternatives } = parseQuantity(measurement, text);
  // "13" is not yet a mistake on the way to "130/80".
  const hasError = hasVisibleText(text) && !quantity && (showsErrors || !isFocused);

  useEffect(() => {
    if (isChosen) inputRef.current?.focus();
  }, [isChosen]);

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
          ref={inputRef}
          grow
          hideLabel
          label={unit ? `${name} (${unit})` : name}
          placeholder={unit}
          keyboardType={getKeyboardType(measurement, isInfant)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          readOnly={readOnly}
          hasError={hasError}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Row>
      {quantity && (
        <Row aria-live="polite" style={styles.parsedValue}>
          <Icon name="return-down-forward" color="primary" size={16} />
          <AppText variant="label" color="primary">
            {formatUnambiguousQuantity(measurement, quantity, language)}
          </AppText>
        </Row>
      )}
      {alternatives && (
        <AmbiguityQuestion
          measurement={measurement}
          alternatives={alternatives}
          isError={hasError}
          onAnswer={onChangeText}
        />
      )}
      {hasError && !alternatives && <FieldError message={error?.[language]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  names: { flex: 1.4 },
  parsedValue: { justifyContent: "flex-end", gap: spacing.xs },
});
