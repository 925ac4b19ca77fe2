import { amendNoteSchema, type AmendNoteRequest } from "@rubrica/clinical/history";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useStore } from "react-redux";
import type { z } from "zod";
import { useFormSubmission, type FormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch } from "../../../store/hooks";
import { removeItem } from "../../../store/outboxSlice";
import { useAmendNoteMutation } from "../api";
import { getAmendmentItemId, holdAmendment } from "../unfinishedAmendment";
import { useHeldFormValues } from "./useHeldFormValues";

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
  itemId: string;
  submission: FormSubmission;
  /** For text that was corrected after its id had been stored. */
  submitWithNewId: () => Promise<void>;
  /** Removes the text from this phone, and calls `onClose`. */
  closeAmendment: () => void;
};

/** The text is kept with its id, so a save that is repeated after a restart adds nothing twice. */
export function useAmendmentForm(options: Options): AmendmentFormState {
  const { patientId, noteId, kind, onClose } = options;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [amendNote] = useAmendNoteMutation();
  const itemId = getAmendmentItemId(noteId, kind);

  const [initialContent] = useState(() => {
    const item = store.getState().outbox.items[itemId];
    if (item?.kind === "amendment") return item.content;
    return { patientName: "", amendment: { id: randomUUID(), kind, text: "" } };
  });
  const patientName = options.patientName ?? initialContent.patientName;
  const form = useSchemaForm(amendNoteSchema, initialContent.amendment);

  useHeldFormValues(form.subscribe, (amendment, editorKey) =>
    dispatch(
      holdAmendment({ patientId, patientName, noteId, amendment: { ...amendment } }, editorKey),
    ),
  );

  function closeAmendment(): void {
    dispatch(removeItem(itemId));
    onClose();
  }

  const submission = useFormSubmission(form, async (amendment) => {
    await amendNote({ patientId, noteId, amendment }).unwrap();
    closeAmendment();
  });

  function submitWithNewId(): Promise<void> {
    form.setValue("id", randomUUID());
    return submission.submitForm();
  }

  return { form, itemId, submission, submitWithNewId, closeAmendment };
}
