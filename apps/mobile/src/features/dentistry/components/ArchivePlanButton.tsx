import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useAppDispatch } from "../../../store/hooks";
import { markPlan } from "../saveDentalWork";

type Props = { patient: Patient; plan: TreatmentPlan };

/** Restores a plan that is archived. */
export function ArchivePlanButton({ patient, plan }: Props): ReactElement {
  const { t } = useTranslation("dentistry");
  const dispatch = useAppDispatch();
  const [pendingAction, setPendingAction] = useState<"archive" | "restore" | null>(null);
  const action = plan.isArchived ? "restore" : "archive";

  function saveMark(): void {
    dispatch(markPlan(patient, plan, pendingAction === "archive"));
    setPendingAction(null);
  }

  return (
    <>
      <Button
        compact
        variant="outlined"
        icon={plan.isArchived ? "arrow-undo-outline" : "archive-outline"}
        label={t(`${action}.action`)}
        onPress={() => setPendingAction(action)}
      />
      {pendingAction && (
        <ConfirmSheet
          title={t(`${pendingAction}.title`)}
          message={t(`${pendingAction}.message`)}
          confirmLabel={t(`${pendingAction}.confirm`)}
          onConfirm={saveMark}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
