import { addCalendarDays } from "@rubrica/clinical/common";
import { findPeriodError, type ExportOptions } from "@rubrica/clinical/recordExport";
import { useState, type ReactElement } from "react";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";

/** A number is a count of days that ends today. */
type PeriodChoice = "all" | "custom" | number;

const PERIOD_OPTIONS: { label: string; value: PeriodChoice }[] = [
  { label: "Whole record", value: "all" },
  { label: "Past year", value: 365 },
  { label: "Past 90 days", value: 90 },
  { label: "Choose dates", value: "custom" },
];

type Period = Pick<ExportOptions, "from" | "to">;

type Props = { period: Period; onChange: (changes: Period) => void };

export function ExportPeriodCard({ period: { from, to }, onChange }: Props): ReactElement {
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>("all");

  function selectChoice(newChoice: PeriodChoice): void {
    setChoice(newChoice);
    if (newChoice === "custom") return;
    const start = newChoice === "all" ? undefined : addCalendarDays(today, 1 - newChoice);
    onChange({ from: start, to: undefined });
  }

  return (
    <Card title="Period">
      <ChoiceChips
        hideLabel
        label="Period"
        options={PERIOD_OPTIONS}
        value={choice}
        onChange={selectChoice}
      />
      {choice === "custom" && (
        <>
          <DateTimeField
            clearable
            mode="date"
            label="From"
            value={from ?? null}
            onChange={(date) => onChange({ from: date ?? undefined })}
          />
          <DateTimeField
            clearable
            mode="date"
            label="To"
            value={to ?? null}
            error={findPeriodError(from, to)}
            onChange={(date) => onChange({ to: date ?? undefined })}
          />
        </>
      )}
    </Card>
  );
}
