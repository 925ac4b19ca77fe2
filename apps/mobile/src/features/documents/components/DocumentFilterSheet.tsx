import { addCalendarDays, type CalendarDate } from "@rubrica/clinical/common";
import {
  DOCUMENT_TYPE_LABELS,
  documentStatusSchema,
  documentTypeSchema,
  type DocumentStatus,
} from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { getStatusAppearance } from "../../../components/clinical/StatusBadge";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";

export type FilterValues<Type> = {
  type?: Type;
  status?: DocumentStatus;
  from?: CalendarDate;
  to?: CalendarDate;
};

export const DOCUMENT_TYPE_OPTIONS = documentTypeSchema.options.map((value) => ({
  value,
  label: DOCUMENT_TYPE_LABELS[value].en,
}));

const ALL_OPTION = { value: undefined, label: "All" };

type Props<Type> = {
  filters: FilterValues<Type>;
  typeOptions: readonly ChoiceOption<Type>[];
  /** The sheet calls `onClose` afterwards. */
  onApply: (filters: FilterValues<Type>) => void;
  onClose: () => void;
};

export function DocumentFilterSheet<Type>({
  filters,
  typeOptions,
  onApply,
  onClose,
}: Props<Type>): ReactElement {
  const language = useLanguage();
  const today = useToday();
  const [values, setValues] = useState(filters);
  const { type, status, from, to } = values;
  const isRangeReversed = from !== undefined && to !== undefined && to < from;
  const statusOptions = documentStatusSchema.options.map((value) => ({
    value,
    label: getStatusAppearance(value, language).label,
  }));

  function applyFilters(appliedFilters: FilterValues<Type>): void {
    onApply(appliedFilters);
    onClose();
  }

  return (
    <Sheet title="Filters" onClose={onClose}>
      <ChoiceChips
        label="Status"
        options={[ALL_OPTION, ...statusOptions]}
        value={status}
        onChange={(value) => setValues({ ...values, status: value })}
      />
      <ChoiceChips
        label="Type"
        options={[ALL_OPTION, ...typeOptions]}
        value={type}
        onChange={(value) => setValues({ ...values, type: value })}
      />
      <ChoiceChips
        label="Period"
        options={[
          ALL_OPTION,
          { value: today, label: "Today" },
          { value: addCalendarDays(today, -6), label: "7 days" },
          { value: addCalendarDays(today, -29), label: "30 days" },
        ]}
        value={to ? null : from}
        onChange={(value) => setValues({ ...values, from: value, to: undefined })}
      />
      <DateTimeField
        clearable
        label="From"
        mode="date"
        value={from ?? null}
        onChange={(value) => setValues({ ...values, from: value ?? undefined })}
      />
      <DateTimeField
        clearable
        label="To"
        mode="date"
        value={to ?? null}
        error={isRangeReversed ? "Choose a day on or after the first one." : undefined}
        onChange={(value) => setValues({ ...values, to: value ?? undefined })}
      />
      <Row>
        <Button grow variant="outlined" label="Reset" onPress={() => applyFilters({})} />
        <Button
          grow
          label="Apply filters"
          disabled={isRangeReversed}
          onPress={() => applyFilters(values)}
        />
      </Row>
    </Sheet>
  );
}
