import { joinParts } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import {
  formatMedicineName,
  formatRegimen,
  isActiveCourse,
  type ItemAnswer,
  type ItemQuestion,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { CourseQuestion } from "../../medicines/components/CourseQuestion";

type Props = {
  question: ItemQuestion;
  /** The item at `question.itemIndex`. */
  earlierItem?: PrescriptionItem;
  error?: string;
  onAnswer: (answer: ItemAnswer) => void;
};

/** An item's one question, under the courses or the earlier item that it concerns. */
export function QuestionTile({ question, earlierItem, error, onAnswer }: Props): ReactElement {
  const { t } = useTranslation("prescriptions");
  const language = useLanguage();
  const { courses, prompt, options, answer } = question;
  const coursesTitle = courses.some(isActiveCourse)
    ? t("question.alreadyTaken")
    : t("question.alreadyListed");
  return (
    <CourseQuestion
      title={earlierItem ? t("question.samePrescription") : coursesTitle}
      courses={courses}
    >
      {earlierItem && (
        <AppText>
          {joinParts([formatMedicineName(earlierItem), formatRegimen(earlierItem, language)])}
        </AppText>
      )}
      <ChoiceChips
        label={prompt[language]}
        options={options.map(({ value, label }) => ({ value, label: label[language] }))}
        value={answer}
        error={error}
        onChange={onAnswer}
      />
    </CourseQuestion>
  );
}
