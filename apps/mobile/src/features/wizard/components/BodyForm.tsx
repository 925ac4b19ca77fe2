import { applyBodyChanges, type DocumentBody } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { DentitionProvider } from "../../../components/clinical/DentitionProvider";
import { useDebouncedValue } from "../../../utils/useDebouncedValue";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { useDraftBody } from "../hooks/useDraft";
import { useVisibleErrors } from "../hooks/useVisibleErrors";
import type { WizardDraft } from "../hooks/useWizardDraft";

type Props = {
  draft: WizardDraft;
  /** The body at the last submit. Once it is set, untouched fields show their errors too. */
  submittedBody: DocumentBody | null;
  isDoseChange?: boolean;
};

export function BodyForm({ draft, submittedBody, isDoseChange }: Props): ReactElement {
  const { actions, context, replacesId } = draft;
  const body = useDraftBody(draft);
  // Validation reads all of the text, so it waits for a pause in typing or for a submit.
  const debouncedBody = useDebouncedValue(body);
  const validatedBody = body === submittedBody ? body : debouncedBody;
  const errors = useVisibleErrors(validatedBody, draft, submittedBody !== null);

  const target = { patientId: context.patient.id, replacesId, context };

  function changeBody(changes: Partial<DocumentBody>): void {
    actions.updateDraft((content) => ({ body: applyBodyChanges(content.body, changes) }));
  }

  return (
    <DentitionProvider birthDate={context.patient.birthDate} today={context.today}>
      <BodyEditor
        body={body}
        errors={errors}
        target={target}
        isDoseChange={isDoseChange}
        onChange={changeBody}
      />
    </DentitionProvider>
  );
}
