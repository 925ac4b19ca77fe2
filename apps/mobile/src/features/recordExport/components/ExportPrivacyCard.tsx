import type { ExportOptions } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../components/fields/Checkbox";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";

type Props = { options: ExportOptions; onChange: (changes: Partial<ExportOptions>) => void };

export function ExportPrivacyCard({ options, onChange }: Props): ReactElement {
  const { t } = useTranslation("recordExport");
  const includesConditions = options.sections.includes("conditions");
  return (
    <Card title={t("privacy.title")}>
      <Checkbox
        label={t("privacy.include")}
        isChecked={includesConditions && options.includePrivate}
        disabled={!includesConditions}
        onChange={(includePrivate) => onChange({ includePrivate })}
      />
      <AppText variant="secondary">{t("privacy.warning")}</AppText>
    </Card>
  );
}
