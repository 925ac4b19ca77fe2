import { applyBodyChanges, type DocumentBody } from "@rubrica/clinical/documents";
import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from "react";
import type { DraftContent } from "../../../store/outboxEntries";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { StartFromBar } from "../../templates/components/StartFromBar";
import { useDraftBody } from "../hooks/useDraftBody";
import { useVisibleErrors } from "../hooks/useVisibleErrors";
import type { WizardDraft } from "../hooks/useWizardDraft";

// A keystroke renders this form twice. Each of these renders in only one of the two passes.
const MemoizedBodyEditor = memo(BodyEditor);
const MemoizedStartFromBar = memo(StartFromBar);

type Props = { draft: WizardDraft; showsAllErrors: boolean };

export function BodyForm({ draft, showsAllErrors }: Props): ReactElement {
  const { actions, context, replacesId } = draft;
  const body = useDraftBody();
  const deferredBody = useDeferredValue(body);
  const errors = useVisibleErrors(deferredBody, draft, showsAllErrors);

  const target = useMemo(
    () => ({ patientId: context.patient.id, replacesId, context }),
    [replacesId, context],
  );
  const changeBody = useCallback(
    (changes: Partial<DocumentBody>) =>
      actions.updateDraft((content) => ({ body: applyBodyChanges(content.body, changes) })),
    [actions],
  );
  const applyTemplate = useCallback(
    (changes: Partial<DraftContent>) => actions.updateDraft(() => changes),
    [actions],
  );

  return (
    <>
      {!replacesId && (
        <MemoizedStartFromBar body={deferredBody} context={context} onApply={applyTemplate} />
      )}
      <MemoizedBodyEditor body={body} errors={errors} target={target} onChange={changeBody} />
    </>
  );
}
