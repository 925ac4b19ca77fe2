export type SmsMessage = { to: string; text: string };

/** `send` resolves when the gateway accepts the message, and rejects with its error. */
export type SmsSender = { send(message: SmsMessage): Promise<void> };

const GATEWAY_TIMEOUT_MS = 10_000;
const MAX_ERROR_LENGTH = 200;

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
      });
      if (response.ok) return response.body?.cancel();

      const reason = (await response.text()).slice(0, MAX_ERROR_LENGTH);
      throw new Error(`SMS gateway returned HTTP ${response.status}: ${reason}`);
    },
  };
}
