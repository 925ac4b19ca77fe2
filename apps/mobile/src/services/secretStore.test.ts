import * as SecureStore from "expo-secure-store";
import { expoSecretStore } from "./secretStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("a secret is stored for this device only", async () => {
  await expoSecretStore.setSecret("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("a keychain failure is not mistaken for a missing secret", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Keychain is locked"));
  await expect(expoSecretStore.getSecret("key")).rejects.toThrow("Keychain is locked");
});
