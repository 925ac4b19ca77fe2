import { useEffect, useState, type ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useDeviceServices } from "../../../services/deviceServices";
import { useIsOffline } from "../../../store/hooks";

type Props = {
  promptMessage: string;
  onUnlock: () => void;
  /** Shown beside the PIN pad, which may still work. */
  isAlternative?: boolean;
};

/** Unlocks with the phone's own biometrics or passcode, when no PIN can be checked. */
export function DeviceUnlock({
  promptMessage,
  onUnlock,
  isAlternative,
}: Props): ReactElement | null {
  const { deviceLock } = useDeviceServices();
  const isOffline = useIsOffline();
  const [hasScreenLock, setHasScreenLock] = useState<boolean | null>(null);

  useEffect(() => {
    void deviceLock.hasScreenLock().then(setHasScreenLock);
  }, [deviceLock]);

  async function unlockWithDevice(): Promise<void> {
    if (await deviceLock.confirmDeviceOwner(promptMessage)) onUnlock();
  }

  if (hasScreenLock === null) return null;
  if (isAlternative) {
    return hasScreenLock ? (
      <AlertCard
        tone="warning"
        title="Rubrica is slow to answer"
        message="This phone's own lock works too."
      >
        <Button compact icon="lock-open-outline" label="Unlock" onPress={unlockWithDevice} />
      </AlertCard>
    ) : null;
  }
  if (!hasScreenLock) {
    return (
      <AlertCard
        tone="warning"
        title="Connect to unlock"
        message="Your PIN is never kept on this phone, so it cannot be checked offline. To unlock offline in future, set a screen lock in the phone's settings."
      />
    );
  }
  return (
    <Card title={isOffline ? "You are offline" : undefined}>
      <AppText>Use the fingerprint, face or passcode that unlocks this phone.</AppText>
      <Button icon="lock-open-outline" label="Unlock" onPress={unlockWithDevice} />
    </Card>
  );
}
