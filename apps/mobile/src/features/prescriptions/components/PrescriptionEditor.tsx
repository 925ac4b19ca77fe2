import { skipToken } from "@reduxjs/toolkit/query/react";
import type { FieldErrors } from "@rubrica/clinical/common";
import {
  getIngredientKey,
  groupSteps,
  MAX_PRESCRIPTION_ITEM_COUNT,
  prescriptionItemSchema,
  type PrescriptionItem,
  type Steps,
} from "@rubrica/clinical/documents";
import { resolveAllergyTag } from "@rubrica/clinical/drugs";
import {
  applyItemAnswer,
  listItemQuestions,
  listOmittedCourses,
  toRenewalItems,
  type ItemQuestion,
} from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { ItemControls } from "../../../components/lists/ItemControls";
import type { RemovalQuestion } from "../../../components/lists/RemoveButton";
import { AppText } from "../../../components/primitives/AppText";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { UncheckedNotices } from "../../decisionSupport/components/UncheckedNotices";
import { useGetMedicinesQuery } from "../../medicines/api";
import { outdatesCopiedQuantity } from "../copiedQuantities";
import { hasDrugName, usePrescriptionAlerts } from "../hooks/usePrescriptionAlerts";
import { answerDoseChange, dropStaleAnswers, dropUnpairedAnswers } from "../itemEdits";
import { getQuestionErrorPath } from "../openQuestions";
import { findRegimenOffer } from "../regimenOffer";
import { CheckStatus } from "./CheckStatus";
import { ItemCard } from "./ItemCard";
import { LastRegimenTile } from "./LastRegimenTile";
import { OmittedMedicines } from "./OmittedMedicines";
import { QuestionTile } from "./QuestionTile";

/** What `findIndex` returns when nothing matches. */
const NO_INDEX = -1;

function getItemErrors(errors: FieldErrors, index: number): FieldErrors {
  const prefix = `prescriptionItems.${index}.`;
  return Object.fromEntries(
    Object.entries(errors)
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, message]) => [path.slice(prefix.length), message]),
  );
}

export function PrescriptionEditor({
  body,
  onChange,
  errors,
  target,
  isDoseChange,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation("prescriptions");
  const items = body.prescriptionItems;
  const medicines = groupSteps(items);
  const [expandedIndex, setExpandedIndex] = useState(() =>
    isDoseChange ? 0 : medicines.findIndex(([firstStep]) => firstStep.drugName === ""),
  );
  const [changedIngredientKey] = useState(isDoseChange && items[0] && getIngredientKey(items[0]));
  const [clearedIngredientKeys, setClearedIngredientKeys] = useState<string[]>([]);
  const { currentData: list = null } = useGetMedicinesQuery(target?.patientId ?? skipToken);
  const listQuestions = (askedItems: PrescriptionItem[]): (ItemQuestion | null)[] =>
    listItemQuestions(askedItems, list, { replacesId: target?.replacesId });
  const questions = listQuestions(items);
  const prescriptionAlerts = usePrescriptionAlerts(items, target);
  const { alerts, unchecked } = prescriptionAlerts.report;
  const allergyTags = target?.context.patient.allergies ?? [];
  const uncheckedTags = allergyTags.filter((tag) => !resolveAllergyTag(tag).isFullyRecognised);
  const uncheckedHistoryNames = unchecked.filter(
    (name) => !allergyTags.includes(name) && !items.some((item) => hasDrugName(item, name)),
  );
  const isFull = items.length >= MAX_PRESCRIPTION_ITEM_COUNT;
  // During a correction, the list still holds the mistake that is being corrected.
  const repeatableList = target?.replacesId ? null : list;

  function setItems(editedItems: PrescriptionItem[]): void {
    const newItems = dropUnpairedAnswers(editedItems);
    // Without the list, an answer's question is unknown rather than gone.
    if (!list) return onChange({ prescriptionItems: newItems });

    const keptItems = dropStaleAnswers(newItems, listQuestions(newItems), questions);
    const isChangedMedicine =
      keptItems[0] && getIngredientKey(keptItems[0]) === changedIngredientKey;
    onChange({
      prescriptionItems: isChangedMedicine
        ? answerDoseChange(keptItems, listQuestions(keptItems))
        : keptItems,
    });
  }

  function replaceSteps(steps: Steps<PrescriptionItem>, newSteps: PrescriptionItem[]): void {
    setItems(medicines.flatMap((otherSteps) => (otherSteps === steps ? newSteps : otherSteps)));
  }

  function editSteps(steps: Steps<PrescriptionItem>, editedSteps: PrescriptionItem[]): void {
    if (!repeatableList || !outdatesCopiedQuantity(steps, editedSteps, repeatableList))
      return replaceSteps(steps, editedSteps);

    const clearedSteps = editedSteps.map((step) => ({ ...step, quantity: "" }));
    replaceSteps(steps, clearedSteps);
    setClearedIngredientKeys([...clearedIngredientKeys, getIngredientKey(steps[0])]);
  }

  function rearrangeMedicines(newMedicines: Steps<PrescriptionItem>[]): void {
    setExpandedIndex(newMedicines.findIndex((steps) => steps === medicines[expandedIndex]));
    setItems(newMedicines.flat());
  }

  function addMedicine(): void {
    setExpandedIndex(medicines.length);
    setItems([...items, prescriptionItemSchema.parse({})]);
  }

  /** An answer can turn a medicine into a step of another, which leaves one card fewer. */
  function setAnsweredItems(newItems: PrescriptionItem[]): void {
    if (groupSteps(newItems).length < medicines.length) setExpandedIndex(NO_INDEX);
    setItems(newItems);
  }

  function getRemovalQuestion({ drugName }: PrescriptionItem): RemovalQuestion | undefined {
    if (!drugName) return undefined;
    return { title: t("card.removalTitle"), message: t("card.removalMessage", { drugName }) };
  }

  function renderQuestion(itemIndex: number): ReactElement | null {
    const question = questions[itemIndex];
    if (!question) return null;
    return (
      <QuestionTile
        key={itemIndex}
        question={question}
        earlierItem={items[question.itemIndex ?? NO_INDEX]}
        error={errors[getQuestionErrorPath(itemIndex)]}
        onAnswer={(answer) => setAnsweredItems(applyItemAnswer(items, itemIndex, question, answer))}
      />
    );
  }

  function renderQuantityNotice(steps: Steps<PrescriptionItem>): ReactElement | null {
    const wasCleared = clearedIngredientKeys.includes(getIngredientKey(steps[0]));
    if (!wasCleared || steps.some(({ quantity }) => quantity !== "")) return null;
    return (
      <AppText variant="label" color="warning" role="status">
        {t("editor.quantityCleared")}
      </AppText>
    );
  }

  function renderRegimenOffer(steps: Steps<PrescriptionItem>): ReactElement | null {
    const regimen = repeatableList && findRegimenOffer(steps[0], items, repeatableList);
    if (!regimen || !target) return null;
    return (
      <LastRegimenTile
        regimen={regimen}
        birthDate={target.context.patient.birthDate}
        onApply={(newSteps) => replaceSteps(steps, newSteps)}
      />
    );
  }

  function renderMedicine(steps: Steps<PrescriptionItem>, index: number): ReactElement {
    const itemIndexes = steps.map((step) => items.indexOf(step));
    return (
      <ItemCard
        key={index}
        steps={steps}
        medicineNumber={index + 1}
        stepErrors={itemIndexes.map((itemIndex) => getItemErrors(errors, itemIndex))}
        alerts={alerts.filter((alert) =>
          alert.itemIndexes.some((itemIndex) => itemIndexes.includes(itemIndex)),
        )}
        isUnchecked={unchecked.some((name) => hasDrugName(steps[0], name))}
        question={
          <>
            {renderQuantityNotice(steps)}
            {itemIndexes.map(renderQuestion)}
          </>
        }
        regimenOffer={index === expandedIndex && renderRegimenOffer(steps)}
        isUndated={target === null}
        canAddStep={!isFull}
        isExpanded={index === expandedIndex}
        onToggle={() => setExpandedIndex(index === expandedIndex ? NO_INDEX : index)}
        onChange={(newSteps) => editSteps(steps, newSteps)}
        controls={
          <ItemControls
            items={medicines}
            index={index}
            itemName={t("card.itemName", { medicineNumber: index + 1 })}
            removalQuestion={getRemovalQuestion(steps[0])}
            onChange={rearrangeMedicines}
          />
        }
      />
    );
  }

  return (
    <>
      <UncheckedNotices names={uncheckedTags} allergyTags={allergyTags} />
      {medicines.map(renderMedicine)}
      {items.length === 0 && <AppText variant="secondary">{t("editor.empty")}</AppText>}
      <FieldError message={errors.prescriptionItems} />
      {repeatableList && (
        <OmittedMedicines
          omissions={listOmittedCourses(repeatableList, items)}
          canAdd={!isFull}
          onAdd={(course) => setItems([...items, ...toRenewalItems(course)])}
        />
      )}
      <Button
        variant="tinted"
        icon="add"
        label={t("editor.add")}
        disabled={isFull}
        onPress={addMedicine}
      />
      {isFull && !errors.prescriptionItems && (
        <AppText variant="secondary">
          {t("editor.full", { maxCount: MAX_PRESCRIPTION_ITEM_COUNT })}
        </AppText>
      )}
      <UncheckedNotices names={uncheckedHistoryNames} />
      <CheckStatus {...prescriptionAlerts} />
    </>
  );
}
