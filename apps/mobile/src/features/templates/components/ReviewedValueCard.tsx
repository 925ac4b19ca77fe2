import type { FieldErrors } from "@rubrica/clinical/common";
import {
  getDetailId,
  listOpenDetails,
  type ReviewAnswers,
  type ReviewChoice,
  type ReviewedValue,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { TextField } from "../../../components/fields/TextField";
import { Card } from "../../../components/primitives/Card";
import { DetailChoice } from "./DetailChoice";
import { HighlightedText } from "./HighlightedText";

const SECTION_OPTIONS: ChoiceOption<ReviewChoice>[] = [
  { label: "Keep", value: "keep" },
  { label: "Clear", value: "change" },
];
const ITEM_OPTIONS: ChoiceOption<ReviewChoice>[] = [
  { label: "Keep", value: "keep" },
  { label: "Edit", value: "change" },
];

function getSubtitle({ isNarrative, type, details }: ReviewedValue): string | undefined {
  if (isNarrative) return "Often about one patient only";
  return type === "itemText"
    ? [...new Set(details.map(({ label }) => label))].join(" · ")
    : undefined;
}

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
  const { path, label, text } = value;
  const choice = answers.choices[path];
  const isItem = value.type === "itemText";
  const isEditing = isItem && choice === "change";
  return (
    <Card title={label} subtitle={getSubtitle(value)}>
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
            options={isItem ? ITEM_OPTIONS : SECTION_OPTIONS}
            value={choice}
            hint={!isItem && choice === "change" ? "Left empty in the template." : undefined}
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
