import { EXPORT_SECTIONS, type ExportSection } from "@rubrica/clinical/recordExport";
import type { ReactElement } from "react";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/primitives/Card";

const SECTION_TEXTS: Record<ExportSection, { label: string; hint: string }> = {
  allergies: { label: "Allergies", hint: "As recorded today, and changes" },
  medicines: { label: "Medicines", hint: "Current, past and why they stopped" },
  documents: { label: "Documents", hint: "All that were issued, without drafts" },
  notes: { label: "Notes", hint: "The patient's notes field, and each note with its addenda" },
};

type Props = { sections: ExportSection[]; onChange: (sections: ExportSection[]) => void };

export function ExportSectionsCard({ sections, onChange }: Props): ReactElement {
  return (
    <Card title="Include">
      {EXPORT_SECTIONS.map((section) => (
        <Checkbox
          key={section}
          {...SECTION_TEXTS[section]}
          isChecked={sections.includes(section)}
          onChange={(isChecked) =>
            onChange(
              isChecked ? [...sections, section] : sections.filter((other) => other !== section),
            )
          }
        />
      ))}
      {sections.length === 0 && <FieldError message="Tick at least one section." />}
    </Card>
  );
}
