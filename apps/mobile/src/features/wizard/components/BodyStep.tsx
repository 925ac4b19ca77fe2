import { applyBodyChanges, type DocumentBody } from "@rubrica/clinical/documents";
import { getBodyTypeLabel } from "@rubrica/clinical/templates";
import { useCallback, useMemo, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { FieldErrorContext } from "../../../components/FieldError";
import { Screen } from "../../../components/Screen";
import { spacing } from "../../../theme";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { ArchivedPatientNotice } from "../../patients/components/ArchivedPatientNotice";
import { StartFromBar } from "../../templates/components/StartFromBar";
import { useBodyErrors } from "../hooks/useBodyErrors";
import { useErrorScrolling } from "../hooks/useErrorScrolling";
import type { WizardDraft } from "../hooks/useWizardDraft";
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

export function BodyStep({ draft, submitLabel, onSubmit, onDiscarded }: Props): ReactElement {
  const { entry, saveStatus, actions, context, original } = draft;
  const { body, patientId, replacesId } = entry.content;
  const { visibleErrors, revealAllErrors } = useBodyErrors(body, context, original);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  const target = useMemo(
    () => ({ patientId, replacesId, context }),
    [patientId, replacesId, context],
  );
  const changeBody = useCallback(
    (changes: Partial<DocumentBody>) =>
      actions.updateDraft((content) => ({ body: applyBodyChanges(content.body, changes) })),
    [actions],
  );

  function submitBody(): void {
    Keyboard.dismiss();
    const [firstMessage] = Object.values(revealAllErrors());
    if (firstMessage) scrollToFirstError(firstMessage);
    else onSubmit();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <PatientHeader
          title={getBodyTypeLabel(body)}
          context={context}
          saveStatus={saveStatus}
          action={<DraftMenu draft={draft} onDiscarded={onDiscarded} />}
        />
      }
      footer={
        <>
          {saveStatus === "failed" && (
            <AlertCard
              tone="danger"
              title={
                entry.rejection ? "This draft is only on this phone" : "This draft is not saved"
              }
              message={entry.rejection?.message ?? "Free some space on this phone, or connect."}
            />
          )}
          <Button label={submitLabel} onPress={submitBody} />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <ArchivedPatientNotice patient={context.patient} />
        {original && (
          <ReplacementNotice
            original={original}
            onUnlink={() => actions.updateDraft(() => ({ replacesId: null }))}
          />
        )}
        {!replacesId && (
          <StartFromBar
            body={body}
            context={context}
            onApply={(start) => actions.updateDraft(() => start)}
          />
        )}
        <FieldErrorContext value={registerErrorView}>
          <BodyEditor body={body} errors={visibleErrors} target={target} onChange={changeBody} />
        </FieldErrorContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
