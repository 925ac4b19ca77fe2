import {
  challengeAnswerSchema,
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
} from "@rubrica/clinical/accounts";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { Card } from "../../components/primitives/Card";
import { useVerifyEmailCodeMutation } from "../../features/auth/api";
import { AuthLayout } from "../../features/auth/components/AuthLayout";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { startSession } from "../../features/auth/sessionThunks";
import { EmailCodeField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useAppDispatch } from "../../store/hooks";
import type { AuthScreenProps } from "../../types/routes/account";

const formSchema = challengeAnswerSchema.omit({ challengeId: true });

export function EmailCodeScreen({ navigation, route }: AuthScreenProps<"EmailCode">): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { challengeId, email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyEmailCode] = useVerifyEmailCodeMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(formSchema, { code: "" });
  const submission = useFormSubmission(form, async ({ code }) => {
    const session = await verifyEmailCode({ challengeId, code, idempotencyKey }).unwrap();
    await dispatch(startSession(session));
  });

  const typedCode = useWatch({ control: form.control, name: "code" });
  const completeCode = emailCodeSchema.safeParse(typedCode).data;
  const submitCode = useEffectEvent(submission.submitForm);
  useEffect(() => {
    if (completeCode) submitCode();
  }, [completeCode]);

  return (
    <AuthLayout
      title={t("emailCode.title")}
      subtitle={t("emailCode.instruction", { email })}
      onBack={navigation.goBack}
    >
      <Card>
        <EmailCodeField
          control={form.control}
          name="code"
          hint={t("emailCode.lifetime", { minutes: EMAIL_CODE_LIFETIME_MINUTES })}
        />
        <SubmitButton label={t("common:actions.continue")} submission={submission} />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </AuthLayout>
  );
}
