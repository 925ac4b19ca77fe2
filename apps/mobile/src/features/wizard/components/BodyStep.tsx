import type { DocumentBody } from "@rubrica/clinical/documents";
import { memo, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FieldErrorContext } from "../../../components/FieldError";
import { Screen } from "../../../components/Screen";
import { spacing } from "../../../theme";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { validateDraftBody } from "../draftValidation";
import { useErrorScrolling } from "../hooks/useErrorScrolling";
import type { WizardDraft } from "../hooks/useWizardDraft";
import { BodyFooter } from "./BodyFooter";
import { BodyForm } from "./BodyForm";
import { DraftMenu } from "./DraftMenu";
import { PatientHeader } from "./PatientHeader";
import { ReplacementNotice } from "./ReplacementNotice";

type Props = {
  draft: WizardDraft;
  submitLabel: string;
  /** Called only for a body that can be issued. */
  onSubmit: () => void;
  onDiscarded: () => void;
};

export const BodyStep = memo(function BodyStep({
  draft,
  submitLabel,
  onSubmit,
  onDiscarded,
}: Props): ReactElement {
  const { typeLabel, saveStatus, actions, context, original } = draft;
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  function submitBody(body: DocumentBody): void {
    Keyboard.dismiss();
    setShowsAllErrors(true);
    const [firstMessage] = Object.values(validateDraftBody(body, context, original));
    if (firstMessage) scrollToFirstError(firstMessage);
    else onSubmit();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <PatientHeader
          title={typeLabel}
          context={context}
          saveStatus={saveStatus}
          action={<DraftMenu draft={draft} onDiscarded={onDiscarded} />}
        />
      }
      footer={<BodyFooter draft={draft} label={submitLabel} onSubmit={submitBody} />}
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <ArchivedPatientNotice patient={context.patient} />
        {original && (
          <ReplacementNotice
            original={original}
            onUnlink={() => actions.updateDraft(() => ({ replacesId: null }))}
          />
        )}
        <FieldErrorContext value={registerErrorView}>
          <BodyForm draft={draft} showsAllErrors={showsAllErrors} />
        </FieldErrorContext>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
