import { EXPORT_SECTIONS, type ExportSection } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/primitives/Card";

type Props = { sections: ExportSection[]; onChange: (sections: ExportSection[]) => void };

export function ExportSectionsCard({ sections, onChange }: Props): ReactElement {
  const { t } = useTranslation("recordExport");
  return (
    <Card title={t("sections.title")}>
      {EXPORT_SECTIONS.map((section) => (
        <Checkbox
          key={section}
          label={t(`sections.${section}.label`)}
          hint={t(`sections.${section}.hint`)}
          isChecked={sections.includes(section)}
          onChange={(isChecked) =>
            onChange(
              isChecked ? [...sections, section] : sections.filter((other) => other !== section),
            )
          }
        />
      ))}
      {sections.length === 0 && <FieldError message={t("sections.emptyError")} />}
    </Card>
  );
}
