import { randomUUID } from "expo-crypto";
import { useState } from "react";

export type WithIdempotencyKey<Body> = Body & { idempotencyKey: string };

/** A key that stays the same across retries and double taps. Renew it after a success. */
export function useIdempotencyKey(): { idempotencyKey: string; renewIdempotencyKey: () => void } {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  return { idempotencyKey, renewIdempotencyKey: () => setIdempotencyKey(randomUUID()) };
}
