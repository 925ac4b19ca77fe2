import { formatShortDate, type CalendarDate } from "@rubrica/clinical/common";
import { formatNamedValue, type MeasuredValue } from "@rubrica/clinical/measurements";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/Toast";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useStrikeValueMutation } from "../api";

type Props = {
  patientId: string;
  entryId: string;
  valueIndex: number;
  value: MeasuredValue;
  date: CalendarDate;
};

export function StrikeButton({ value, date, ...request }: Props): ReactElement {
  const { t } = useTranslation(["measurements", "common"]);
  const language = useLanguage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [strikeValue, { isLoading, error, reset }] = useStrikeValueMutation();
  const valueText = formatNamedValue(value, language);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmStrike(): Promise<void> {
    const { data } = await strikeValue(request);
    if (!data) return;
    setIsConfirming(false);
    showToast(t("strike.done"));
  }

  return (
    <>
      <Button
        compact
        variant="outlined"
        label={t("strike.action")}
        accessibleName={t("strike.actionName", { value: valueText })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("strike.title")}
          message={t("strike.message", { value: valueText, date: formatShortDate(date, language) })}
          confirmLabel={t("strike.action")}
          cancelLabel={t("common:actions.keep")}
          isLoading={isLoading}
          error={error}
          onConfirm={() => void confirmStrike()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
