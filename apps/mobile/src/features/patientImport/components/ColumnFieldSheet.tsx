import { joinParts } from "@rubrica/clinical/common";
import {
  IMPORT_FIELD_LABELS,
  importFieldSchema,
  type ImportField,
  type SheetColumn,
} from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { formatColumnLetter } from "../columnChoices";

type Props = {
  column: SheetColumn;
  onChoose: (field: ImportField | null) => void;
  onClose: () => void;
};

export function ColumnFieldSheet({ column, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const language = useLanguage();
  const options: ChoiceOption<ImportField | null>[] = [
    ...importFieldSchema.options.map((value) => ({
      value,
      label: IMPORT_FIELD_LABELS[value][language],
    })),
    { value: null, label: t("column.ignored") },
  ];

  function chooseField(field: ImportField | null): void {
    onClose();
    if (field !== column.field) onChoose(field);
  }

  return (
    <Sheet
      title={column.heading || t("column.name", { letter: formatColumnLetter(column.index) })}
      subtitle={joinParts(column.samples)}
      onClose={onClose}
    >
      <ChoiceChips
        label={t("column.question")}
        options={options}
        value={column.field}
        onChange={chooseField}
      />
    </Sheet>
  );
}
