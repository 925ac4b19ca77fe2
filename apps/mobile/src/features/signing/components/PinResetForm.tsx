import { emailCodeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { createFormResolver } from "../../../api/createFormResolver";
import { useIdempotencyKey } from "../../../api/useIdempotencyKey";
import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { showToast } from "../../../components/Toast";
import { EmailCodeField } from "../../auth/components/CredentialFields";
import { NewCodeButton } from "../../auth/components/NewCodeButton";
import { SubmitButton } from "../../auth/components/SubmitButton";
import { useFormSubmission } from "../../auth/hooks/useFormSubmission";
import { useResetPinMutation } from "../api";
import { NewPinFields, newPinSchema } from "./NewPinFields";
import { useProfessional } from "../../../store/hooks";

const formSchema = newPinSchema.safeExtend({ code: emailCodeSchema });

type Props = { challengeId: string; onSaved: () => void; onCancel: () => void };

export function PinResetForm({ challengeId, onSaved, onCancel }: Props): ReactElement {
  const { email } = useProfessional();
  const [resetPin] = useResetPinMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { code: "", pin: "", repeatedPin: "" },
  });
  const submission = useFormSubmission(form, async ({ code, pin }) => {
    await resetPin({ challengeId, code, pin, idempotencyKey }).unwrap();
    onSaved();
    showToast("PIN saved.");
  });

  return (
    <Screen
      header={<ScreenHeader title="Reset PIN" subtitle="Step 2 of 2" onBack={onCancel} />}
      footer={<SubmitButton label="Save PIN" submission={submission} />}
    >
      <FormProvider {...form}>
        <Card>
          <EmailCodeField
            control={form.control}
            name="code"
            label="Code"
            hint={`Sent to ${email}.`}
          />
          <NewPinFields />
        </Card>
      </FormProvider>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </Screen>
  );
}
