import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { FieldErrorContext } from "../../../components/FieldError";
import { RequestErrorCard } from "../../../components/RequestErrorCard";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { showToast } from "../../../components/Toast";
import { useLeaveGuard } from "../../../components/useLeaveGuard";
import { spacing } from "../../../theme";
import { useErrorScrolling } from "../../wizard/hooks/useErrorScrolling";
import type { EditStatus } from "../hooks/useEditedValues";
import { DeleteRecordButton, type RecordDeletion } from "./DeleteRecordButton";

type Props = EditStatus & {
  recordLabel: "Template" | "Protocol";
  subtitle?: string;
  /** Called only for valid values. Rejects with the request's error. */
  onSave: () => Promise<void>;
  /** Null for a record that is not saved yet. */
  deletion: RecordDeletion | null;
  children: ReactNode;
};

/** The screen around a template or protocol form: save, delete and the leave guard. */
export function RecordEditorFrame({
  recordLabel,
  subtitle,
  isDirty,
  revealErrors,
  onSave,
  deletion,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { confirmationSheet, allowLeaving } = useLeaveGuard(isDirty);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();
  const [saveRequest, setSaveRequest] = useState<{ isLoading?: boolean; error?: unknown }>({});
  const recordName = recordLabel.toLowerCase();

  function closeEditor(toastMessage: string): void {
    showToast(toastMessage);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveRecord(): Promise<void> {
    Keyboard.dismiss();
    const [firstMessage] = Object.values(revealErrors());
    if (firstMessage) return scrollToFirstError(firstMessage);
    setSaveRequest({ isLoading: true });
    try {
      await onSave();
      closeEditor(`${recordLabel} saved`);
    } catch (error) {
      setSaveRequest({ error });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={deletion ? `Edit ${recordName}` : `New ${recordName}`}
          subtitle={subtitle}
          action={
            deletion && (
              <DeleteRecordButton
                {...deletion}
                recordName={recordName}
                onDeleted={() => closeEditor(`${recordLabel} deleted`)}
              />
            )
          }
        />
      }
      footer={
        <>
          <RequestErrorCard error={saveRequest.error} onRetry={saveRecord} />
          <Button
            label={`Save ${recordName}`}
            isLoading={saveRequest.isLoading}
            onPress={saveRecord}
          />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
      </View>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
