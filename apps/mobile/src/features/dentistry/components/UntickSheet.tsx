import { formatLongDate } from "@rubrica/clinical/common";
import type { TreatmentPlanRow } from "@rubrica/clinical/dentistry";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { describePlanRow } from "../describePlan";
import { useDelayedClose } from "../hooks/useDelayedClose";
import { undoPlanTick, type PlanRowTarget } from "../saveDentalWork";

type Props = {
  patient: Patient;
  target: PlanRowTarget;
  tick: NonNullable<TreatmentPlanRow["tick"]>;
  onOpenNote: ((noteId: string) => void) | undefined;
  onClose: () => void;
};

export function UntickSheet({ patient, target, tick, onOpenNote, onClose }: Props): ReactElement {
  const { t } = useTranslation(["dentistry", "common"]);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { isClosing, startClosing } = useDelayedClose(onClose);
  const { row } = target;

  function openNote(): void {
    onClose();
    onOpenNote?.(tick.noteId);
  }

  function undoTick(): void {
    dispatch(undoPlanTick(patient, target, tick));
    startClosing();
  }

  return (
    <Sheet title={row.procedure} subtitle={describePlanRow(row, language)} onClose={onClose}>
      <AppText>{t("untickSheet.message", { date: formatLongDate(tick.date, language) })}</AppText>
      <Row>
        {onOpenNote && (
          <Button
            grow
            variant="outlined"
            label={t("untickSheet.openNote")}
            disabled={isClosing}
            onPress={openNote}
          />
        )}
        <Button
          grow
          variant="dangerTinted"
          label={t("common:actions.undo")}
          isLoading={isClosing}
          onPress={undoTick}
        />
      </Row>
    </Sheet>
  );
}
