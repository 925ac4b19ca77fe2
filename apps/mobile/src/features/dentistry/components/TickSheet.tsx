import { calendarDateSchema } from "@rubrica/clinical/common";
import { mayBeExtraction } from "@rubrica/clinical/dentistry";
import { findNoteDateError } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Checkbox } from "../../../components/fields/Checkbox";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch, useToday } from "../../../store/hooks";
import { describePlanRow } from "../describePlan";
import { useDelayedClose } from "../hooks/useDelayedClose";
import { tickPlanRow, type PlanRowTarget } from "../saveDentalWork";

type Props = { patient: Patient; target: PlanRowTarget; onClose: () => void };

export function TickSheet({ patient, target, onClose }: Props): ReactElement {
  const { t } = useTranslation("dentistry");
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const today = useToday();
  // One id for each opening, so that a double tap ticks once.
  const [noteId] = useState(randomUUID);
  const [dateValue, setDateValue] = useState<string | null>(today);
  const [isExtraction, setIsExtraction] = useState(false);
  const { isClosing, startClosing } = useDelayedClose(onClose);
  const { row } = target;
  const date = calendarDateSchema.safeParse(dateValue).data;
  const dateError = date
    ? findNoteDateError(date, { birthDate: patient.birthDate, today })?.[language]
    : t("tickSheet.missingDate");

  function saveTick(): void {
    if (!date || dateError) return;
    dispatch(tickPlanRow(patient, target, { noteId, date, isExtraction }));
    startClosing();
  }

  return (
    <Sheet title={row.procedure} subtitle={describePlanRow(row, language)} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t("tickSheet.date")}
        hint={t("tickSheet.dateHint")}
        value={dateValue}
        error={dateError}
        onChange={setDateValue}
      />
      {mayBeExtraction(row) && (
        <Checkbox
          label={t("tickSheet.extracted", { count: row.teeth.length, teeth: row.teeth.join(", ") })}
          hint={t("tickSheet.extractedHint", { count: row.teeth.length })}
          isChecked={isExtraction}
          onChange={setIsExtraction}
        />
      )}
      <Button
        icon="checkmark"
        label={t("tickSheet.confirm")}
        isLoading={isClosing}
        onPress={saveTick}
      />
    </Sheet>
  );
}
