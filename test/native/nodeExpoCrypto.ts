// The part of expo-crypto that the app uses, on Node's AES-GCM. The layout is IV, ciphertext, tag.
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

type Key = ReturnType<typeof createKey>;

function createKey(bytes: Buffer) {
  return { bytes, encoded: async (encoding: "hex") => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text: string, encoding: "hex") => createKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined: (bytes: Uint8Array) => ({ combined: async () => bytes }),
};

export async function aesEncryptAsync(plaintext: Uint8Array, key: Key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
  return AESSealedData.fromCombined(
    Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealedData: { combined(): Promise<Uint8Array> }, key: Key) {
  const bytes = await sealedData.combined();
  const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]);
}
