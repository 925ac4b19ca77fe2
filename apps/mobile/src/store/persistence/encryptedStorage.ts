import AsyncStorage from "@react-native-async-storage/async-storage";
import { fromByteArray, toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { SecretStore } from "../../services/secretStore";

/** Part of every storage key. A new format takes the next number and migrates the old records. */
const FORMAT_VERSION = 1;

/** One account's JSON records, each sealed separately with AES-256-GCM. Names are not encrypted. */
export type EncryptedStorage = {
  /** Resolves to undefined when the record is missing or cannot be decrypted. */
  readRecord(name: string): Promise<unknown>;
  /** Resolves to the stored size in bytes. */
  writeRecord(name: string, json: string): Promise<number>;
  listRecordNames(prefix: string): Promise<string[]>;
  deleteRecords(names: string[]): Promise<void>;
  deleteEncryptionKey(): Promise<void>;
};

async function loadEncryptionKey(
  secretStore: SecretStore,
  secretName: string,
): Promise<AESEncryptionKey> {
  const encodedKey = await secretStore.getSecret(secretName);
  if (encodedKey) return AESEncryptionKey.import(encodedKey, "hex");

  const key = await AESEncryptionKey.generate();
  await secretStore.setSecret(secretName, await key.encoded("hex"));
  return key;
}

export async function openEncryptedStorage(
  secretStore: SecretStore,
  professionalId: string,
): Promise<EncryptedStorage> {
  const secretName = `rubrica.storageKey.${professionalId}`;
  const namespace = `rubrica/v${FORMAT_VERSION}/${professionalId}/`;
  const encryptionKey = await loadEncryptionKey(secretStore, secretName);

  return {
    async readRecord(name) {
      const storedText = await AsyncStorage.getItem(namespace + name);
      if (storedText === null) return undefined;
      try {
        // On Android, `fromCombined` accepts bytes only, despite its type.
        const sealedData = AESSealedData.fromCombined(toByteArray(storedText));
        return JSON.parse(
          new TextDecoder().decode(await aesDecryptAsync(sealedData, encryptionKey)),
        );
      } catch {
        // An iOS backup restores the records to a new phone without their key.
        return undefined;
      }
    },
    async writeRecord(name, json) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(json), encryptionKey);
      const storedText = fromByteArray(await sealedData.combined());
      await AsyncStorage.setItem(namespace + name, storedText);
      return storedText.length;
    },
    async listRecordNames(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(namespace + prefix))
        .map((key) => key.slice(namespace.length));
    },
    async deleteRecords(names) {
      if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => namespace + name));
    },
    deleteEncryptionKey: () => secretStore.deleteSecret(secretName),
  };
}
