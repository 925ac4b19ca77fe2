import { zodResolver } from "@hookform/resolvers/zod";
import type { FieldErrors } from "@rubrica/clinical/common";
import { prescriptionItemSchema, type PrescriptionItem } from "@rubrica/clinical/documents";
import {
  createOutsideMedicineSchema,
  findActiveMedicine,
  type CreateOutsideMedicineRequest,
  type Medicine,
} from "@rubrica/clinical/medicines";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { applyFieldErrors } from "../../../api/applyFieldErrors";
import { useToday } from "../../../store/hooks";
import { useRecordOutsideMedicineMutation } from "../api";
import { useMedicines } from "./useMedicines";

const EMPTY_ITEM = prescriptionItemSchema.parse({});
const ITEM_FIELD_NAMES = prescriptionItemSchema.keyof().options;

type OutsideMedicineForm = {
  form: UseFormReturn<
    z.input<typeof createOutsideMedicineSchema>,
    unknown,
    CreateOutsideMedicineRequest
  >;
  item: PrescriptionItem;
  itemErrors: FieldErrors;
  changeItem: (changes: Partial<PrescriptionItem>) => void;
  /** The medicine already in the list that `item` either replaces or adds to. */
  activeMedicine: Medicine | undefined;
  submitForm: () => void;
  error: unknown;
};

export function useOutsideMedicineForm(
  patientId: string,
  onSaved: () => void,
): OutsideMedicineForm {
  const today = useToday();
  const { list } = useMedicines(patientId);
  const [recordMedicine] = useRecordOutsideMedicineMutation();
  const [id] = useState(randomUUID);
  const [error, setError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(createOutsideMedicineSchema),
    defaultValues: { ...EMPTY_ITEM, id, startDate: today, prescriber: "" },
  });
  // Every item field has a default value, so none is undefined.
  const item = useWatch({ control: form.control }) as PrescriptionItem;
  const { errors, isSubmitted } = form.formState;
  const activeMedicine = list && findActiveMedicine(item, list);

  function changeItem(changes: Partial<PrescriptionItem>): void {
    for (const name of ITEM_FIELD_NAMES.filter((fieldName) => fieldName in changes)) {
      form.setValue(name, changes[name], { shouldDirty: true, shouldValidate: isSubmitted });
    }
    if (list && findActiveMedicine({ ...item, ...changes }, list) !== activeMedicine) {
      form.setValue("relationToCurrent", null);
    }
  }

  async function saveMedicine(medicine: CreateOutsideMedicineRequest): Promise<void> {
    if (activeMedicine && !medicine.relationToCurrent) {
      return form.setError("relationToCurrent", { message: "Choose one of the two." });
    }
    setError(null);
    const result = await recordMedicine({ patientId, medicine });
    if (!result.error) onSaved();
    else if (!applyFieldErrors(form, result.error)) setError(result.error);
  }

  return {
    form,
    item,
    itemErrors: Object.fromEntries(
      ITEM_FIELD_NAMES.map((name) => [name, errors[name]?.message ?? ""]),
    ),
    changeItem,
    activeMedicine,
    submitForm: () => void form.handleSubmit(saveMedicine)(),
    error,
  };
}
