import type { FieldErrors } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";

/** Props of every group of fields that edits one item. */
export type ItemFieldProps = {
  item: PrescriptionItem;
  /** Keyed by the item's field name. */
  errors: FieldErrors;
  onChange: (changes: Partial<PrescriptionItem>) => void;
};

export const NEXT_KEY_PROPS = { enterKeyHint: "next", submitBehavior: "submit" } as const;
