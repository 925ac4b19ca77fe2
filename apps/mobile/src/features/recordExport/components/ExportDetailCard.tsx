import type { DocumentDetail } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";

const DETAILS: DocumentDetail[] = ["full", "summary"];

type Props = { detail: DocumentDetail; onChange: (detail: DocumentDetail) => void };

export function ExportDetailCard({ detail, onChange }: Props): ReactElement {
  const { t } = useTranslation("recordExport");
  return (
    <Card title={t("detail.title")}>
      <ChoiceChips
        hideLabel
        label={t("detail.title")}
        options={DETAILS.map((value) => ({ value, label: t(`detail.${value}.label`) }))}
        value={detail}
        onChange={onChange}
      />
      <AppText variant="secondary">{t(`detail.${detail}.hint`)}</AppText>
    </Card>
  );
}
