import { MAX_LIST_LENGTH } from "@rubrica/clinical/common";
import {
  hasValue,
  readSections,
  type LetterSection,
  type SectionStyle,
} from "@rubrica/clinical/generalDocuments";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { ChoiceChips, type ChoiceOption } from "../../../components/fields/ChoiceChips";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Row } from "../../../components/primitives/Row";
import type { FieldEditorProps } from "../fieldEditorProps";
import { MergeTextField } from "./MergeTextField";
import { RowFrame } from "./RowFrame";

const STYLE_OPTIONS: ChoiceOption<SectionStyle>[] = [
  { value: "text", label: "Plain" },
  { value: "bullets", label: "Bullets" },
  { value: "numbers", label: "Numbers" },
];

export function SectionsField({
  field,
  value,
  onChange,
  errors,
  isTemplate,
}: FieldEditorProps): ReactElement {
  const sections = readSections(value);
  const path = `fields.${field.key}`;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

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
          name={`Section ${index + 1}`}
          items={sections}
          index={index}
          hasContent={hasValue(section.text)}
          onChange={onChange}
        >
          <TextField
            label="Heading"
            autoFocus={index === addedIndex}
            value={section.heading}
            onChangeText={(heading) => changeSection(section, { heading })}
            error={errors[`${path}.${index}.heading`]}
            returnKeyType="done"
          />
          <ChoiceChips
            hideLabel
            label="Layout"
            options={STYLE_OPTIONS}
            value={section.style}
            onChange={(style) => changeSection(section, { style })}
          />
          <MergeTextField
            multiline
            label={section.style === "text" ? "Content" : "Items, one on each line"}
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
            label="Add section"
            onPress={() => addSection("text")}
          />
          <Button
            grow
            compact
            variant="tinted"
            icon="list"
            label="Add list"
            onPress={() => addSection("bullets")}
          />
        </Row>
      )}
    </>
  );
}
