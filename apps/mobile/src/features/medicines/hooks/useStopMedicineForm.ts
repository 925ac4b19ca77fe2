import { zodResolver } from "@hookform/resolvers/zod";
import { lineSchema } from "@rubrica/clinical/common";
import { findStopDateError, stopMedicineSchema, type Course } from "@rubrica/clinical/medicines";
import { addTypedAllergies, patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { applyFieldErrors } from "../../../api/applyFieldErrors";
import { useAppDispatch, useToday } from "../../../store/hooks";
import { savePatient } from "../../sync/saveRecords";
import { useRecordMedicineActionMutation } from "../api";

const stopFormSchema = stopMedicineSchema
  .safeExtend({ addsAllergy: z.boolean(), allergyTag: lineSchema })
  .refine((values) => !values.addsAllergy || values.allergyTag !== "", {
    path: ["allergyTag"],
    error: "Name the allergy.",
  });
type StopFormInput = z.input<typeof stopFormSchema>;
type StopFormOutput = z.output<typeof stopFormSchema>;

type StopMedicineForm = {
  form: UseFormReturn<StopFormInput, unknown, StopFormOutput>;
  submitForm: () => void;
  error: unknown;
};

export function useStopMedicineForm(
  patient: Patient,
  course: Course,
  onStopped: (message: string) => void,
): StopMedicineForm {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [recordAction] = useRecordMedicineActionMutation();
  const [id] = useState(randomUUID);
  const [error, setError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(stopFormSchema),
    defaultValues: {
      id,
      type: "stop",
      courseId: course.id,
      scope: "medicine",
      date: course.endDate && course.endDate < today ? course.endDate : today,
      note: "",
      addsAllergy: false,
      allergyTag: course.drugName,
    },
  });

  // Both writes are idempotent, so Retry repeats the pair whichever of them failed.
  async function stopMedicine({
    addsAllergy,
    allergyTag,
    ...action
  }: StopFormOutput): Promise<void> {
    const dateError = findStopDateError(action.date ?? today, course, today);
    if (dateError) return form.setError("date", { message: dateError });

    setError(null);
    try {
      // The allergy goes first: the outbox keeps it offline, where the stop fails.
      if (addsAllergy) {
        const fields = patientFieldsSchema.parse({
          ...patient,
          ...addTypedAllergies(patient, allergyTag),
        });
        await dispatch(savePatient(patient.id, fields, patient));
      }
      await recordAction({ patientId: patient.id, action }).unwrap();
      onStopped(`${course.drugName} stopped${addsAllergy ? " and allergy added" : ""}`);
    } catch (failure) {
      if (!applyFieldErrors(form, failure)) setError(failure);
    }
  }

  return { form, error, submitForm: () => void form.handleSubmit(stopMedicine)() };
}
