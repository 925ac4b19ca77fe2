import { localizeFieldErrors, type Language } from "@rubrica/clinical/common";
import { MAX_BATCH_DOCUMENT_COUNT } from "@rubrica/clinical/documents";
import { getFixedT } from "i18next";
import { useLanguage } from "../../../i18n/language";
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
import { uploadLetterSources, uploadPatientDrafts } from "../uploadPatientDrafts";
import { usePreviewReview, type PreviewReview } from "./usePreviewReview";

export type BatchItem = PatientDraft & { errorMessages: string[]; openQuestions: OpenQuestion[] };

type BatchPreviewState = {
  items: BatchItem[];
  selectedCount: number;
  preview: PreviewReview;
  blockingReason: string | null;
};

function getBlockingReason(selectedItems: BatchItem[], language: Language): string | null {
  const t = getFixedT(language, "wizard");
  if (selectedItems.length === 0) return t("batchBlockers.noSelection");
  if (selectedItems.length > MAX_BATCH_DOCUMENT_COUNT)
    return t("batchBlockers.tooMany", { maxCount: MAX_BATCH_DOCUMENT_COUNT });
  const hasIncompleteItem = selectedItems.some(({ errorMessages }) => errorMessages.length > 0);
  if (hasIncompleteItem) return t("batchBlockers.incomplete");
  const competingItem = findCompetingItem(selectedItems.map(({ body }) => body.prescriptionItems));
  if (competingItem) return t("batchBlockers.competingDoses", { drugName: competingItem.drugName });
  const questions = selectedItems.flatMap(({ openQuestions }) => openQuestions);
  return hasRequiredQuestion(questions) ? t("batchBlockers.openQuestion") : null;
}

/** Alerts span the selection, so any change to it reloads the previews. */
export function useBatchPreview(
  drafts: PatientDraft[],
  context: PatientContext,
): BatchPreviewState {
  const language = useLanguage();
  const dispatch = useAppDispatch();

  const items = drafts.map((draft) => {
    const errors = validateDraftBody(draft.body, context, draft.original);
    return {
      ...draft,
      errorMessages: [...new Set(Object.values(localizeFieldErrors(errors, language)))],
      openQuestions: listOpenQuestions(draft.body.prescriptionItems, context.medicineList, draft),
    };
  });
  const selectedItems = items.filter(({ isSelected }) => isSelected);

  const contentKey = selectedItems.map(({ id, revision }) => `${id}@${revision}`).join();
  const preview = usePreviewReview(contentKey, async () => {
    const batchItems = selectedItems.slice(0, MAX_BATCH_DOCUMENT_COUNT);
    const ids = batchItems.map(({ id }) => id);
    const bodies = batchItems.map(({ body }) => body);
    await dispatch(uploadPatientDrafts(context.patient.id, ids));
    await dispatch(uploadLetterSources(context.patient.id, bodies));
    return ids;
  });

  return {
    items,
    selectedCount: selectedItems.length,
    preview,
    blockingReason: getBlockingReason(selectedItems, language),
  };
}
