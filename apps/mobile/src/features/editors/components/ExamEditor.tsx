import {
  isFilledExamItem,
  listMissingExams,
  MAX_EXAM_ITEM_COUNT,
  type ExamItem,
} from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { StateCard } from "../../../components/feedback/StateCard";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { ItemControls } from "../../../components/lists/ItemControls";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { DiagnosisField } from "../../conditions/components/DiagnosisField";
import { useGetSuggestionsQuery } from "../../suggestions/api";
import { LastExamRequestCard } from "./LastExamRequestCard";
import { SuggestionChips } from "./SuggestionChips";

type ItemFieldPath = `${number}.${keyof ExamItem}`;

export function ExamEditor({
  body: { examItems },
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation("editors");
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  // A blur does not clear it, since a tap on a suggestion can blur the field before it lands.
  const [suggestingPath, setSuggestingPath] = useState<ItemFieldPath | null>(null);
  const earlierNames = useGetSuggestionsQuery().currentData?.examNames ?? [];
  const suggestedNames = listMissingExams(
    examItems,
    earlierNames.map((examName) => ({ examName, indication: "" })),
  ).map((item) => item.examName);

  function addItem(): void {
    setAddedIndex(examItems.length);
    onChange({ examItems: [...examItems, { examName: "", indication: "" }] });
  }

  function updateItem(changedIndex: number, changes: Partial<ExamItem>): void {
    onChange({
      examItems: examItems.map((item, index) =>
        index === changedIndex ? { ...item, ...changes } : item,
      ),
    });
  }

  function typeText(index: number, fieldName: keyof ExamItem, text: string): void {
    setSuggestingPath(`${index}.${fieldName}`);
    updateItem(index, { [fieldName]: text });
  }

  function selectName(index: number, examName: string): void {
    setSuggestingPath(null);
    updateItem(index, { examName });
  }

  function replaceItems(items: ExamItem[]): void {
    setAddedIndex(null);
    setSuggestingPath(null);
    onChange({ examItems: items });
  }

  return (
    <>
      {examItems.map((item, index) => {
        const title = t("exams.itemTitle", { number: index + 1 });
        const itemName = item.examName.trim() || title;
        const removalQuestion = {
          title: t("exams.removeTitle"),
          message: t("exams.removeMessage", { itemName }),
        };
        return (
          <Card
            key={index}
            role="group"
            aria-label={title}
            title={title}
            action={
              <ItemControls
                items={examItems}
                index={index}
                itemName={itemName}
                removalQuestion={isFilledExamItem(item) ? removalQuestion : undefined}
                onChange={replaceItems}
              />
            }
          >
            <TextField
              label={t("exams.name")}
              autoFocus={index === addedIndex}
              enterKeyHint="done"
              value={item.examName}
              error={errors[`examItems.${index}.examName`]}
              onFocus={() => setSuggestingPath(`${index}.examName`)}
              onChangeText={(text) => typeText(index, "examName", text)}
            />
            {suggestingPath === `${index}.examName` && (
              <SuggestionChips
                text={item.examName}
                presets={suggestedNames}
                onSelect={(examName) => selectName(index, examName)}
              />
            )}
            <DiagnosisField
              label={t("exams.indication")}
              placeholder={t("exams.indicationPlaceholder")}
              patientId={target?.patientId ?? null}
              value={item.indication}
              error={errors[`examItems.${index}.indication`]}
              hidesSuggestions={suggestingPath !== `${index}.indication`}
              onFocus={() => setSuggestingPath(`${index}.indication`)}
              onChangeText={(text) => typeText(index, "indication", text)}
            />
          </Card>
        );
      })}
      {target && !target.replacesId && (
        <LastExamRequestCard
          patientId={target.patientId}
          items={examItems}
          onChange={replaceItems}
          fallback={
            examItems.length === 0 && (
              <StateCard
                icon="flask-outline"
                title={t("exams.emptyTitle")}
                message={t("exams.emptyMessage")}
              />
            )
          }
        />
      )}
      {examItems.length < MAX_EXAM_ITEM_COUNT && (
        <Button variant="tinted" icon="add" label={t("exams.add")} onPress={addItem} />
      )}
      {examItems.length === MAX_EXAM_ITEM_COUNT && (
        <AppText variant="secondary">{t("exams.limit", { maxCount: MAX_EXAM_ITEM_COUNT })}</AppText>
      )}
      <FieldError message={errors.examItems} />
    </>
  );
}
