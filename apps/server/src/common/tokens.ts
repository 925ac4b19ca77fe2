import { hash, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Only for high-entropy input. Passwords and PINs use Argon2id. */
export function hashToken(token: string): Buffer {
  return hash("sha256", token, "buffer");
}
