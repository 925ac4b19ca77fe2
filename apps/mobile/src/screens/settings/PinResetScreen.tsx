import { zodResolver } from "@hookform/resolvers/zod";
import { emailCodeSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { EmailCodeField } from "../../features/auth/components/CredentialFields";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { SubmitButton } from "../../features/auth/components/SubmitButton";
import { useFormSubmission } from "../../features/auth/hooks/useFormSubmission";
import { useResetPinMutation } from "../../features/signing/api";
import { NewPinFields, newPinSchema } from "../../features/signing/components/NewPinFields";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

const formSchema = newPinSchema.safeExtend({ code: emailCodeSchema });

export function PinResetScreen({ navigation, route }: MainScreenProps<"PinReset">): ReactElement {
  const { challengeId } = route.params;
  const { email } = useProfessional();
  const [resetPin] = useResetPinMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "", pin: "", repeatedPin: "" },
  });
  const submission = useFormSubmission(form, async ({ code, pin }) => {
    await resetPin({ challengeId, code, pin, idempotencyKey }).unwrap();
    showToast("PIN saved.");
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title="Reset PIN" subtitle="Step 2 of 2" />}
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
