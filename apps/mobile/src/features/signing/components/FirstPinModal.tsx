import { passwordConfirmationSchema } from "@rubrica/clinical/accounts";
import { use, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("signing");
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
      aria-label={t("firstPin.title")}
      onShow={() => setIsAwaitingDismissal(CLOSES_ASYNCHRONOUSLY)}
      onDismiss={() => setIsAwaitingDismissal(false)}
      onRequestClose={onClose}
    >
      <Screen
        header={
          <ScreenHeader
            title={t("firstPin.title")}
            subtitle={t("firstPin.subtitle")}
            onBack={onClose}
          />
        }
        footer={<SubmitButton label={t("firstPin.submit")} submission={submission} />}
      >
        <AppText>{t("firstPin.explanation")}</AppText>
        <FormProvider {...form}>
          <Card>
            <NewPinFields />
            <PasswordField
              control={form.control}
              name="password"
              hint={t("firstPin.passwordHint")}
            />
          </Card>
        </FormProvider>
      </Screen>
    </Modal>
  );
}
