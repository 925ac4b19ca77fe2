import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Row } from "../../../components/primitives/Row";
import { useIsOffline, useProfessional } from "../../../store/hooks";
import { SignOutSheet } from "../../auth/components/SignOutSheet";
import { useGetProfileQuery } from "../../auth/profileApi";
import { useUnlockWithPinMutation } from "../../signing/api";
import { CredentialPrompt } from "../../signing/components/CredentialPrompt";
import { useHasTimedOut } from "../hooks/useHasTimedOut";
import { DeviceUnlock } from "./DeviceUnlock";
import { LockLayout } from "./LockLayout";

const RESPONSE_TIMEOUT_MS = 2000;

type Props = { onUnlock: () => void; onForgotPin: () => void };

export function UnlockPrompt({ onUnlock, onForgotPin }: Props): ReactElement {
  const { t } = useTranslation("lock");
  const professional = useProfessional();
  const isOffline = useIsOffline();
  // Finds a hanging network, or a revoked session, before any PIN is typed.
  const profileQuery = useGetProfileQuery();
  const [unlockWithPin, pinRequest] = useUnlockWithPinMutation();
  const isApiSlow = useHasTimedOut(
    profileQuery.isFetching || pinRequest.isLoading,
    RESPONSE_TIMEOUT_MS,
  );
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const canCheckPin = professional.hasPin && !isOffline;

  // Reading the signing secret already required biometrics, so only a PIN goes to the server.
  async function unlockWithCredential({ pin }: SigningCredential): Promise<void> {
    if (pin) await unlockWithPin(pin).unwrap();
    onUnlock();
  }

  return (
    <LockLayout
      title={canCheckPin ? t("lockScreen.pinTitle") : t("lockScreen.lockedTitle")}
      professionalName={professional.name}
    >
      {(!canCheckPin || isApiSlow) && (
        <DeviceUnlock
          isAlternative={canCheckPin}
          promptMessage={t("lockScreen.devicePrompt")}
          onUnlock={onUnlock}
        />
      )}
      {canCheckPin && (
        <CredentialPrompt
          promptMessage={t("lockScreen.devicePrompt")}
          onSubmit={unlockWithCredential}
        />
      )}
      <Row>
        {canCheckPin && (
          <Button grow variant="link" label={t("lockScreen.forgotPin")} onPress={onForgotPin} />
        )}
        <Button
          grow
          variant="link"
          label={t("lockScreen.signOut")}
          onPress={() => setIsSignOutOpen(true)}
        />
      </Row>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </LockLayout>
  );
}
