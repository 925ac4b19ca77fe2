import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";

/** Props of every body editor. An editor renders cards inside its screen's scroll view. */
export type BodyEditorProps = {
  body: DocumentBody;
  onChange: (changes: Partial<DocumentBody>) => void;
  /** The errors to show now, keyed by field path. */
  errors: FieldErrors;
  /** Null in a template or protocol, which has no patient. */
  target: { patientId: string; replacesId: string | null; context: DocumentContext } | null;
  /** Opens the fields of a prescription's first medicine. */
  isDoseChange?: boolean;
};
