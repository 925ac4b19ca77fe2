import { useState, type ReactElement } from "react";
import { BackHandler } from "react-native";
import { Overlay } from "../../../components/sheets/Overlay";
import { PinRecovery } from "../../signing/components/PinRecovery";
import { UnlockPrompt } from "./UnlockPrompt";

type Props = { onUnlock: () => void };

export function LockScreen({ onUnlock }: Props): ReactElement {
  const [isRecoveringPin, setIsRecoveringPin] = useState(false);

  function handleBack(): void {
    if (isRecoveringPin) setIsRecoveringPin(false);
    else BackHandler.exitApp();
  }

  return (
    <Overlay label="Lock screen" onRequestClose={handleBack}>
      {isRecoveringPin ? (
        <PinRecovery onSaved={onUnlock} onCancel={handleBack} />
      ) : (
        <UnlockPrompt onUnlock={onUnlock} onForgotPin={() => setIsRecoveringPin(true)} />
      )}
    </Overlay>
  );
}
