import { passwordConfirmationSchema, pinSchema } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/Toast";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Card } from "../../components/primitives/Card";
import { useSetPinMutation } from "../../features/signing/api";
import { NewPinFields, newPinSchema } from "../../features/signing/components/NewPinFields";
import { PasswordField, PinField } from "../../forms/CredentialFields";
import { SubmitButton } from "../../forms/SubmitButton";
import { useFormSubmission } from "../../forms/useFormSubmission";
import { useSchemaForm } from "../../forms/useSchemaForm";
import { useProfessional } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function PinScreen({ navigation }: MainScreenProps<"Pin">): ReactElement {
  const { t } = useTranslation("settings");
  const professional = useProfessional();
  // Fixed at mount: a first PIN whose response was lost must be retried with the same fields.
  const [hasPin] = useState(professional.hasPin);
  const [setPin] = useSetPinMutation();
  const formSchema = newPinSchema.safeExtend({
    ...passwordConfirmationSchema.shape,
    currentPin: hasPin ? pinSchema : pinSchema.optional(),
  });
  const form = useSchemaForm(formSchema, { pin: "", repeatedPin: "", password: "" });
  const submission = useFormSubmission(form, async ({ pin, currentPin, password }) => {
    await setPin({ pin, currentPin, password }).unwrap();
    showToast(t("pin.saved"));
    navigation.goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={hasPin ? t("pin.changeTitle") : t("pin.setTitle")} />}
      footer={<SubmitButton label={t("pin.submit")} submission={submission} />}
    >
      <FormProvider {...form}>
        <Card>
          {hasPin && (
            <PinField
              control={form.control}
              name="currentPin"
              label={t("pin.currentPin")}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus("pin")}
            />
          )}
          <NewPinFields />
          <PasswordField
            control={form.control}
            name="password"
            onSubmitEditing={submission.submitForm}
          />
        </Card>
      </FormProvider>
      {hasPin && (
        <Button
          variant="link"
          label={t("pin.forgotPin")}
          onPress={() => navigation.replace("PinRecovery")}
        />
      )}
    </Screen>
  );
}
