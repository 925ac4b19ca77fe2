import type { FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { useMemo, useState } from "react";
import { collectTouchedPaths, findEditorErrors } from "../draftValidation";
import { useShallowStableValue } from "./useShallowStableValue";
import type { WizardDraft } from "./useWizardDraft";

function useTouchedPaths(body: DocumentBody): ReadonlySet<string> {
  const [state, setState] = useState(() => ({ body, paths: collectTouchedPaths(body, new Set()) }));
  if (state.body === body) return state.paths;
  const paths = collectTouchedPaths(body, state.paths);
  setState({ body, paths });
  return paths;
}

/** The errors of touched fields, or of all. The reference changes only when the content does. */
export function useVisibleErrors(
  body: DocumentBody,
  { id, replacesId, context, original }: WizardDraft,
  showsAllErrors: boolean,
): FieldErrors {
  const touchedPaths = useTouchedPaths(body);
  const errors = useMemo(
    () => findEditorErrors(body, { id, replacesId, context, original }),
    [body, id, replacesId, context, original],
  );
  const visibleEntries = Object.entries(errors).filter(
    ([path]) => showsAllErrors || touchedPaths.has(path),
  );
  return useShallowStableValue(Object.fromEntries(visibleEntries));
}
