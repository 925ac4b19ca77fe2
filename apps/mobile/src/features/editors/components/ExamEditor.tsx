import { hasVisibleText } from "@rubrica/clinical/common";
import { MAX_EXAM_ITEM_COUNT, type ExamItem } from "@rubrica/clinical/documents";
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

export function ExamEditor({
  body: { examItems },
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation("editors");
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
        const title = t("exams.itemTitle", { number: index + 1 });
        const itemName = item.examName.trim() || title;
        const isFilled = hasVisibleText(item.examName + item.indication);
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
                removalQuestion={isFilled ? removalQuestion : undefined}
                onChange={(items) => onChange({ examItems: items })}
              />
            }
          >
            <TextField
              label={t("exams.name")}
              autoFocus={index === addedIndex}
              enterKeyHint="done"
              value={item.examName}
              error={errors[`examItems.${index}.examName`]}
              onChangeText={(examName) => updateItem(index, { examName })}
            />
            <TextField
              label={t("exams.indication")}
              placeholder={t("exams.indicationPlaceholder")}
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
          title={t("exams.emptyTitle")}
          message={t("exams.emptyMessage")}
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
