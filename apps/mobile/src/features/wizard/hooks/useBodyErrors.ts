import type { FieldErrors } from "@rubrica/clinical/common";
import type { ClinicalDocument, DocumentBody } from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { useDeferredValue, useMemo, useState } from "react";
import { collectTouchedPaths, validateDraftBody } from "../draftValidation";
import { useShallowStableValue } from "./useShallowStableValue";

type BodyErrors = {
  /** Keeps its reference while its content is unchanged, so that memoised fields skip a keystroke. */
  visibleErrors: FieldErrors;
  /** Shows the errors of untouched fields too, and returns every error of the latest body. */
  revealAllErrors: () => FieldErrors;
};

function useTouchedPaths(body: DocumentBody): ReadonlySet<string> {
  const [state, setState] = useState(() => ({ body, paths: collectTouchedPaths(body, new Set()) }));
  if (state.body !== body) setState({ body, paths: collectTouchedPaths(body, state.paths) });
  return state.paths;
}

export function useBodyErrors(
  body: DocumentBody,
  context: DocumentContext,
  original: ClinicalDocument | undefined,
): BodyErrors {
  const deferredBody = useDeferredValue(body);
  const touchedPaths = useTouchedPaths(deferredBody);
  const [showsAllErrors, setShowsAllErrors] = useState(false);

  const latestErrors = useMemo(() => {
    const errors = Object.entries(validateDraftBody(deferredBody, context, original));
    return Object.fromEntries(errors.filter(([path]) => showsAllErrors || touchedPaths.has(path)));
  }, [deferredBody, context, original, showsAllErrors, touchedPaths]);
  const visibleErrors = useShallowStableValue(latestErrors);

  function revealAllErrors(): FieldErrors {
    setShowsAllErrors(true);
    return validateDraftBody(body, context, original);
  }

  return { visibleErrors, revealAllErrors };
}
