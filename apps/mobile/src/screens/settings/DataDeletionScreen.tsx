import { passwordConfirmationSchema, PURGE_DELAY_DAYS } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { AlertCard } from "../../components/AlertCard";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { RequestErrorCard } from "../../components/RequestErrorCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { PasswordField } from "../../features/auth/components/CredentialFields";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { ExportAllRecordsButton } from "../../features/recordExport/components/ExportAllRecordsButton";
import { requestDeletion } from "../../features/settings/requestDeletion";
import { useAppDispatch } from "../../store/hooks";

export function DataDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: createFormResolver(passwordConfirmationSchema),
    defaultValues: { password: "" },
  });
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
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          enterKeyHint="done"
        />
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
