import { passwordConfirmationSchema } from "@rubrica/clinical/accounts";
import { use, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { Modal, Platform } from "react-native";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { SheetsHiddenContext } from "../../../components/sheets/Sheet";
import { PasswordField } from "../../../forms/CredentialFields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useSetPinMutation } from "../api";
import { NewPinFields, newPinSchema } from "./NewPinFields";

const TITLE = "Set your signing PIN";
const formSchema = newPinSchema.safeExtend(passwordConfirmationSchema.shape);

// An iOS modal is a view controller. Its screen must not be replaced until it has closed.
const CLOSES_ASYNCHRONOUSLY = Platform.OS === "ios";

type Props = {
  /** Called once the modal has closed. */
  onPinSaved: (pin: string) => void;
  onClose: () => void;
};

/** Sets the first PIN. The screen that holds the draft stays mounted beneath. */
export function FirstPinModal({ onPinSaved, onClose }: Props): ReactElement {
  const isHidden = use(SheetsHiddenContext);
  const [setPin] = useSetPinMutation();
  const [savedPin, setSavedPin] = useState<string | null>(null);
  const [isAwaitingDismissal, setIsAwaitingDismissal] = useState(CLOSES_ASYNCHRONOUSLY);
  const form = useSchemaForm(formSchema, { pin: "", repeatedPin: "", password: "" });
  const submission = useFormSubmission(form, async ({ pin, password }) => {
    await setPin({ pin, password }).unwrap();
    setSavedPin(pin);
  });

  const reportSavedPin = useEffectEvent(onPinSaved);
  useEffect(() => {
    if (savedPin && !isAwaitingDismissal) reportSavedPin(savedPin);
  }, [savedPin, isAwaitingDismissal]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={!isHidden && !savedPin}
      aria-label={TITLE}
      onShow={() => setIsAwaitingDismissal(CLOSES_ASYNCHRONOUSLY)}
      onDismiss={() => setIsAwaitingDismissal(false)}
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
              hint="The one you sign in with, to confirm it is you."
            />
          </Card>
        </FormProvider>
      </Screen>
    </Modal>
  );
}
