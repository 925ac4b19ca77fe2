import {
  REACTION_GRADE_LABELS,
  reactionGradeSchema,
  type ReactionGrade,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { useLanguage } from "../../../i18n/language";

type Props = {
  value: ReactionGrade | null | undefined;
  hideLabel?: boolean;
  /** Shown while `value` is empty. */
  hint?: string;
  error?: string;
  onChange: (grade: ReactionGrade) => void;
};

export function ReactionGradeField(fieldProps: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const { value, hint } = fieldProps;
  const options = reactionGradeSchema.options.map((grade) => ({
    value: grade,
    label: REACTION_GRADE_LABELS[language][grade],
  }));
  return (
    <ChoiceChips
      {...fieldProps}
      label={t("reactionGrade.label")}
      options={options}
      hint={value ? t(`reactionGrade.${value}`) : hint}
    />
  );
}
