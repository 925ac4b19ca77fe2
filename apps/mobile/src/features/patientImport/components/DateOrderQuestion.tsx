import { formatLongDate } from "@rubrica/clinical/common";
import { dateOrderSchema, type DateOrder } from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import type { DateQuestion } from "../hooks/useImportCheck";

type Props = {
  question: DateQuestion;
  value: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
};

export function DateOrderQuestion({ question: { example }, value, onChange }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const language = useLanguage();
  return (
    <Card title={t("dateOrder.title")}>
      <ChoiceChips
        label={t("dateOrder.question", { rowNumber: example.rowNumber, text: example.text })}
        hint={t("dateOrder.hint")}
        options={dateOrderSchema.options.map((dateOrder) => ({
          value: dateOrder,
          label: formatLongDate(example[dateOrder], language),
        }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
