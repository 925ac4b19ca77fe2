import { randomInt, randomUUID } from "node:crypto";
import { unguessablePinSchema } from "@rubrica/clinical/accounts";
import { changeDigits } from "./changeDigits";

export function generateCredentials(): { email: string; password: string; pin: string } {
  return {
    email: generateEmail(),
    password: randomUUID(),
    pin: generatePin(),
  };
}

/** `changeDigits` of the result is also accepted as a new PIN. */
function generatePin(): string {
  const pin = String(randomInt(100_000, 1_000_000));
  const isAccepted = [pin, changeDigits(pin)].every(
    (digits) => unguessablePinSchema.safeParse(digits).success,
  );
  return isAccepted ? pin : generatePin();
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

/** A distinct loopback address, so that tests do not share per-address rate limits. */
export function generateClientAddress(): string {
  return `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;
}
