import { MAX_BATCH_DOCUMENT_COUNT } from "@rubrica/clinical/documents";
import { useAppDispatch } from "../../../store/hooks";
import type { PatientDraft } from "../../documents/hooks/usePatientDrafts";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import {
  findCompetingItem,
  hasRequiredQuestion,
  listOpenQuestions,
  type OpenQuestion,
} from "../../prescriptions/openQuestions";
import { validateDraftBody } from "../draftValidation";
import { uploadPatientDrafts } from "../uploadPatientDrafts";
import { usePreviewReview, type PreviewReview } from "./usePreviewReview";

export type BatchItem = PatientDraft & { errorMessages: string[]; openQuestions: OpenQuestion[] };

type BatchPreviewState = {
  items: BatchItem[];
  selectedCount: number;
  preview: PreviewReview;
  blockingReason: string | null;
};

function getBlockingReason(selectedItems: BatchItem[]): string | null {
  if (selectedItems.length === 0) return "Tick at least one draft.";
  if (selectedItems.length > MAX_BATCH_DOCUMENT_COUNT)
    return `Tick at most ${MAX_BATCH_DOCUMENT_COUNT} drafts.`;
  const hasIncompleteItem = selectedItems.some(({ errorMessages }) => errorMessages.length > 0);
  if (hasIncompleteItem) return "Finish or untick each incomplete draft.";
  const competingItem = findCompetingItem(selectedItems.map(({ body }) => body.prescriptionItems));
  if (competingItem)
    return `Two prescriptions dose ${competingItem.drugName} differently. Untick one, and sign it afterwards.`;
  const questions = selectedItems.flatMap(({ openQuestions }) => openQuestions);
  return hasRequiredQuestion(questions) ? "A prescription still needs your answer." : null;
}

/** Alerts span the selection, so any change to it reloads the previews. */
export function useBatchPreview(
  drafts: PatientDraft[],
  context: PatientContext,
): BatchPreviewState {
  const dispatch = useAppDispatch();

  const items = drafts.map((draft) => ({
    ...draft,
    errorMessages: [
      ...new Set(Object.values(validateDraftBody(draft.body, context, draft.original))),
    ],
    openQuestions: listOpenQuestions(draft.body.prescriptionItems, context.medicineList, draft),
  }));
  const selectedItems = items.filter(({ isSelected }) => isSelected);

  const contentKey = selectedItems.map(({ id, revision }) => `${id}@${revision}`).join();
  const preview = usePreviewReview(contentKey, async () => {
    const ids = selectedItems.slice(0, MAX_BATCH_DOCUMENT_COUNT).map(({ id }) => id);
    await dispatch(uploadPatientDrafts(context.patient.id, ids));
    return ids;
  });

  return {
    items,
    selectedCount: selectedItems.length,
    preview,
    blockingReason: getBlockingReason(selectedItems),
  };
}
