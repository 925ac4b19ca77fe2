import { hash, verify } from "@node-rs/argon2";

// The library's defaults are Argon2id with 19 MiB, two passes and one lane.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize("NFKC"));
}

/** Six digits can be enumerated offline, so `appSecret` is mixed in as a pepper. */
export function hashPin(pin: string, appSecret: string): Promise<string> {
  return hash(pin, { secret: Buffer.from(appSecret) });
}

export function verifyPin(pinHash: string, pin: string, appSecret: string): Promise<boolean> {
  return verify(pinHash, pin, { secret: Buffer.from(appSecret) });
}
