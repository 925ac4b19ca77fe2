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
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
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
  const { courses, prompt, options, answer } = question;
  const coursesTitle = courses.some(isActiveCourse) ? "Already takes" : "Already on the list";
  return (
    <CourseQuestion
      title={earlierItem ? "Also in this prescription" : coursesTitle}
      courses={courses}
    >
      {earlierItem && (
        <AppText>
          {joinParts([formatMedicineName(earlierItem), formatRegimen(earlierItem, "en")])}
        </AppText>
      )}
      <ChoiceChips
        label={prompt.en}
        options={options.map(({ value, label }) => ({ value, label: label.en }))}
        value={answer}
        error={error}
        onChange={onAnswer}
      />
    </CourseQuestion>
  );
}
