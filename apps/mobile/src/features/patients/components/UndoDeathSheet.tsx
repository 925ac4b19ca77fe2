import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { undoDeath } from "../deathApi";

type Props = { patient: Patient; onClose: () => void };

export function UndoDeathSheet({ patient, onClose }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const dispatch = useAppDispatch();
  const undo = useRetryableTask<void>(async () => {
    await dispatch(undoDeath(patient.id));
    showToast(t("deathUndo.done"));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t("deathUndo.title")}
      message={t("deathUndo.message", { name: getDisplayName(patient) })}
      confirmLabel={t("common:actions.undo")}
      isLoading={undo.isRunning}
      error={undo.error}
      onConfirm={() => void undo.runTask()}
      onClose={onClose}
    />
  );
}
