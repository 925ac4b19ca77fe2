import { emailCodeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { showToast } from "../../../components/feedback/Toast";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Card } from "../../../components/primitives/Card";
import { EmailCodeField } from "../../../forms/CredentialFields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useProfessional } from "../../../store/hooks";
import { NewCodeButton } from "../../auth/components/NewCodeButton";
import { useResetPinMutation } from "../api";
import { NewPinFields, newPinSchema } from "./NewPinFields";

const formSchema = newPinSchema.safeExtend({ code: emailCodeSchema });

type Props = { challengeId: string; onSaved: () => void; onCancel: () => void };

export function PinResetForm({ challengeId, onSaved, onCancel }: Props): ReactElement {
  const { t } = useTranslation("signing");
  const { email } = useProfessional();
  const [resetPin] = useResetPinMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(formSchema, { code: "", pin: "", repeatedPin: "" });
  const submission = useFormSubmission(form, async ({ code, pin }) => {
    await resetPin({ challengeId, code, pin, idempotencyKey }).unwrap();
    onSaved();
    showToast(t("pinRecovery.saved"));
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("pinRecovery.title")}
          subtitle={t("pinRecovery.secondStep")}
          onBack={onCancel}
        />
      }
      footer={<SubmitButton label={t("pinRecovery.submit")} submission={submission} />}
    >
      <FormProvider {...form}>
        <Card>
          <EmailCodeField
            control={form.control}
            name="code"
            hint={t("pinRecovery.codeHint", { email })}
          />
          <NewPinFields />
        </Card>
      </FormProvider>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </Screen>
  );
}
