import { addSchemaIssue } from "@rubrica/clinical/common";
import { prescriptionItemSchema, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  applyItemAnswer,
  createOutsideMedicineSchema,
  dropUnaskedAnswers,
  findOutsideQuestion,
  type CreateOutsideMedicineRequest,
  type ItemAnswer,
  type ItemQuestion,
} from "@rubrica/clinical/medicines";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useReplaceableSubmit, type ReplaceableSubmit } from "../../../forms/useReplaceableSubmit";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useToday } from "../../../store/hooks";
import {
  useRecordOutsideMedicineMutation,
  useRemoveOutsideMedicineMutation,
} from "../../medicines/api";
import { useMedicines } from "../../medicines/hooks/useMedicines";
import { changeItem } from "../itemEdits";
import type { ItemFieldProps } from "../itemFieldProps";
import { UNANSWERED_MESSAGE } from "../openQuestions";

const EMPTY_ITEM = prescriptionItemSchema.parse({});
const ITEM_FIELD_NAMES = prescriptionItemSchema.keyof().options;

type OutsideMedicineForm = {
  form: UseFormReturn<
    z.input<typeof createOutsideMedicineSchema>,
    unknown,
    CreateOutsideMedicineRequest
  >;
  itemProps: ItemFieldProps;
  question: ItemQuestion | null;
  answerQuestion: (answer: ItemAnswer) => void;
  submission: ReplaceableSubmit;
};

export function useOutsideMedicineForm(
  patientId: string,
  onSaved: () => void,
): OutsideMedicineForm {
  const today = useToday();
  // Read once: after a lost reply, a newer list would hold the medicine that is being entered.
  const [list] = useState(useMedicines(patientId).list);
  const [recordMedicine] = useRecordOutsideMedicineMutation();
  const [removeMedicine] = useRemoveOutsideMedicineMutation();
  const [id] = useState(randomUUID);

  function findQuestion(item: PrescriptionItem): ItemQuestion | null {
    return list ? findOutsideQuestion(item, item.startDate ?? today, list) : null;
  }

  const schema = createOutsideMedicineSchema.superRefine((medicine, context) => {
    const isUnanswered = findQuestion({ ...EMPTY_ITEM, ...medicine })?.answer === null;
    if (isUnanswered) addSchemaIssue(context, UNANSWERED_MESSAGE, ["relationToCurrent"]);
  });
  const form = useSchemaForm(schema, { ...EMPTY_ITEM, id, startDate: today, prescriber: "" });
  // Every item field has a default value, so none is undefined.
  const item = useWatch({ control: form.control }) as PrescriptionItem;
  const { errors, isSubmitted } = form.formState;
  const question = findQuestion(item);

  function setItem(changedItem: PrescriptionItem): void {
    const [newItem = changedItem] = dropUnaskedAnswers([changedItem], [findQuestion(changedItem)]);
    for (const name of ITEM_FIELD_NAMES) {
      if (newItem[name] === item[name]) continue;
      form.setValue(name, newItem[name], { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  const submission = useReplaceableSubmit(form, {
    async saveRecord(medicine) {
      await recordMedicine({ patientId, medicine }).unwrap();
      onSaved();
    },
    removeRecord: (medicineId) => removeMedicine({ patientId, medicineId }).unwrap(),
  });

  return {
    form,
    itemProps: {
      item,
      errors: Object.fromEntries(
        ITEM_FIELD_NAMES.map((name) => [name, errors[name]?.message ?? ""]),
      ),
      onChange: (changes) => setItem(changeItem(item, changes)),
    },
    question,
    answerQuestion(answer) {
      if (question) applyItemAnswer([item], 0, question, answer).forEach(setItem);
    },
    submission,
  };
}
