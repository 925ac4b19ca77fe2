import { skipToken } from "@reduxjs/toolkit/query/react";
import type { FieldErrors } from "@rubrica/clinical/common";
import {
  MAX_PRESCRIPTION_ITEM_COUNT,
  prescriptionItemSchema,
  type PrescriptionItem,
} from "@rubrica/clinical/documents";
import { resolveAllergyTag } from "@rubrica/clinical/drugs";
import { findChangedMedicine, type Medicine } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { ItemControls } from "../../../components/ItemControls";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { UncheckedNotices } from "../../decisionSupport/components/UncheckedNotices";
import { useGetMedicinesQuery } from "../../medicines/api";
import { listAdverseReactions, sharesIngredient } from "../../medicines/stoppedCourses";
import { hasDrugName, usePrescriptionAlerts } from "../hooks/usePrescriptionAlerts";
import { CheckStatus } from "./CheckStatus";
import { ItemCard } from "./ItemCard";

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
}: BodyEditorProps): ReactElement {
  const items = body.prescriptionItems;
  const [expandedIndex, setExpandedIndex] = useState(() =>
    items.findIndex((item) => item.drugName === ""),
  );
  const { currentData: medicines } = useGetMedicinesQuery(target?.patientId ?? skipToken);
  const reactions = medicines ? listAdverseReactions(medicines) : [];
  const prescriptionAlerts = usePrescriptionAlerts(items, target);
  const { alerts, unchecked } = prescriptionAlerts.report;
  const allergyTags = target?.context.patient.allergies ?? [];
  const uncheckedTags = allergyTags.filter((tag) => !resolveAllergyTag(tag).isFullyRecognised);
  const uncheckedHistoryNames = unchecked.filter(
    (name) => !allergyTags.includes(name) && !items.some((item) => hasDrugName(item, name)),
  );
  const isFull = items.length >= MAX_PRESCRIPTION_ITEM_COUNT;

  function getChangedMedicine(item: PrescriptionItem): Medicine | undefined {
    return medicines && findChangedMedicine(item, medicines);
  }

  function applyChanges(
    item: PrescriptionItem,
    changes: Partial<PrescriptionItem>,
  ): PrescriptionItem {
    const changedItem = { ...item, ...changes };
    // An answer about one current medicine must not carry over to another.
    const isSameQuestion = getChangedMedicine(changedItem) === getChangedMedicine(item);
    return isSameQuestion ? changedItem : { ...changedItem, relationToCurrent: null };
  }

  function changeItem(changedIndex: number, changes: Partial<PrescriptionItem>): void {
    onChange({
      prescriptionItems: items.map((item, index) =>
        index === changedIndex ? applyChanges(item, changes) : item,
      ),
    });
  }

  function replaceItems(newItems: PrescriptionItem[]): void {
    setExpandedIndex(newItems.findIndex((item) => item === items[expandedIndex]));
    onChange({ prescriptionItems: newItems });
  }

  function addItem(): void {
    setExpandedIndex(items.length);
    onChange({ prescriptionItems: [...items, prescriptionItemSchema.parse({})] });
  }

  return (
    <>
      <UncheckedNotices names={uncheckedTags} allergyTags={allergyTags} />
      {items.map((item, index) => (
        <ItemCard
          key={index}
          item={item}
          itemNumber={index + 1}
          errors={getItemErrors(errors, index)}
          alerts={alerts.filter((alert) => alert.itemIndexes.includes(index))}
          reactions={reactions.filter(({ drugName }) => sharesIngredient(drugName, item.drugName))}
          isUnchecked={unchecked.some((name) => hasDrugName(item, name))}
          changedMedicine={getChangedMedicine(item)}
          isExpanded={index === expandedIndex}
          onToggle={() => setExpandedIndex(index === expandedIndex ? NO_INDEX : index)}
          onChange={(changes) => changeItem(index, changes)}
          controls={
            <ItemControls
              items={items}
              index={index}
              itemName={`medicine ${index + 1}`}
              removalQuestion={
                item.drugName
                  ? {
                      title: "Remove this medicine?",
                      message: `${item.drugName} and what you typed for it will be removed.`,
                    }
                  : undefined
              }
              onChange={replaceItems}
            />
          }
        />
      ))}
      {items.length === 0 && (
        <AppText variant="secondary">No medicines yet. Alerts appear as you add them.</AppText>
      )}
      <FieldError message={errors.prescriptionItems} />
      <Button
        variant="tinted"
        icon="add"
        label="Add medicine"
        disabled={isFull}
        onPress={addItem}
      />
      {isFull && !errors.prescriptionItems && (
        <AppText variant="secondary">
          A prescription holds at most {MAX_PRESCRIPTION_ITEM_COUNT} medicines.
        </AppText>
      )}
      <UncheckedNotices names={uncheckedHistoryNames} />
      <CheckStatus {...prescriptionAlerts} />
    </>
  );
}
