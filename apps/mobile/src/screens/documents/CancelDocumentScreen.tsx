import { isolateDirection, joinParts } from "@rubrica/clinical/common";
import { cancelDocumentSchema } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { createFormResolver } from "../../api/createFormResolver";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { AlertCard } from "../../components/AlertCard";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { FormTextField } from "../../components/FormTextField";
import { RequestErrorCard } from "../../components/RequestErrorCard";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { CancellationEffects } from "../../features/documentDetail/components/CancellationEffects";
import { useCancelDocumentMutation } from "../../features/documents/api";
import type { MainScreenProps } from "../../types/navigation";

const COMMON_REASONS = ["Issued by mistake", "Wrong patient", "Treatment changed"];

export function CancelDocumentScreen({
  route,
  navigation,
}: MainScreenProps<"CancelDocument">): ReactElement {
  const { documentId, type, label, patientName } = route.params;
  const [cancelDocument, { error, isLoading }] = useCancelDocumentMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: createFormResolver(cancelDocumentSchema),
    defaultValues: { reason: "" },
  });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const submitCancellation = form.handleSubmit(async ({ reason }) => {
    const result = await cancelDocument({ id: documentId, reason, idempotencyKey });
    if (result.error || !navigation.isFocused()) return;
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
          isLoading={isLoading}
          onPress={submitCancellation}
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
      <RequestErrorCard error={error} onRetry={submitCancellation} />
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
