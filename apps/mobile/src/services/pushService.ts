import type { DeliveryEvent } from "@rubrica/clinical/deliveries";

export type PushService = {
  /** Resolves to this device's token, or to null when the user denies notifications. */
  register(): Promise<string | null>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (event: DeliveryEvent) => void): () => void;
};
