import { joinParts, type FieldErrors } from "@rubrica/clinical/common";
import {
  getDetailId,
  listOpenDetails,
  type ReviewAnswers,
  type ReviewChoice,
  type ReviewedValue,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { TextField } from "../../../components/fields/TextField";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { DetailChoice } from "./DetailChoice";
import { HighlightedText } from "./HighlightedText";

type Props = {
  value: ReviewedValue;
  answers: ReviewAnswers;
  placeholders: Map<string, string>;
  errors: FieldErrors;
  onChoose: (id: string, choice: ReviewChoice) => void;
  onEdit: (path: string, text: string) => void;
};

export function ReviewedValueCard({
  value,
  answers,
  placeholders,
  errors,
  onChoose,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation(["templates", "common"]);
  const language = useLanguage();
  const { path, label, text } = value;
  const choice = answers.choices[path];
  const isItem = value.type === "itemText";
  const isEditing = isItem && choice === "change";
  const detailLabels = new Set(value.details.map((detail) => detail.label[language]));
  const itemSubtitle = isItem ? joinParts([...detailLabels]) : undefined;
  const options: ChoiceOption<ReviewChoice>[] = [
    { label: t("common:actions.keep"), value: "keep" },
    { label: isItem ? t("common:actions.edit") : t("review.clear"), value: "change" },
  ];

  return (
    <Card title={label} subtitle={value.isNarrative ? t("review.narrativeHint") : itemSubtitle}>
      {(isItem || value.isNarrative) && (
        <>
          <HighlightedText
            text={text}
            ranges={value.details}
            tone={choice ? "neutral" : "warning"}
          />
          <ChoiceChips
            hideLabel
            label={label}
            options={options}
            value={choice}
            hint={!isItem && choice === "change" ? t("review.clearedHint") : undefined}
            error={isEditing ? undefined : errors[path]}
            onChange={(newChoice) => onChoose(path, newChoice)}
          />
        </>
      )}
      {isEditing && (
        <TextField
          hideLabel
          autoFocus
          multiline={path.endsWith(".instructions")}
          label={label}
          value={answers.editedTexts[path] ?? text}
          error={errors[path]}
          onChangeText={(editedText) => onEdit(path, editedText)}
        />
      )}
      {listOpenDetails(value, answers).map((detail) => {
        const id = getDetailId(value, detail);
        return (
          <DetailChoice
            key={id}
            id={id}
            detail={detail}
            text={text}
            choice={answers.choices[id]}
            placeholder={placeholders.get(id)}
            error={errors[id]}
            onChoose={onChoose}
          />
        );
      })}
    </Card>
  );
}
