import type { Localized } from "@rubrica/clinical/common";
import { getLanguage } from "../../apps/mobile/src/i18n/language";
import type { DeviceLock } from "../../apps/mobile/src/services/deviceLock";
import { browserSecretStore } from "./browserSecretStore";

const SECRET_NAME = "signingSecret";

/** Set `localStorage.deviceLock` to "biometrics" or "none" to simulate another kind of phone. */
function getLockKind(): string {
  return localStorage.getItem("deviceLock") ?? "passcode";
}

function showPrompt(promptMessage: string): boolean {
  const explanation: Localized = {
    en: `This stands in for the phone's ${getLockKind()}. OK passes and Cancel refuses.`,
    "pt-BR": "Isto simula o bloqueio do celular. OK aceita e Cancelar recusa.",
  };
  return window.confirm(`${promptMessage}\n\n${explanation[getLanguage()]}`);
}

export const browserDeviceLock: DeviceLock = {
  hasBiometrics: () => getLockKind() === "biometrics",
  hasScreenLock: async () => getLockKind() !== "none",
  confirmDeviceOwner: async (promptMessage) => showPrompt(promptMessage),

  async saveSigningSecret(signingSecret) {
    await browserSecretStore.setSecret(SECRET_NAME, signingSecret);
    return true;
  },

  async readSigningSecret(promptMessage) {
    const signingSecret = await browserSecretStore.getSecret(SECRET_NAME);
    if (!signingSecret) return { status: "invalidated" };
    return showPrompt(promptMessage) ? { status: "read", signingSecret } : { status: "refused" };
  },

  deleteSigningSecret: () => browserSecretStore.deleteSecret(SECRET_NAME),
};
