import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import {
  getPlaceholders,
  needsReview,
  type ReviewAnswers,
  type ReviewChoice,
  type TemplateReview,
} from "@rubrica/clinical/templates";
import { useCallback, type ReactElement } from "react";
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
  const reviewedValues = review.values.filter(needsReview);
  const placeholders = getPlaceholders(review, answers);

  const changeChoice = useCallback(
    (id: string, choice: ReviewChoice) =>
      onChange((current) => ({ ...current, choices: { ...current.choices, [id]: choice } })),
    [onChange],
  );

  function changeText(path: string, text: string): void {
    onChange((current) => ({ ...current, editedTexts: { ...current.editedTexts, [path]: text } }));
  }

  return (
    <>
      {reviewedValues.length > 0 && (
        <AlertCard
          tone="primary"
          title="This may belong to the patient"
          message="What you keep will print for other patients. Nothing changes unless it is shown here."
        />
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
          aria-label="Left out"
          title="Left out"
          subtitle="These start afresh in each document."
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
