import {
  applyFieldChanges,
  type FieldDefinition,
  type FieldValues,
} from "@rubrica/clinical/generalDocuments";
import { useLayoutEffect, useRef } from "react";
import type { BodyEditorProps } from "../../../types/bodyEditor";

export type FieldChangeHandler = (field: FieldDefinition, changes: FieldValues) => void;

/** A handler that keeps its identity, so that typing in one field does not render the others. */
export function useFieldChanges(
  fields: FieldValues,
  onChange: BodyEditorProps["onChange"],
): FieldChangeHandler {
  const latestRef = useRef({ fields, onChange });
  useLayoutEffect(() => {
    latestRef.current = { fields, onChange };
  });

  return (field, changes) => {
    const latest = latestRef.current;
    // Stored at once, so that a second change before the next render builds on this one.
    latest.fields = applyFieldChanges(latest.fields, field, changes);
    latest.onChange({ fields: latest.fields });
  };
}
