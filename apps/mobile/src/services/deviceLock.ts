import * as LocalAuthentication from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { t } from "i18next";

/** "invalidated" means that the enrolled fingerprints or faces changed, which destroys the secret. */
type SigningSecretResult =
  { status: "read"; signingSecret: string } | { status: "refused" | "invalidated" };

export type DeviceLock = {
  /** True when biometrics are enrolled, allowed for this app and strong enough to guard a secret. */
  hasBiometrics(): boolean;
  /** True when the phone cannot tell, so that an error never opens the app. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the phone's own prompt: biometrics, with its passcode as the fallback. */
  confirmDeviceOwner(promptMessage: string): Promise<boolean>;
  /** Resolves to false when the user refuses the prompt or the phone cannot guard the secret. */
  saveSigningSecret(signingSecret: string, promptMessage: string): Promise<boolean>;
  readSigningSecret(promptMessage: string): Promise<SigningSecretResult>;
  deleteSigningSecret(): Promise<void>;
};

const SECRET_NAME = "rubrica.signingSecret";

const SECRET_OPTIONS: SecureStore.SecureStoreOptions = {
  requireAuthentication: true,
  // expo-secure-store needs a `keychainService` that unauthenticated entries do not share.
  keychainService: "rubrica.biometrics",
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

function deleteSigningSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(SECRET_NAME, SECRET_OPTIONS);
}

export const expoDeviceLock: DeviceLock = {
  hasBiometrics: () => SecureStore.canUseBiometricAuthentication(),

  async hasScreenLock() {
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync().catch(() => null);
    return securityLevel !== LocalAuthentication.SecurityLevel.NONE;
  },

  async confirmDeviceOwner(promptMessage) {
    // The library's default `cancelLabel` is English on every phone.
    const options = { promptMessage, cancelLabel: t("actions.cancel") };
    const result = await LocalAuthentication.authenticateAsync(options).catch(() => null);
    return result?.success ?? false;
  },

  async saveSigningSecret(signingSecret, promptMessage) {
    try {
      // iOS would update an existing entry and keep its outdated access control.
      await deleteSigningSecret();
      await SecureStore.setItemAsync(SECRET_NAME, signingSecret, {
        ...SECRET_OPTIONS,
        authenticationPrompt: promptMessage,
      });
      return true;
    } catch {
      return false;
    }
  },

  async readSigningSecret(promptMessage) {
    try {
      const signingSecret = await SecureStore.getItemAsync(SECRET_NAME, {
        ...SECRET_OPTIONS,
        authenticationPrompt: promptMessage,
      });
      return signingSecret ? { status: "read", signingSecret } : { status: "invalidated" };
    } catch {
      return { status: "refused" };
    }
  },

  deleteSigningSecret,
};
