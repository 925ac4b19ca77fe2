import { isolateDirection } from "@rubrica/clinical/common";
import { describeDocumentRow, type DocumentListItem } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { discardClosedDraft } from "../../sync/draftThunks";

type Props = { draft: DocumentListItem; onClose: () => void };

export function DiscardDraftSheet({ draft, onClose }: Props): ReactElement {
  const { t } = useTranslation(["worklist", "wizard", "common"]);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { runTask, isRunning, error } = useRetryableTask(async (draftId: string) => {
    await dispatch(discardClosedDraft(draftId));
    showToast(t("wizard:draftMenu.discarded"));
    onClose();
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("wizard:draftMenu.discardTitle")}
      message={t("drafts.discardMessage", {
        label: describeDocumentRow(draft, language).label,
        patientName: isolateDirection(draft.patientName),
      })}
      confirmLabel={t("common:actions.discard")}
      isLoading={isRunning}
      error={error}
      onConfirm={() => void runTask(draft.id)}
      onClose={onClose}
    />
  );
}
