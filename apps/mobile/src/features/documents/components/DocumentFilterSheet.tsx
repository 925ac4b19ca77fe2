import { addCalendarDays, type CalendarDate, type Language } from "@rubrica/clinical/common";
import {
  DOCUMENT_TYPE_LABELS,
  documentStatusSchema,
  documentTypeSchema,
  type DocumentStatus,
  type DocumentType,
} from "@rubrica/clinical/documents";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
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

export function listDocumentTypeOptions(language: Language): ChoiceOption<DocumentType>[] {
  return documentTypeSchema.options.map((value) => ({
    value,
    label: DOCUMENT_TYPE_LABELS[value][language],
  }));
}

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
  const { t } = useTranslation("documents");
  const language = useLanguage();
  const today = useToday();
  const [values, setValues] = useState(filters);
  const { type, status, from, to } = values;
  const isRangeReversed = from !== undefined && to !== undefined && to < from;
  const allOption = { value: undefined, label: t("filters.all") };
  const statusOptions = documentStatusSchema.options.map((value) => ({
    value,
    label: getStatusAppearance(value, language).label,
  }));

  function applyFilters(appliedFilters: FilterValues<Type>): void {
    onApply(appliedFilters);
    onClose();
  }

  return (
    <Sheet title={t("filters.title")} onClose={onClose}>
      <ChoiceChips
        label={t("filters.status")}
        options={[allOption, ...statusOptions]}
        value={status}
        onChange={(value) => setValues({ ...values, status: value })}
      />
      <ChoiceChips
        label={t("filters.type")}
        options={[allOption, ...typeOptions]}
        value={type}
        onChange={(value) => setValues({ ...values, type: value })}
      />
      <ChoiceChips
        label={t("filters.period")}
        options={[
          allOption,
          { value: today, label: t("filters.today") },
          { value: addCalendarDays(today, -6), label: t("filters.week") },
          { value: addCalendarDays(today, -29), label: t("filters.month") },
        ]}
        value={to ? null : from}
        onChange={(value) => setValues({ ...values, from: value, to: undefined })}
      />
      <DateTimeField
        clearable
        label={t("filters.from")}
        mode="date"
        value={from ?? null}
        onChange={(value) => setValues({ ...values, from: value ?? undefined })}
      />
      <DateTimeField
        clearable
        label={t("filters.to")}
        mode="date"
        value={to ?? null}
        error={isRangeReversed ? t("filters.reversedRange") : undefined}
        onChange={(value) => setValues({ ...values, to: value ?? undefined })}
      />
      <Row>
        <Button
          grow
          variant="outlined"
          label={t("filters.reset")}
          onPress={() => applyFilters({})}
        />
        <Button
          grow
          label={t("filters.apply")}
          disabled={isRangeReversed}
          onPress={() => applyFilters(values)}
        />
      </Row>
    </Sheet>
  );
}
