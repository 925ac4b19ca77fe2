import { localizeFieldErrors, type FieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { useState } from "react";
import { useLanguage } from "../../../i18n/language";
import { useStableValue } from "../../../utils/useStableValue";
import { collectTouchedPaths, findEditorErrors } from "../draftValidation";
import type { WizardDraft } from "./useWizardDraft";

function useTouchedPaths(body: DocumentBody): ReadonlySet<string> {
  const [state, setState] = useState(() => ({ body, paths: collectTouchedPaths(body, new Set()) }));
  if (state.body === body) return state.paths;
  const paths = collectTouchedPaths(body, state.paths);
  setState({ body, paths });
  return paths;
}

/** The errors of touched fields, or of all. They keep their identity until one changes. */
export function useVisibleErrors(
  body: DocumentBody,
  draft: WizardDraft,
  showsAllErrors: boolean,
): FieldErrors {
  const language = useLanguage();
  const touchedPaths = useTouchedPaths(body);
  const errors = localizeFieldErrors(findEditorErrors(body, draft), language);
  const visibleEntries = Object.entries(errors).filter(
    ([path]) => showsAllErrors || touchedPaths.has(path),
  );
  return useStableValue(Object.fromEntries(visibleEntries));
}
