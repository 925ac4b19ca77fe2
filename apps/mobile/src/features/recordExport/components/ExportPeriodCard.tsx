import { addCalendarDays } from "@rubrica/clinical/common";
import { findPeriodError, type ExportOptions } from "@rubrica/clinical/recordExport";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";

/** A number is a count of days that ends today. */
type PeriodChoice = "all" | "custom" | number;

type Period = Pick<ExportOptions, "from" | "to">;

type Props = { period: Period; onChange: (changes: Period) => void };

export function ExportPeriodCard({ period: { from, to }, onChange }: Props): ReactElement {
  const { t } = useTranslation("recordExport");
  const language = useLanguage();
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>("all");
  const options: { label: string; value: PeriodChoice }[] = [
    { label: t("period.all"), value: "all" },
    { label: t("period.pastYear"), value: 365 },
    { label: t("period.pastQuarter"), value: 90 },
    { label: t("period.custom"), value: "custom" },
  ];

  function selectChoice(newChoice: PeriodChoice): void {
    setChoice(newChoice);
    if (newChoice === "custom") return;
    const start = newChoice === "all" ? undefined : addCalendarDays(today, 1 - newChoice);
    onChange({ from: start, to: undefined });
  }

  return (
    <Card title={t("period.title")}>
      <ChoiceChips
        hideLabel
        label={t("period.title")}
        options={options}
        value={choice}
        onChange={selectChoice}
      />
      {choice === "custom" && (
        <>
          <DateTimeField
            clearable
            mode="date"
            label={t("period.from")}
            value={from ?? null}
            onChange={(date) => onChange({ from: date ?? undefined })}
          />
          <DateTimeField
            clearable
            mode="date"
            label={t("period.to")}
            value={to ?? null}
            error={findPeriodError(from, to)?.[language]}
            onChange={(date) => onChange({ to: date ?? undefined })}
          />
        </>
      )}
    </Card>
  );
}
