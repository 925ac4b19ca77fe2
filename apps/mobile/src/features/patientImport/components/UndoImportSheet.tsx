import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { useCountOptions } from "../hooks/useCountOptions";
import { undoImport } from "../undoImport";

type Props = {
  importId: string;
  /** The patients that the undo is expected to remove. */
  patientCount: number;
  onUndone: () => void;
  onClose: () => void;
};

export function UndoImportSheet({
  importId,
  patientCount,
  onUndone,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(["patientImport", "common"]);
  const dispatch = useAppDispatch();
  const toCountOptions = useCountOptions();
  const { runTask, isRunning, error } = useRetryableTask(async (id: string) => {
    const { removedCount, keptCount } = await dispatch(undoImport(id));
    const removedText = t("undo.removed", toCountOptions(removedCount));
    const keptText = keptCount > 0 && t("undo.kept", toCountOptions(keptCount));
    showToast(joinParts([removedText, keptText], " "));
    onUndone();
  });
  return (
    <ConfirmSheet
      isDestructive
      title={t("undo.title")}
      message={t("undo.message", toCountOptions(patientCount))}
      confirmLabel={t("undo.confirm")}
      isLoading={isRunning}
      error={error}
      onConfirm={() => void runTask(importId)}
      onClose={onClose}
    />
  );
}
