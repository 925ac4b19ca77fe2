import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import {
  getPlaceholders,
  needsReview,
  type ReviewAnswers,
  type ReviewChoice,
  type TemplateReview,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { ReviewedValueCard } from "./ReviewedValueCard";
import { TemplateResultCard } from "./TemplateResultCard";

type Props = {
  review: TemplateReview;
  answers: ReviewAnswers;
  /** The result of `answers`. */
  body: DocumentBody;
  choiceErrors: FieldErrors;
  bodyErrors: FieldErrors;
  onChange: (update: (answers: ReviewAnswers) => ReviewAnswers) => void;
  onEditBody: () => void;
};

export function TemplateReviewPanel({
  review,
  answers,
  body,
  choiceErrors,
  bodyErrors,
  onChange,
  onEditBody,
}: Props): ReactElement {
  const { t } = useTranslation("templates");
  const reviewedValues = review.values.filter(needsReview);
  const placeholders = getPlaceholders(review, answers);

  function changeChoice(id: string, choice: ReviewChoice): void {
    onChange((current) => ({ ...current, choices: { ...current.choices, [id]: choice } }));
  }

  function changeText(path: string, text: string): void {
    onChange((current) => ({ ...current, editedTexts: { ...current.editedTexts, [path]: text } }));
  }

  return (
    <>
      {reviewedValues.length > 0 && (
        <AlertCard tone="primary" title={t("review.title")} message={t("review.message")} />
      )}
      {reviewedValues.map((value) => (
        <ReviewedValueCard
          key={value.path}
          value={value}
          answers={answers}
          placeholders={placeholders}
          errors={choiceErrors}
          onChoose={changeChoice}
          onEdit={changeText}
        />
      ))}
      <TemplateResultCard body={body} errors={bodyErrors} onEdit={onEditBody} />
      {review.omittedValues.length > 0 && (
        <Card
          role="region"
          aria-label={t("review.omittedTitle")}
          title={t("review.omittedTitle")}
          subtitle={t("review.omittedHint")}
        >
          {review.omittedValues.map(({ path, label, text }) => (
            <View key={path}>
              <AppText variant="secondary">{label}</AppText>
              <AppText>{text}</AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
