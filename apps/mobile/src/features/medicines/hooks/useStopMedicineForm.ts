import { addSchemaIssue } from "@rubrica/clinical/common";
import {
  findStopDateError,
  listStopQuestions,
  stopMedicineSchema,
  type Course,
  type Medicine,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useReplaceableSubmit, type ReplaceableSubmit } from "../../../forms/useReplaceableSubmit";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useToday } from "../../../store/hooks";
import { useRecordMedicineActionMutation, useUndoMedicineActionMutation } from "../api";
import { ALLERGY_SHAPE, NO_CHOICE_MESSAGE, refineStopReason } from "../stopReasonValues";
import { useAddedAllergies } from "./useAddedAllergies";

const stopFormSchema = stopMedicineSchema.safeExtend(ALLERGY_SHAPE).superRefine(refineStopReason);
type StopFormOutput = z.output<typeof stopFormSchema>;
type StopForm = UseFormReturn<z.input<typeof stopFormSchema>, unknown, StopFormOutput>;

export type StopTarget = {
  list: MedicineList;
  medicine: Medicine;
  course: Course;
  /** Records a reaction to a medicine that is no longer taken. */
  isLaterReaction: boolean;
};

type StopMedicineForm = {
  form: StopForm;
  questions: ReturnType<typeof listStopQuestions>;
  submission: ReplaceableSubmit;
};

export function useStopMedicineForm(
  patient: Patient,
  { list, course, isLaterReaction }: StopTarget,
  onStopped: (addsAllergy: boolean) => void,
): StopMedicineForm {
  const today = useToday();
  const [recordAction] = useRecordMedicineActionMutation();
  const [undoAction] = useUndoMedicineActionMutation();
  const saveAddedAllergies = useAddedAllergies(patient);
  const [id] = useState(randomUUID);
  const hasEnded = course.endDate !== null && course.endDate < today;

  const schema = stopFormSchema.superRefine((values, context) => {
    const stop = { ...values, course, date: values.date ?? today };
    const dateError = findStopDateError(list, stop);
    if (dateError) addSchemaIssue(context, dateError, ["date"]);
    if (!values.upcomingCourses && listStopQuestions(list, stop).upcomingCourses.length > 0) {
      addSchemaIssue(context, NO_CHOICE_MESSAGE, ["upcomingCourses"]);
    }
  });
  const form = useSchemaForm(schema, {
    id,
    type: "stop",
    courseId: course.id,
    scope: course.status === "upcoming" || course.needsReview ? "course" : "medicine",
    date: hasEnded && !isLaterReaction ? (course.endDate ?? today) : today,
    reason: isLaterReaction ? "adverse-reaction" : undefined,
    note: "",
    laterPrescriptions: null,
    upcomingCourses: null,
    reactionGrade: null,
    addsAllergy: false,
    allergyTag: "",
  });
  const { scope = "medicine", date = today, reason } = useWatch({ control: form.control });
  const questions = listStopQuestions(list, { course, scope, date, reason });

  async function saveStop({ addsAllergy, allergyTag, ...stop }: StopFormOutput): Promise<void> {
    // The allergy goes first: the outbox keeps it offline, where the stop fails.
    const addedAllergies = await saveAddedAllergies(addsAllergy ? allergyTag : "");
    const action = {
      ...stop,
      addedAllergies,
      laterPrescriptions: questions.laterCourses.length > 0 ? stop.laterPrescriptions : null,
      upcomingCourses: questions.upcomingCourses.length > 0 ? stop.upcomingCourses : null,
    };
    await recordAction({ patientId: patient.id, action }).unwrap();
    onStopped(addsAllergy);
  }

  const submission = useReplaceableSubmit(form, {
    saveRecord: saveStop,
    removeRecord: (actionId) => undoAction({ patientId: patient.id, actionId }).unwrap(),
  });
  return { form, questions, submission };
}
