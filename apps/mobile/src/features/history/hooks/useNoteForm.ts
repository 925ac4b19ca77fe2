import { calendarDateSchema } from "@rubrica/clinical/common";
import {
  createNoteSchema,
  findNoteDateError,
  type CreateNoteRequest,
} from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useStore } from "react-redux";
import type { z } from "zod";
import { useFormSubmission, type FormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { getLanguage } from "../../../i18n/language";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useToday } from "../../../store/hooks";
import { removeItem } from "../../../store/outboxSlice";
import { holdNote, saveNote, type SaveOutcome } from "../../sync/saveRecords";
import { selectUnfinishedNote } from "../unfinishedNote";
import { useHeldFormValues } from "./useHeldFormValues";

type NoteFormValues = z.input<typeof createNoteSchema>;

type Options = {
  patient: Patient;
  /** Opens this note from the outbox, in place of the patient's unfinished one. */
  unsyncedNoteId: string | undefined;
  onSaved: (outcome: SaveOutcome) => void;
};

type NoteFormState = {
  form: UseFormReturn<NoteFormValues, unknown, CreateNoteRequest>;
  noteId: string;
  submission: FormSubmission;
  discardNote: () => void;
};

/** Each change is kept on this phone at once, and the form reopens with it until it is saved. */
export function useNoteForm({ patient, unsyncedNoteId, onSaved }: Options): NoteFormState {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const today = useToday();
  const patientReference = { patientId: patient.id, patientName: patient.name };

  const [initialNote] = useState((): NoteFormValues => {
    const state = store.getState();
    const item = unsyncedNoteId
      ? state.outbox.items[unsyncedNoteId]
      : selectUnfinishedNote(state, patient.id);
    if (item?.kind === "note") return { ...item.content.note, id: item.id };
    return { id: randomUUID(), category: "visit", date: today, text: "", teeth: [] };
  });
  const form = useSchemaForm(createNoteSchema, initialNote);

  const submission = useFormSubmission(form, async (note) => {
    const dateError = findNoteDateError(note.date, { birthDate: patient.birthDate, today });
    if (dateError) return form.setError("date", { message: dateError[getLanguage()] });
    onSaved(await dispatch(saveNote({ ...patientReference, note })));
  });

  useHeldFormValues(form.subscribe, ({ teeth = [], ...values }, editorKey) => {
    if (submission.isSubmitting) return;
    const date = calendarDateSchema.safeParse(values.date).data ?? today;
    dispatch(
      holdNote({ ...patientReference, note: { ...values, date, teeth: [...teeth] } }, editorKey),
    );
  });

  return {
    form,
    noteId: initialNote.id,
    submission,
    discardNote: () => void dispatch(removeItem(initialNote.id)),
  };
}
