import type { DocumentDetail } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";

const DETAIL_OPTIONS: ChoiceOption<DocumentDetail>[] = [
  { label: "In full", value: "full" },
  { label: "Summaries", value: "summary" },
];

const DETAIL_HINTS: Record<DocumentDetail, string> = {
  full: "Every word as issued, marked “Record copy”, with no signature or QR code.",
  summary: "A line or two for each. The first page says that these are summaries.",
};

type Props = { detail: DocumentDetail; onChange: (detail: DocumentDetail) => void };

export function ExportDetailCard({ detail, onChange }: Props): ReactElement {
  return (
    <Card title="Documents">
      <ChoiceChips
        hideLabel
        label="Documents"
        options={DETAIL_OPTIONS}
        value={detail}
        onChange={onChange}
      />
      <AppText variant="secondary">{DETAIL_HINTS[detail]}</AppText>
    </Card>
  );
}
