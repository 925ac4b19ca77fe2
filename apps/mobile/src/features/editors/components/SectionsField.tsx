import { MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  hasValue,
  readSections,
  sectionStyleSchema,
  type LetterSection,
  type SectionStyle,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Row } from "../../../components/primitives/Row";
import type { FieldEditorProps } from "../fieldEditorProps";
import { MergeTextField } from "./MergeTextField";
import { RowFrame } from "./RowFrame";

export function SectionsField({
  field,
  value,
  onChange,
  errors,
  isTemplate,
}: FieldEditorProps): ReactElement {
  const { t } = useTranslation("editors");
  const sections = readSections(value);
  const path = `fields.${field.key}`;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const styleOptions = sectionStyleSchema.options.map((style) => ({
    value: style,
    label: t(`sectionStyles.${style}`),
  }));

  function changeSection(changedSection: LetterSection, changes: Partial<LetterSection>): void {
    onChange(
      sections.map((section) =>
        section === changedSection ? { ...section, ...changes } : section,
      ),
    );
  }

  function addSection(style: SectionStyle): void {
    setAddedIndex(sections.length);
    onChange([...sections, { heading: "", style, text: "" }]);
  }

  return (
    <>
      {sections.map((section, index) => (
        <RowFrame
          key={index}
          name={t("sections.rowName", { number: index + 1 })}
          items={sections}
          index={index}
          hasContent={hasValue(section.text)}
          onChange={onChange}
        >
          <TextField
            label={t("sections.heading")}
            autoFocus={index === addedIndex}
            value={section.heading}
            onChangeText={(heading) => changeSection(section, { heading })}
            error={errors[`${path}.${index}.heading`]}
            returnKeyType="done"
          />
          <ChoiceChips
            hideLabel
            label={t("sections.style")}
            options={styleOptions}
            value={section.style}
            onChange={(style) => changeSection(section, { style })}
          />
          <MergeTextField
            multiline
            label={section.style === "text" ? t("sections.content") : t("sections.items")}
            value={section.text}
            onChangeText={(text) => changeSection(section, { text })}
            error={errors[`${path}.${index}.text`]}
            isTemplate={isTemplate}
          />
        </RowFrame>
      ))}
      <FieldError message={errors[path]} />
      {sections.length < MAX_LIST_LENGTH && (
        <Row wrap>
          <Button
            grow
            compact
            variant="tinted"
            icon="add"
            label={t("sections.addSection")}
            onPress={() => addSection("text")}
          />
          <Button
            grow
            compact
            variant="tinted"
            icon="list"
            label={t("sections.addList")}
            onPress={() => addSection("bullets")}
          />
        </Row>
      )}
    </>
  );
}
