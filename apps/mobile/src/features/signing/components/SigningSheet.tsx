import { useNavigation } from "@react-navigation/native";
import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Spinner } from "../../../components/primitives/Spinner";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { CredentialPrompt } from "./CredentialPrompt";
import { FirstPinModal } from "./FirstPinModal";

type Props = {
  title: string;
  /** The sheet shows an error that this throws. The caller unmounts the sheet on success. */
  onSign: (credential: SigningCredential) => Promise<void>;
  onClose: () => void;
};

export function SigningSheet({ title, onSign, onClose }: Props): ReactElement {
  const { t } = useTranslation("signing");
  const navigation = useNavigation<MainNavigation>();
  const { hasPin } = useProfessional();
  // Fixed at mount: `hasPin` turns true before the modal has closed.
  const [isSettingPin, setIsSettingPin] = useState(!hasPin);
  const firstSigning = useRetryableTask(onSign);

  function signWithFirstPin(pin: string): void {
    setIsSettingPin(false);
    void firstSigning.runTask({ pin });
  }

  function openPinRecovery(): void {
    onClose();
    navigation.navigate("PinRecovery");
  }

  if (isSettingPin) return <FirstPinModal onPinSaved={signWithFirstPin} onClose={onClose} />;

  if (firstSigning.isRunning || firstSigning.error) {
    return (
      <Sheet title={title} subtitle={t("signingSheet.pinSaved")} onClose={onClose}>
        {firstSigning.isRunning && <Spinner label={t("signingSheet.progress")} />}
        <RequestErrorCard error={firstSigning.error} onRetry={firstSigning.retryTask} />
      </Sheet>
    );
  }

  return (
    <Sheet disableContentDrag title={title} subtitle={t("signingSheet.subtitle")} onClose={onClose}>
      <CredentialPrompt promptMessage={title} onSubmit={onSign} />
      <Button variant="link" label={t("signingSheet.forgotPin")} onPress={openPinRecovery} />
    </Sheet>
  );
}
