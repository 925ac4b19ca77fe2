import { localizeFieldErrors } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { useFlushOnUnmount } from "../../sync/hooks/useFlushOnUnmount";
import { StartFromBar } from "../../templates/components/StartFromBar";
import { findEditorErrors } from "../draftValidation";
import type { WizardDraft } from "../hooks/useWizardDraft";
import { AddAnotherActions } from "./AddAnotherActions";
import { BodyForm } from "./BodyForm";
import { DraftMenu } from "./DraftMenu";
import { PatientHeader } from "./PatientHeader";
import { ReplacementNotice } from "./ReplacementNotice";
import { SaveFailureCard, SavePill } from "./SaveStatus";
import { StaleRecordNotices } from "./StaleRecordNotices";

type Props = {
  draft: WizardDraft;
  offersTemplates: boolean;
  isDoseChange?: boolean;
  submitLabel: string;
  /** Called only for a body that can be issued. */
  onSubmit: () => void;
  /** Likewise. Undefined hides "Add another document". */
  onAddAnother: (() => void) | undefined;
  onDiscarded: () => void;
};

export function BodyStep({
  draft,
  offersTemplates,
  isDoseChange,
  submitLabel,
  onSubmit,
  onAddAnother,
  onDiscarded,
}: Props): ReactElement {
  const language = useLanguage();
  const { type, kind, actions, context, original } = draft;
  const [submittedBody, setSubmittedBody] = useState<DocumentBody | null>(null);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  // The draft stays open in the other steps, so leaving this one closes no editor.
  useFlushOnUnmount();

  function submitBody(onValid: () => void): void {
    const body = actions.readBody();
    Keyboard.dismiss();
    setSubmittedBody(body);
    const errors = localizeFieldErrors(findEditorErrors(body, draft), language);
    const [firstMessage] = Object.values(errors);
    if (firstMessage) scrollToFirstError(firstMessage);
    else onValid();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <PatientHeader
          title={draft.templateName || getBodyTypeLabel({ type, kind }, language)}
          context={context}
          isPrescribing={type === "prescription"}
          savePill={<SavePill draft={draft} />}
          action={<DraftMenu draft={draft} onDiscarded={onDiscarded} />}
        />
      }
      footer={
        <>
          <SaveFailureCard draft={draft} />
          <AddAnotherActions
            submitLabel={submitLabel}
            onSubmit={() => submitBody(onSubmit)}
            onAddAnother={onAddAnother && (() => submitBody(onAddAnother))}
          />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <StaleRecordNotices context={context} />
        <ArchivedPatientNotice patient={context.patient} />
        {original && (
          <ReplacementNotice
            original={original}
            onUnlink={() => actions.updateDraft(() => ({ replacesId: null }))}
          />
        )}
        {offersTemplates && (
          <StartFromBar
            choice={{ type, kind }}
            readBody={actions.readBody}
            context={context}
            onApply={(changes) => actions.updateDraft(() => changes)}
          />
        )}
        <FieldErrorContext value={registerErrorView}>
          <BodyForm draft={draft} submittedBody={submittedBody} isDoseChange={isDoseChange} />
        </FieldErrorContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
