import { passwordConfirmationSchema } from "@rubrica/clinical/accounts";
import { use, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Modal, Platform } from "react-native";
import { createFormResolver } from "../../../api/createFormResolver";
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
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { pin: "", repeatedPin: "", password: "" },
  });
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
