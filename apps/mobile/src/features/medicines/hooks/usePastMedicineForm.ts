import { addSchemaIssue } from "@rubrica/clinical/common";
import { parsePartialDate } from "@rubrica/clinical/conditions";
import { createPastMedicineSchema, findRecalledPeriodErrors } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useReplaceableSubmit, type ReplaceableSubmit } from "../../../forms/useReplaceableSubmit";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useToday } from "../../../store/hooks";
import {
  useRecordPastMedicineMutation,
  useRemoveOutsideMedicineMutation,
  useUndoMedicineActionMutation,
} from "../api";
import { ALLERGY_SHAPE, refineStopReason } from "../stopReasonValues";
import { useAddedAllergies } from "./useAddedAllergies";

const formSchema = createPastMedicineSchema.safeExtend(ALLERGY_SHAPE).superRefine(refineStopReason);
type FormOutput = z.output<typeof formSchema>;
export type PastMedicineValues = z.input<typeof formSchema>;

type PastMedicineForm = {
  form: UseFormReturn<PastMedicineValues, unknown, FormOutput>;
  submission: ReplaceableSubmit;
};

export function usePastMedicineForm(patient: Patient, onSaved: () => void): PastMedicineForm {
  const patientId = patient.id;
  const today = useToday();
  const [recordMedicine] = useRecordPastMedicineMutation();
  const [removeMedicine] = useRemoveOutsideMedicineMutation();
  const [undoAction] = useUndoMedicineActionMutation();
  const saveAddedAllergies = useAddedAllergies(patient);
  const [id] = useState(randomUUID);

  const schema = formSchema.superRefine((values, context) => {
    // A date that does not parse reaches this refinement as it was typed, and has its error already.
    const start = parsePartialDate(values.start ?? "");
    const end = parsePartialDate(values.end ?? "");
    const errors = end ? findRecalledPeriodErrors({ start, end }, patient, today) : {};
    for (const [name, message] of Object.entries(errors)) addSchemaIssue(context, message, [name]);
  });
  const form = useSchemaForm(schema, {
    id,
    drugName: "",
    strength: "",
    dose: "",
    frequency: "",
    route: "",
    start: "",
    end: "",
    note: "",
    reactionGrade: null,
    addsAllergy: false,
    allergyTag: "",
  });

  async function saveMedicine({ addsAllergy, allergyTag, ...fields }: FormOutput): Promise<void> {
    // The allergy goes first: the outbox keeps it offline, where the medicine fails.
    const addedAllergies = await saveAddedAllergies(addsAllergy ? allergyTag : "");
    await recordMedicine({ patientId, medicine: { ...fields, addedAllergies } }).unwrap();
    onSaved();
  }

  /** A reaction outlives its medicine, so the stop is undone too. */
  async function removeStoredMedicine(medicineId: string): Promise<void> {
    await undoAction({ patientId, actionId: medicineId }).unwrap();
    await removeMedicine({ patientId, medicineId }).unwrap();
  }

  const submission = useReplaceableSubmit(form, {
    saveRecord: saveMedicine,
    removeRecord: removeStoredMedicine,
  });
  return { form, submission };
}
