import { calendarDateSchema } from "@rubrica/clinical/common";
import {
  createNoteSchema,
  findNoteDateError,
  type CreateNoteRequest,
} from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useStore } from "react-redux";
import type { z } from "zod";
import { createFormResolver } from "../../../api/createFormResolver";
import { applyFieldErrors } from "../../../api/applyFieldErrors";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useToday } from "../../../store/hooks";
import { removeEntry } from "../../../store/outboxSlice";
import { useHeldFormValues } from "../../sync/hooks/useHeldFormValues";
import { holdNote, saveNote, type SaveOutcome } from "../../sync/saveRecords";
import { selectUnfinishedNote } from "../unfinishedNote";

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
  submitNote: () => Promise<void>;
  discardNote: () => void;
  requestError: unknown;
};

/** Each change is kept on this phone at once, and the form reopens with it until it is saved. */
export function useNoteForm({ patient, unsyncedNoteId, onSaved }: Options): NoteFormState {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const today = useToday();
  const [requestError, setRequestError] = useState<unknown>(null);
  const patientReference = { patientId: patient.id, patientName: patient.name };

  const [initialNote] = useState((): NoteFormValues => {
    const state = store.getState();
    const entry = unsyncedNoteId
      ? state.outbox.entries[unsyncedNoteId]
      : selectUnfinishedNote(state, patient.id);
    if (entry?.kind === "note") return { ...entry.content.note, id: entry.id };
    return { id: randomUUID(), category: "visit", date: today, text: "", teeth: [] };
  });
  const form = useForm({
    resolver: createFormResolver(createNoteSchema),
    defaultValues: initialNote,
  });
  const { isSubmitting } = form.formState;

  useHeldFormValues(form.subscribe, ({ teeth = [], ...values }, editorKey) => {
    if (isSubmitting) return;
    const date = calendarDateSchema.safeParse(values.date).data ?? today;
    dispatch(
      holdNote({ ...patientReference, note: { ...values, date, teeth: [...teeth] } }, editorKey),
    );
  });

  const submitNote = form.handleSubmit(async (note) => {
    const dateError = findNoteDateError(note.date, { birthDate: patient.birthDate, today });
    if (dateError) return form.setError("date", { message: dateError });

    setRequestError(null);
    try {
      onSaved(await dispatch(saveNote({ ...patientReference, note })));
    } catch (error) {
      if (!applyFieldErrors(form, error)) setRequestError(error);
    }
  });

  return {
    form,
    noteId: initialNote.id,
    submitNote,
    discardNote: () => void dispatch(removeEntry(initialNote.id)),
    requestError,
  };
}
