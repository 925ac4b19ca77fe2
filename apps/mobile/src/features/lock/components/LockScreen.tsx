import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import { Overlay } from "../../../components/sheets/Overlay";
import { PinRecovery } from "../../signing/components/PinRecovery";
import { UnlockPrompt } from "./UnlockPrompt";

type Props = { onUnlock: () => void };

export function LockScreen({ onUnlock }: Props): ReactElement {
  const { t } = useTranslation("lock");
  const [isRecoveringPin, setIsRecoveringPin] = useState(false);

  function handleBack(): void {
    if (isRecoveringPin) setIsRecoveringPin(false);
    else BackHandler.exitApp();
  }

  return (
    <Overlay label={t("lockScreen.name")} onRequestClose={handleBack}>
      {isRecoveringPin ? (
        <PinRecovery onSaved={onUnlock} onCancel={handleBack} />
      ) : (
        <UnlockPrompt onUnlock={onUnlock} onForgotPin={() => setIsRecoveringPin(true)} />
      )}
    </Overlay>
  );
}
