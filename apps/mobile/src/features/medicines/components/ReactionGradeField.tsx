import {
  REACTION_GRADE_LABELS,
  reactionGradeSchema,
  type ReactionGrade,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";

const GRADE_OPTIONS = reactionGradeSchema.options.map((value) => ({
  value,
  label: REACTION_GRADE_LABELS.en[value],
}));

const GRADE_HINTS: Record<ReactionGrade, string> = {
  serious: "A major alert for this medicine and its class.",
  "side-effect": "A moderate alert for this medicine alone.",
};

type Props = {
  value: ReactionGrade | null | undefined;
  hideLabel?: boolean;
  /** Shown while `value` is empty. */
  hint?: string;
  error?: string;
  onChange: (grade: ReactionGrade) => void;
};

export function ReactionGradeField(fieldProps: Props): ReactElement {
  const { value, hint } = fieldProps;
  return (
    <ChoiceChips
      {...fieldProps}
      label="Kind of reaction"
      options={GRADE_OPTIONS}
      hint={value ? GRADE_HINTS[value] : hint}
    />
  );
}
