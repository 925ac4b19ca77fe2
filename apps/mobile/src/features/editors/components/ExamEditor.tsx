import { hasVisibleText } from "@rubrica/clinical/common";
import { MAX_EXAM_ITEM_COUNT, type ExamItem } from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { StateCard } from "../../../components/feedback/StateCard";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { ItemControls } from "../../../components/lists/ItemControls";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import type { BodyEditorProps } from "../../../types/bodyEditor";

export function ExamEditor({
  body: { examItems },
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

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

  return (
    <>
      {examItems.map((item, index) => {
        const title = `Exam ${index + 1}`;
        const itemName = item.examName.trim() || title;
        const isFilled = hasVisibleText(item.examName + item.indication);
        const removalQuestion = {
          title: "Remove this exam?",
          message: `${itemName} and what you typed for it will be removed.`,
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
                removalQuestion={isFilled ? removalQuestion : undefined}
                onChange={(items) => onChange({ examItems: items })}
              />
            }
          >
            <TextField
              label="Exam name"
              autoFocus={index === addedIndex}
              enterKeyHint="done"
              value={item.examName}
              error={errors[`examItems.${index}.examName`]}
              onChangeText={(examName) => updateItem(index, { examName })}
            />
            <TextField
              label="Clinical indication"
              placeholder="Optional"
              enterKeyHint="done"
              value={item.indication}
              error={errors[`examItems.${index}.indication`]}
              onChangeText={(indication) => updateItem(index, { indication })}
            />
          </Card>
        );
      })}
      {target && examItems.length === 0 && (
        <StateCard
          icon="flask-outline"
          title="No exams yet"
          message="Add each test or image that you are requesting."
        />
      )}
      {examItems.length < MAX_EXAM_ITEM_COUNT && (
        <Button variant="tinted" icon="add" label="Add exam" onPress={addItem} />
      )}
      {examItems.length === MAX_EXAM_ITEM_COUNT && (
        <AppText variant="secondary">
          This request has its limit of {MAX_EXAM_ITEM_COUNT} exams. Start another one for more.
        </AppText>
      )}
      <FieldError message={errors.examItems} />
    </>
  );
}
