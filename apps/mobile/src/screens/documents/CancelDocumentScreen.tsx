import { isolateDirection, joinParts } from "@rubrica/clinical/common";
import { cancelDocumentSchema } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { Button } from "../../components/buttons/Button";
import { Chip } from "../../components/buttons/Chip";
import { AlertCard } from "../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { Row } from "../../components/primitives/Row";
import { CancellationEffects } from "../../features/documentDetail/components/CancellationEffects";
import { useCancelDocumentMutation } from "../../features/documents/api";
import { FormTextField } from "../../forms/FormTextField";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useLeaveGuard } from "../../forms/useLeaveGuard";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { MainScreenProps } from "../../types/navigation";

const COMMON_REASONS = ["Issued by mistake", "Wrong patient", "Treatment changed"];

export function CancelDocumentScreen({
  route,
  navigation,
}: MainScreenProps<"CancelDocument">): ReactElement {
  const { documentId, type, label, patientName } = route.params;
  const [cancelDocument] = useCancelDocumentMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(cancelDocumentSchema, { reason: "" });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const { submitForm, isSubmitting, error } = useFormSubmission(form, async ({ reason }) => {
    await cancelDocument({ id: documentId, reason, idempotencyKey }).unwrap();
    if (!navigation.isFocused()) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Cancel this document?"
          subtitle={joinParts([isolateDirection(patientName), label])}
        />
      }
      footer={
        <Button
          variant="danger"
          label="Cancel document"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="Kept in the history. The patient's link does not show it."
          returnKeyType="done"
        />
        <Row wrap>
          {COMMON_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Card>
      <RequestErrorCard error={error} onRetry={submitForm} />
      {type === "prescription" && <CancellationEffects documentId={documentId} />}
      <AlertCard
        tone="warning"
        title="This cannot be undone"
        message="The patient's link and the verification page will show the cancellation. No message goes out, so tell the patient if they already have a copy."
      />
      {confirmationSheet}
    </Screen>
  );
}
