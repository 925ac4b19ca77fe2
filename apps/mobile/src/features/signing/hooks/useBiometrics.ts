import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { useDeviceServices } from "../../../services/deviceServices";
import { UNTRACKED } from "../../../store/baseApi";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { updatePreferences, type Preferences } from "../../../store/preferencesSlice";
import { subscribeToAppState } from "../../../utils/subscribeToAppState";
import { createSigningSecret } from "../api";

type Biometrics = {
  status: Preferences["biometrics"] | "unavailable";
  /** Rejects with the API's error when `pin` is wrong. */
  enableBiometrics(pin: string): Promise<void>;
  /** "undecided" offers biometrics again on the PIN pad; "declined" does not. */
  disableBiometrics(nextStatus: "undecided" | "declined"): Promise<void>;
  /** Resolves to null when the PIN must be used instead. */
  readSigningSecret(promptMessage: string): Promise<string | null>;
};

export function useBiometrics(): Biometrics {
  const { t } = useTranslation("signing");
  const dispatch = useAppDispatch();
  const { deviceLock } = useDeviceServices();
  const preference = useAppSelector((state) => state.preferences.biometrics);
  const hasBiometrics = useSyncExternalStore(subscribeToAppState, deviceLock.hasBiometrics);

  async function enableBiometrics(pin: string): Promise<void> {
    // An untracked request keeps the secret out of the Redux store.
    const request = dispatch(createSigningSecret.initiate(pin, UNTRACKED));
    const { signingSecret } = await request.unwrap();
    if (await deviceLock.saveSigningSecret(signingSecret, t("biometrics.enrolmentPrompt"))) {
      dispatch(updatePreferences({ biometrics: "enabled" }));
    } else {
      showToast(t("biometrics.enrolmentFailed"), "error");
    }
  }

  async function disableBiometrics(nextStatus: "undecided" | "declined"): Promise<void> {
    dispatch(updatePreferences({ biometrics: nextStatus }));
    await deviceLock.deleteSigningSecret();
  }

  async function readSigningSecret(promptMessage: string): Promise<string | null> {
    const result = await deviceLock.readSigningSecret(promptMessage);
    if (result.status === "invalidated") await disableBiometrics("undecided");
    return result.status === "read" ? result.signingSecret : null;
  }

  return {
    status: hasBiometrics ? preference : "unavailable",
    enableBiometrics,
    disableBiometrics,
    readSigningSecret,
  };
}
