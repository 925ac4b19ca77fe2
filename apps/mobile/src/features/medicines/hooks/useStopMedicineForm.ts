import { addSchemaIssue, defineSchemaMessage, lineSchema } from "@rubrica/clinical/common";
import {
  findStopDateError,
  listStopQuestions,
  stopMedicineSchema,
  type Course,
  type Medicine,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import { addTypedAllergies, findAllergyChange, type Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useReplaceableSubmit, type ReplaceableSubmit } from "../../../forms/useReplaceableSubmit";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useToday } from "../../../store/hooks";
import { useRecordMedicineActionMutation, useUndoMedicineActionMutation } from "../api";
import { useAllergyEdit } from "./useAllergyEdit";

const NO_CHOICE_MESSAGE = defineSchemaMessage({
  en: "Choose one of the two.",
  "pt-BR": "Escolha uma das duas opções.",
});

const stopFormSchema = stopMedicineSchema
  .safeExtend({ addsAllergy: z.boolean(), allergyTag: lineSchema })
  .refine((values) => !values.addsAllergy || values.allergyTag !== "", {
    path: ["allergyTag"],
    error: defineSchemaMessage({ en: "Name the allergy.", "pt-BR": "Informe a alergia." }),
  })
  .refine((values) => values.reason !== "adverse-reaction" || values.reactionGrade !== null, {
    path: ["reactionGrade"],
    error: NO_CHOICE_MESSAGE,
  });
type StopFormOutput = z.output<typeof stopFormSchema>;
export type StopForm = UseFormReturn<z.input<typeof stopFormSchema>, unknown, StopFormOutput>;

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
  const saveAllergies = useAllergyEdit();
  const [savedTags, setSavedTags] = useState<string[]>([]);
  const [id] = useState(randomUUID);
  const hasEnded = course.endDate !== null && course.endDate < today;

  const schema = stopFormSchema.superRefine((values, context) => {
    const stop = { ...values, course, date: values.date ?? today };
    const dateError = findStopDateError(list, stop);
    if (dateError) addSchemaIssue(context, dateError, ["date"]);
    if (!values.upcomingCourses && listStopQuestions(list, stop).upcomingCourses.length > 0) {
      context.addIssue({ code: "custom", path: ["upcomingCourses"], message: NO_CHOICE_MESSAGE });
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
    allergyTag: course.drugName,
  });
  const { scope = "medicine", date = today, reason } = useWatch({ control: form.control });
  const questions = listStopQuestions(list, { course, scope, date, reason });

  /** Replaces the tags that an earlier submit of this form added, and returns the new ones. */
  async function saveAddedAllergies(typedText: string): Promise<string[]> {
    const allergies = patient.allergies.filter((tag) => !savedTags.includes(tag));
    const before = { ...patient, allergies };
    const after = addTypedAllergies(before, typedText);
    const addedTags = findAllergyChange(before, after)?.added ?? [];
    if (findAllergyChange(patient, after)) await saveAllergies(patient, after.allergies);
    setSavedTags(addedTags);
    return addedTags;
  }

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
