import { amendNoteSchema, type AmendNoteRequest } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useStore } from "react-redux";
import type { z } from "zod";
import { createFormResolver } from "../../../api/createFormResolver";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch } from "../../../store/hooks";
import { removeEntry } from "../../../store/outboxSlice";
import { useHeldFormValues } from "../../sync/hooks/useHeldFormValues";
import { useAmendNoteMutation } from "../api";
import { getAmendmentEntryId, holdAmendment } from "../unfinishedAmendment";

type Options = {
  patientId: string;
  /** Undefined until the patient is loaded. */
  patientName: string | undefined;
  noteId: string;
  kind: AmendNoteRequest["kind"];
  onClose: () => void;
};

type AmendmentFormState = {
  form: UseFormReturn<z.input<typeof amendNoteSchema>, unknown, AmendNoteRequest>;
  entryId: string;
  submitAmendment: () => Promise<void>;
  /** For text that was corrected after its id had been stored. */
  submitWithNewId: () => Promise<void>;
  /** Removes the text from this phone, and calls `onClose`. */
  closeAmendment: () => void;
  requestError: unknown;
};

/** The text is kept with its id, so a save that is repeated after a restart adds nothing twice. */
export function useAmendmentForm(options: Options): AmendmentFormState {
  const { patientId, noteId, kind, onClose } = options;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [amendNote, { error: requestError }] = useAmendNoteMutation();
  const entryId = getAmendmentEntryId(noteId, kind);

  const [initialContent] = useState(() => {
    const entry = store.getState().outbox.entries[entryId];
    if (entry?.kind === "amendment") return entry.content;
    return { patientName: "", amendment: { id: randomUUID(), kind, text: "" } };
  });
  const patientName = options.patientName ?? initialContent.patientName;
  const form = useForm({
    resolver: createFormResolver(amendNoteSchema),
    defaultValues: initialContent.amendment,
  });

  useHeldFormValues(form.subscribe, (amendment, editorKey) =>
    dispatch(
      holdAmendment({ patientId, patientName, noteId, amendment: { ...amendment } }, editorKey),
    ),
  );

  function closeAmendment(): void {
    dispatch(removeEntry(entryId));
    onClose();
  }

  const submitAmendment = form.handleSubmit(async (amendment) => {
    const result = await amendNote({ patientId, noteId, amendment });
    if (!result.error) closeAmendment();
  });

  function submitWithNewId(): Promise<void> {
    form.setValue("id", randomUUID());
    return submitAmendment();
  }

  return { form, entryId, submitAmendment, submitWithNewId, closeAmendment, requestError };
}
