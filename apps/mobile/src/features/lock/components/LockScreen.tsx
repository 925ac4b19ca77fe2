import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useEffect, useState, type ReactElement } from "react";
import { BackHandler, Platform } from "react-native";
import { Button } from "../../../components/Button";
import { useIsOffline, useProfessional } from "../../../store/hooks";
import { SignOutSheet } from "../../auth/components/SignOutSheet";
import { useUnlockWithPinMutation } from "../../signing/api";
import { CredentialPrompt } from "../../signing/components/CredentialPrompt";
import { DeviceUnlock } from "./DeviceUnlock";
import { LockLayout } from "./LockLayout";

const PROMPT_MESSAGE = "Unlock Rubrica";

type Props = { onUnlock: () => void };

export function LockScreen({ onUnlock }: Props): ReactElement {
  const professional = useProfessional();
  const isOffline = useIsOffline();
  const [unlockWithPin] = useUnlockWithPinMutation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const canCheckPin = professional.hasPin && !isOffline;

  // Android's back button would otherwise pop the hidden screens.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // Reading the signing secret already required biometrics, so only a PIN goes to the server.
  async function unlockWithCredential({ pin }: SigningCredential): Promise<void> {
    if (pin) await unlockWithPin(pin).unwrap();
    onUnlock();
  }

  return (
    <LockLayout
      title={canCheckPin ? "Enter your PIN" : "Rubrica is locked"}
      professionalName={professional.name}
    >
      {canCheckPin ? (
        <CredentialPrompt promptMessage={PROMPT_MESSAGE} onSubmit={unlockWithCredential} />
      ) : (
        <DeviceUnlock promptMessage={PROMPT_MESSAGE} onUnlock={onUnlock} />
      )}
      <Button
        variant="link"
        label={canCheckPin ? "Forgot PIN? Sign in again" : "Sign out"}
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </LockLayout>
  );
}
