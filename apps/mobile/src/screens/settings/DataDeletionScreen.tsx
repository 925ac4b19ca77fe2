import { passwordConfirmationSchema, PURGE_DELAY_DAYS } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/buttons/Button";
import { AlertCard } from "../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { Card } from "../../components/primitives/Card";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { ExportAllRecordsButton } from "../../features/recordExport/components/ExportAllRecordsButton";
import { requestDeletion } from "../../features/settings/requestDeletion";
import { PasswordField } from "../../forms/CredentialFields";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useAppDispatch } from "../../store/hooks";

export function DataDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSchemaForm(passwordConfirmationSchema, { password: "" });
  const submission = useFormSubmission(form, async (values) => {
    setIsConfirming(false);
    await dispatch(requestDeletion(values));
  });

  return (
    <Screen header={<ScreenHeader title="Request data deletion" />}>
      <Card title="Export your records first">
        <AppText variant="secondary">
          The request locks your account at once, so this is your last chance to take a copy.
        </AppText>
        <ExportAllRecordsButton />
      </Card>
      <Card title="What happens to your data">
        <AlertCard
          tone="warning"
          title={`Deleted after ${PURGE_DELAY_DAYS} days`}
          message="Your profile and sign-in, patient records, notes, medicine lists, drafts, templates and protocols. This phone is cleared now, including work that has not synced."
        />
        <AlertCard
          tone="primary"
          title="Kept for the legal retention period"
          message="Issued documents, exactly as signed, with what is needed for patients to open their links and for pharmacies to check their codes."
        />
      </Card>
      <Card>
        <PasswordField control={form.control} name="password" />
        <RequestErrorCard error={submission.error} onRetry={submission.submitForm} />
        <Button
          variant="danger"
          label="Request deletion"
          isLoading={submission.isSubmitting}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete your data?"
          message="You will be signed out on every phone and cannot sign in again. This cannot be undone."
          confirmLabel="Delete my data"
          onConfirm={submission.submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
