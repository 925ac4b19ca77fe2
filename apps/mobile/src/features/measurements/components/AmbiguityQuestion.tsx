import {
  formatUnambiguousQuantity,
  type Alternative,
  type Measurement,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/buttons/Chip";
import { FieldError } from "../../../components/fields/FieldError";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";

type Props = {
  measurement: Measurement;
  alternatives: Alternative[];
  isError: boolean;
  /** Gets a text that has only the chosen meaning. */
  onAnswer: (text: string) => void;
};

export function AmbiguityQuestion({
  measurement,
  alternatives,
  isError,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const question = t("field.question");
  return (
    <>
      {isError ? (
        <FieldError message={question} />
      ) : (
        <AppText variant="secondary" color="warning">
          {question}
        </AppText>
      )}
      <Row wrap role="group" aria-label={question}>
        {alternatives.map(({ text, quantity }) => (
          <Chip
            key={text}
            label={formatUnambiguousQuantity(measurement, quantity, language)}
            onPress={() => onAnswer(text)}
          />
        ))}
      </Row>
    </>
  );
}
