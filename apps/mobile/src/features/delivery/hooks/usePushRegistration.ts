import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useDeviceServices } from "../../../services/deviceServices";
import type { PushService } from "../../../services/pushService";
import { useIsOffline, useProfessional } from "../../../store/hooks";
import { useSavePushTokenMutation } from "../api";

/** The push service once its token is stored. Null when there is none, or it is off or denied. */
export function usePushRegistration(): PushService | null {
  const { push } = useDeviceServices();
  const { notificationsEnabled } = useProfessional();
  const isOffline = useIsOffline();
  const [savePushToken] = useSavePushTokenMutation();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    if (!push || !notificationsEnabled || isRegistered || isOffline) return;

    async function registerDevice(service: PushService): Promise<void> {
      const token = await service.register();
      if (!token) return;
      await savePushToken({ token, platform: Platform.OS }).unwrap();
      setIsRegistered(true);
    }
    // After a failure, polling still delivers every event.
    registerDevice(push).catch(() => {});
  }, [push, notificationsEnabled, isRegistered, isOffline, savePushToken]);

  return notificationsEnabled && isRegistered ? push : null;
}
