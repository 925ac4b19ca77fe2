export type SmsMessage = { to: string; text: string };

/** `send` resolves when the gateway accepts the message, and rejects with its error. */
export type SmsSender = { send(message: SmsMessage): Promise<void> };

const GATEWAY_TIMEOUT_MS = 10_000;

export function createGatewaySmsSender(gatewayUrl: string, token: string | undefined): SmsSender {
  return {
    async send({ to, text }) {
      const response = await fetch(gatewayUrl, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, text }),
        // Following a redirect would turn the POST into a GET and report false acceptance.
        redirect: "manual",
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      }).catch((cause: unknown) => {
        // The delivery log shows this message, and the one from `fetch` is only "fetch failed".
        throw new Error("The SMS gateway did not answer.", { cause });
      });
      if (response.ok) return response.body?.cancel();

      throw new Error(`SMS gateway returned HTTP ${response.status}: ${await response.text()}`);
    },
  };
}
