import { joinParts, type Language } from "@rubrica/clinical/common";
import {
  formatMeasuredNumber,
  formatMeasurementUnit,
  type Alternative,
  type Measurement,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";

type Props = {
  measurement: Measurement;
  alternatives: Alternative[];
  /** Gets a text that has only the chosen meaning. */
  onAnswer: (text: string) => void;
};

/** Thousands are grouped with a space, because a point or a comma is what the question is about. */
function formatAlternative(
  measurement: Measurement,
  { quantity }: Alternative,
  language: Language,
): string {
  const text = formatMeasuredNumber(measurement, quantity, language);
  const numberText = Math.abs(quantity.value) < 1000 ? text : text.replace(/[.,]/, " ");
  return joinParts([numberText, formatMeasurementUnit(measurement, language)], " ");
}

export function AmbiguityQuestion({ measurement, alternatives, onAnswer }: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  return (
    <Row wrap role="group" aria-label={t("field.question")}>
      <AppText variant="label" color="warning">
        {t("field.question")}
      </AppText>
      {alternatives.map((alternative) => (
        <Chip
          key={alternative.text}
          label={formatAlternative(measurement, alternative, language)}
          onPress={() => onAnswer(alternative.text)}
        />
      ))}
    </Row>
  );
}
