import type { SecretStore } from "../../apps/mobile/src/services/secretStore";

export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(`secret/${key}`),
  setSecret: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  deleteSecret: async (key) => localStorage.removeItem(`secret/${key}`),
};
