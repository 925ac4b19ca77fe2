import type { FieldErrors } from "@rubrica/clinical/common";
import type { FieldDefinition, FieldValue } from "@rubrica/clinical/generalDocuments";

/** Props of the editor of one field. */
export type FieldEditorProps<Field extends FieldDefinition = FieldDefinition> = {
  field: Field;
  value: FieldValue | undefined;
  onChange: (value: FieldValue) => void;
  errors: FieldErrors;
  isTemplate: boolean;
};
