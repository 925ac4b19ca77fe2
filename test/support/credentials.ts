import { randomInt, randomUUID } from "node:crypto";

export function generateCredentials(): { email: string; password: string; pin: string } {
  return {
    email: generateEmail(),
    password: randomUUID(),
    pin: String(randomInt(100_000, 1_000_000)),
  };
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

/** A distinct loopback address, so that tests do not share per-address rate limits. */
export function generateClientAddress(): string {
  return `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;
}
