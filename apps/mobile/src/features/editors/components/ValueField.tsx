import { calendarDateSchema } from "@rubrica/clinical/common";
import {
  readText,
  timeSchema,
  type FieldDefinition,
  type HistoryFieldDefinition,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { useLanguage } from "../../../i18n/language";
import { DiagnosisField } from "../../conditions/components/DiagnosisField";
import type { FieldEditorProps } from "../fieldEditorProps";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { LineField } from "./LineField";
import { MergeTextField } from "./MergeTextField";
import { MultiChoiceField } from "./MultiChoiceField";
import { PlanRowsField } from "./PlanRowsField";
import { SectionsField } from "./SectionsField";

type StandaloneField = Exclude<FieldDefinition, HistoryFieldDefinition>;

type Props = Omit<FieldEditorProps<StandaloneField>, "onChange" | "isTemplate"> & {
  /** Null in a template. */
  patientId: string | null;
  onFieldChange: FieldChangeHandler;
};

/** The editor of a field that depends on its own value only. */
export function ValueField({
  field,
  value,
  errors,
  patientId,
  onFieldChange,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const isTemplate = patientId === null;
  const props = { field, value, errors, isTemplate };
  const text = readText(value);
  const frameProps = {
    label: field.label[language],
    hint: field.hint?.[language],
    error: errors[`fields.${field.key}`],
  };
  const onChange: FieldEditorProps["onChange"] = (nextValue) =>
    onFieldChange(field, { [field.key]: nextValue });

  switch (field.type) {
    case "line":
      return <LineField {...props} field={field} onChange={onChange} />;
    case "diagnosis":
      return (
        <DiagnosisField
          {...frameProps}
          patientId={patientId}
          value={text}
          onChangeText={onChange}
        />
      );
    case "prose":
    case "list":
      return (
        <MergeTextField
          {...frameProps}
          multiline
          hint={frameProps.hint ?? (field.type === "list" ? t("fields.listHint") : undefined)}
          placeholder={field.placeholder?.[language]}
          value={text}
          onChangeText={onChange}
          isTemplate={isTemplate}
        />
      );
    case "date":
    case "time": {
      // A draft written through the API may hold text that the picker cannot show.
      const schema = field.type === "date" ? calendarDateSchema : timeSchema;
      return (
        <DateTimeField
          {...frameProps}
          mode={field.type}
          clearable={!field.requiredMessage}
          value={schema.safeParse(text).data ?? null}
          onChange={(nextValue) => onChange(nextValue ?? "")}
        />
      );
    }
    case "choice":
      return (
        <ChoiceChips
          {...frameProps}
          options={field.options.map((option) => ({
            value: option.value,
            label: option.label[language],
          }))}
          value={text}
          // A second tap clears an optional choice.
          onChange={(choice) => onChange(choice === text && !field.requiredMessage ? "" : choice)}
        />
      );
    case "multiChoice":
      return <MultiChoiceField {...props} field={field} onChange={onChange} />;
    case "sections":
      return <SectionsField {...props} onChange={onChange} />;
    case "planRows":
      return <PlanRowsField {...props} onChange={onChange} />;
  }
}
