import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { MergeFieldName, MergePreview } from "@rubrica/clinical/patientMerge";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { getZonedDate } from "../../../utils/zonedTime";
import { ComparedDetailRow, type ComparedCell } from "../../patients/components/ComparedDetailRow";
import { ComparisonHeadings } from "../../patients/components/ComparisonHeadings";
import {
  BOTH_RECORDS,
  listComparedFields,
  type ComparedField,
  type FieldChoices,
} from "../fieldChoices";

type Props = {
  preview: MergePreview;
  /** The two records of `preview` in the order of the columns, which a change of sides keeps. */
  records: Patient[];
  choices: FieldChoices;
  onChoose: (name: MergeFieldName, choice: string) => void;
  onChooseKept: (patientId: string) => void;
};

export function RecordComparison({
  preview,
  records,
  choices,
  onChoose,
  onChooseKept,
}: Props): ReactElement {
  const { t } = useTranslation("patientMerge");
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const deathDates = records.map(({ deathDate }) =>
    deathDate ? formatShortDate(deathDate, language) : "",
  );

  function getSide({ id }: Patient): "kept" | "duplicate" {
    return id === preview.kept.id ? "kept" : "duplicate";
  }

  function buildCells(texts: string[]): ComparedCell<string>[] {
    return records.map((record, index) => ({
      choice: record.id,
      title: t(`side.${getSide(record)}`),
      text: texts[index] ?? "",
    }));
  }

  function describeRecord(record: Patient): string {
    const { documentCount, entryCount } = preview.counts[getSide(record)];
    const date = formatShortDate(getZonedDate(record.createdAt, utcOffsetMinutes), language);
    return joinParts(
      [
        t("compare.added", { date }),
        t("compare.documentCount", { count: documentCount }),
        t("compare.entryCount", { count: entryCount }),
        record.archived && t("compare.archived"),
      ],
      "\n",
    );
  }

  function renderField({ name, label, texts }: ComparedField): ReactElement {
    const fieldName = preview.differingFields.find((differingName) => differingName === name);
    return (
      <ComparedDetailRow
        key={name}
        label={name === "allergies" ? t("compare.allergies") : label}
        cells={buildCells(texts)}
        choice={fieldName && choices[fieldName]}
        bothChoice={name === "notes" && texts.every(Boolean) ? BOTH_RECORDS : undefined}
        onChoose={fieldName && ((choice) => onChoose(fieldName, choice))}
      />
    );
  }

  return (
    <Card>
      <ComparisonHeadings titles={records.map((record) => t(`side.${getSide(record)}`))} />
      <ComparedDetailRow
        label={t("compare.keptRecord")}
        cells={buildCells(records.map(describeRecord))}
        choice={preview.kept.id}
        onChoose={onChooseKept}
      />
      {listComparedFields(records, language).map(renderField)}
      {deathDates.some(Boolean) && (
        <ComparedDetailRow label={t("compare.deathDate")} cells={buildCells(deathDates)} />
      )}
    </Card>
  );
}
