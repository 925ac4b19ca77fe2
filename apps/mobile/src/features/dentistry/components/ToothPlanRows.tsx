import type { TreatmentPlan } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../../components/lists/RowGroup";
import { PlanRowCheckbox } from "./PlanRowCheckbox";

type Props = { patient: Patient; tooth: string; plans: TreatmentPlan[] };

/** The tooth's open rows. One that is ticked here stays in place, so that it can be undone. */
export function ToothPlanRows({ patient, tooth, plans }: Props): ReactElement | null {
  const { t } = useTranslation("dentistry");
  const targets = plans
    .filter(({ isArchived }) => !isArchived)
    .flatMap((plan) => plan.rows.map((row, rowIndex) => ({ plan, row, rowIndex })))
    .filter(({ row }) => row.teeth.includes(tooth));
  const [earlierNoteIds] = useState(() => targets.flatMap(({ row }) => row.tick?.noteId ?? []));
  const shownTargets = targets.filter(
    ({ row }) => !row.tick || !earlierNoteIds.includes(row.tick.noteId),
  );
  if (shownTargets.length === 0) return null;

  return (
    <RowGroup title={t("tooth.openRows")}>
      {shownTargets.map((target) => (
        <PlanRowCheckbox
          key={`${target.plan.id}.${target.rowIndex}`}
          patient={patient}
          target={target}
        />
      ))}
    </RowGroup>
  );
}
