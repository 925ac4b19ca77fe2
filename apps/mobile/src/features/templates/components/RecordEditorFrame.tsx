import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import type { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { spacing } from "../../../theme";
import type { EditStatus } from "../hooks/useEditedValues";
import type { RecordType, SaveConflict } from "../hooks/useRecordSave";
import { DeleteRecordButton, type RecordDeletion } from "./DeleteRecordButton";
import { SaveConflictSheet } from "./SaveConflictSheet";

type Props = EditStatus & {
  recordType: RecordType;
  subtitle?: string;
  /** Shown above the save button. */
  status?: string;
  errorScrolling: ReturnType<typeof useErrorScrolling>;
  /** Called only for valid values. Rejects with the request's error. */
  onSave: (overriddenConflict: SaveConflict | null) => Promise<SaveConflict | null>;
  /** Null for a record that is not saved yet. */
  deletion: RecordDeletion | null;
  children: ReactNode;
};

/** The screen around a template or protocol form: save, conflicts, delete and the leave guard. */
export function RecordEditorFrame({
  recordType,
  subtitle,
  status,
  errorScrolling,
  isDirty,
  revealErrors,
  onSave,
  deletion,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("templates");
  const navigation = useNavigation();
  const { confirmationSheet, allowLeaving } = useLeaveGuard(isDirty);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = errorScrolling;
  const [conflict, setConflict] = useState<SaveConflict | null>(null);
  const [saveRequest, setSaveRequest] = useState<{ isLoading?: boolean; error?: unknown }>({});

  function closeEditor(toastMessage: string): void {
    showToast(toastMessage);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveRecord(overriddenConflict: SaveConflict | null = null): Promise<void> {
    Keyboard.dismiss();
    setConflict(null);
    const [firstMessage] = Object.values(revealErrors());
    if (firstMessage) return scrollToFirstError(firstMessage);
    setSaveRequest({ isLoading: true });
    try {
      const newConflict = await onSave(overriddenConflict);
      if (!newConflict) return closeEditor(t(`${recordType}.saved`));
      setConflict(newConflict);
      setSaveRequest({});
    } catch (error) {
      setSaveRequest({ error });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={deletion ? t(`${recordType}.editTitle`) : t(`${recordType}.newTitle`)}
          subtitle={subtitle}
          action={
            deletion && (
              <DeleteRecordButton
                {...deletion}
                recordType={recordType}
                onDeleted={() => closeEditor(t(`${recordType}.deleted`))}
              />
            )
          }
        />
      }
      footer={
        <>
          <RequestErrorCard error={saveRequest.error} onRetry={saveRecord} />
          {status ? (
            <AppText variant="label" color="warning" role="status" style={styles.status}>
              {status}
            </AppText>
          ) : null}
          <Button
            label={t(`${recordType}.save`)}
            isLoading={saveRequest.isLoading}
            onPress={saveRecord}
          />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
      </View>
      {conflict && (
        <SaveConflictSheet
          recordType={recordType}
          conflict={conflict}
          onOverwrite={() => saveRecord(conflict)}
          onClose={() => setConflict(null)}
        />
      )}
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  status: { textAlign: "center" },
});
