import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("lock");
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
        title={t("deviceUnlock.slowTitle")}
        message={t("deviceUnlock.slowMessage")}
      >
        <Button
          compact
          icon="lock-open-outline"
          label={t("deviceUnlock.unlock")}
          onPress={unlockWithDevice}
        />
      </AlertCard>
    ) : null;
  }
  if (!hasScreenLock) {
    return (
      <AlertCard
        tone="warning"
        title={t("deviceUnlock.noScreenLockTitle")}
        message={t("deviceUnlock.noScreenLockMessage")}
      />
    );
  }
  return (
    <Card title={isOffline ? t("deviceUnlock.offlineTitle") : undefined}>
      <AppText>{t("deviceUnlock.instruction")}</AppText>
      <Button
        icon="lock-open-outline"
        label={t("deviceUnlock.unlock")}
        onPress={unlockWithDevice}
      />
    </Card>
  );
}
