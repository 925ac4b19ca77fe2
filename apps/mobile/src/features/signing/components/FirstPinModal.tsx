import { zodResolver } from "@hookform/resolvers/zod";
import { passwordConfirmationSchema, type SigningCredential } from "@rubrica/clinical/accounts";
import { use, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Modal } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SheetsHiddenContext } from "../../../components/Sheet";
import { PasswordField } from "../../auth/components/CredentialFields";
import { SubmitButton } from "../../auth/components/SubmitButton";
import { useFormSubmission } from "../../auth/hooks/useFormSubmission";
import { useSetPinMutation } from "../api";
import { NewPinFields, newPinSchema } from "./NewPinFields";

const TITLE = "Set your signing PIN";
const formSchema = newPinSchema.safeExtend(passwordConfirmationSchema.shape);

type Props = { onSign: (credential: SigningCredential) => Promise<void>; onClose: () => void };

/** Sets the first PIN and signs with it. The screen that holds the draft stays mounted beneath. */
export function FirstPinModal({ onSign, onClose }: Props): ReactElement {
  const isHidden = use(SheetsHiddenContext);
  const [setPin] = useSetPinMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { pin: "", repeatedPin: "", password: "" },
  });
  const submission = useFormSubmission(form, async ({ pin, password }) => {
    await setPin({ pin, password }).unwrap();
    await onSign({ pin });
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isHidden}
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <Screen
        header={<ScreenHeader title={TITLE} subtitle="Your draft is saved" onBack={onClose} />}
        footer={<SubmitButton label="Set PIN and sign" submission={submission} />}
      >
        <AppText>The PIN signs documents in your name and unlocks Rubrica.</AppText>
        <FormProvider {...form}>
          <Card>
            <NewPinFields />
            <PasswordField
              control={form.control}
              name="password"
              label="Password"
              hint="The one you sign in with, to confirm it is you."
              enterKeyHint="done"
            />
          </Card>
        </FormProvider>
      </Screen>
    </Modal>
  );
}
