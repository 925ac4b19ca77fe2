import { localizeFieldErrors, type FieldErrors } from "@rubrica/clinical/common";
import { validateVisit, type VisitInput } from "@rubrica/clinical/history";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useEffect, useId, useState } from "react";
import { useStore } from "react-redux";
import { useLanguage } from "../../../i18n/language";
import type { RootState } from "../../../store/createStore";
import { useAppDispatch, useAppSelector, useToday } from "../../../store/hooks";
import { closeEditor } from "../../../store/outboxSlice";
import {
  useAttachmentUploads,
  type AttachmentUploads,
} from "../../attachments/hooks/useAttachmentUploads";
import { discardItem } from "../../sync/patientWork";
import type { SaveOutcome } from "../../sync/saveRecords";
import { selectUnfinishedNote } from "../unfinishedNote";
import {
  createVisitItem,
  openVisit,
  saveVisitRecords,
  toVisitItem,
  updateVisit,
  updateVisitFiles,
  type VisitItem,
} from "../visitThunks";

const NO_ERRORS: FieldErrors = {};

export type VisitSource = {
  patient: Patient;
  /** Opens this note or visit from the outbox, in place of the patient's unfinished one. */
  unsyncedNoteId?: string;
  /** The teeth of a new visit. */
  teeth?: string[];
  /** Makes the form that of the answer to this request. */
  answersId?: string;
};

export type VisitFormState = {
  visit: VisitInput;
  changeVisit: (changes: Partial<VisitInput>) => void;
  uploads: AttachmentUploads;
  /** Empty until a save finds an error. */
  errors: FieldErrors;
  isSaving: boolean;
  /** The last refusal. A file's failure is in `uploads`. */
  saveError: unknown;
  /** True once text, values or a condition have been saved, and have left the form. */
  hasSavedRecords: boolean;
  /** Resolves to null unless everything was saved. Never rejects. */
  saveVisit: () => Promise<SaveOutcome | null>;
  discardVisit: () => void;
};

function useOpenVisit({ patient, unsyncedNoteId, teeth = [], answersId }: VisitSource): VisitItem {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const today = useToday();
  const editorKey = useId();

  const [initialItem] = useState(() => {
    const state = store.getState();
    const item = unsyncedNoteId
      ? state.outbox.items[unsyncedNoteId]
      : selectUnfinishedNote(state, patient.id, answersId);
    if (item?.kind === "visit" || item?.kind === "note") return toVisitItem(item);
    const patientReference = { patientId: patient.id, patientName: getDisplayName(patient) };
    const category = answersId ? "answer" : "visit";
    return createVisitItem(patientReference, { date: today, teeth, category, answersId });
  });

  useEffect(() => {
    dispatch(openVisit(initialItem, editorKey));
    return () => void dispatch(closeEditor(editorKey));
  }, [dispatch, initialItem, editorKey]);

  const item = useAppSelector(({ outbox }) => outbox.items[initialItem.id]);
  return item?.kind === "visit" ? item : initialItem;
}

/** Each change is kept on this phone, and the form reopens with it until it is saved. */
export function useVisitForm(
  source: VisitSource,
  onInvalid: (firstMessage: string) => void,
): VisitFormState {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = useToday();
  const item = useOpenVisit(source);
  const { visit } = item.content;
  const [openedVisit] = useState(visit);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  function changeVisit(changes: Partial<VisitInput>): void {
    dispatch(updateVisit(item.id, changes));
  }

  const uploads = useAttachmentUploads(source.patient.id, visit.files, (update) =>
    dispatch(updateVisitFiles(item.id, update)),
  );

  function findErrors(): FieldErrors {
    const limits = { birthDate: source.patient.birthDate, today };
    return localizeFieldErrors(validateVisit(visit, limits), language);
  }

  /** Files go last, so that their failure holds up nothing else. */
  async function saveParts(date: string): Promise<SaveOutcome | null> {
    const outcomes = await dispatch(saveVisitRecords(item, date));
    const { teeth, answersId } = visit;
    if (!(await uploads.uploadAll({ date, teeth, answersId }))) return null;
    return outcomes.includes("savedOnPhone") ? "savedOnPhone" : "synced";
  }

  async function saveVisit(): Promise<SaveOutcome | null> {
    if (isSaving) return null;
    const [firstMessage] = Object.values(findErrors());
    setShowsErrors(firstMessage !== undefined);
    if (firstMessage) onInvalid(firstMessage);
    if (firstMessage || visit.date === null) return null;

    setSaveError(null);
    setIsSaving(true);
    const outcome = await saveParts(visit.date).catch((error: unknown) => {
      setSaveError(error);
      return null;
    });
    setIsSaving(false);
    return outcome;
  }

  return {
    visit,
    changeVisit,
    uploads,
    errors: showsErrors ? findErrors() : NO_ERRORS,
    isSaving,
    saveError,
    // A saved part gets a new id.
    hasSavedRecords:
      visit.noteId !== openedVisit.noteId ||
      visit.valuesId !== openedVisit.valuesId ||
      visit.conditionId !== openedVisit.conditionId,
    saveVisit,
    discardVisit: () => dispatch(discardItem(item)),
  };
}
