import { isolateDirection, joinParts } from "@rubrica/clinical/common";
import { cancelDocumentSchema } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

const COMMON_REASON_KEYS = ["mistake", "wrongPatient", "treatmentChanged"] as const;

export function CancelDocumentScreen({
  route,
  navigation,
}: MainScreenProps<"CancelDocument">): ReactElement {
  const { t } = useTranslation("documentDetail");
  const { documentId, type, label, patientName } = route.params;
  const { documentLanguage } = useProfessional();
  const [cancelDocument] = useCancelDocumentMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(cancelDocumentSchema, { reason: "" });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(form.formState.isDirty);
  // The reason prints in an exported record, so it follows the document language.
  const commonReasons = COMMON_REASON_KEYS.map((key) =>
    t(`cancelReasons.${key}`, { lng: documentLanguage }),
  );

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
          title={t("cancelScreen.title")}
          subtitle={joinParts([isolateDirection(patientName), label])}
        />
      }
      footer={
        <Button
          variant="danger"
          label={t("cancelScreen.submit")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t("cancelScreen.reason")}
          hint={t("cancelScreen.reasonHint")}
          returnKeyType="done"
        />
        <Row wrap>
          {commonReasons.map((reason) => (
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
        title={t("cancelScreen.warningTitle")}
        message={t("cancelScreen.warningMessage")}
      />
      {confirmationSheet}
    </Screen>
  );
}
