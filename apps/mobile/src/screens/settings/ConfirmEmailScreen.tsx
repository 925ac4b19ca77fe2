import { challengeAnswerSchema } from "@rubrica/clinical/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIdempotencyKey } from "../../api/useIdempotencyKey";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { NewCodeButton } from "../../features/auth/components/NewCodeButton";
import { useConfirmEmailChangeMutation } from "../../features/settings/api";
import { EmailCodeField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import type { MainScreenProps } from "../../types/navigation";

const formSchema = challengeAnswerSchema.omit({ challengeId: true });

export function ConfirmEmailScreen({
  navigation,
  route,
}: MainScreenProps<"ConfirmEmail">): ReactElement {
  const { t } = useTranslation("settings");
  const { challengeId, email } = route.params;
  const [confirmEmailChange] = useConfirmEmailChangeMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useSchemaForm(formSchema, { code: "" });
  const submission = useFormSubmission(form, async ({ code }) => {
    await confirmEmailChange({ challengeId, code, idempotencyKey }).unwrap();
    showToast(t("email.saved"));
    navigation.popTo("Settings");
  });

  return (
    <Screen
      header={<ScreenHeader title={t("email.title")} subtitle={t("email.secondStep")} />}
      footer={<SubmitButton label={t("email.submit")} submission={submission} />}
    >
      <Card>
        <EmailCodeField control={form.control} name="code" hint={t("email.codeHint", { email })} />
      </Card>
      <NewCodeButton challengeId={challengeId} onSent={() => form.resetField("code")} />
    </Screen>
  );
}
