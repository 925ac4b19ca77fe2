import { getRetryAfterSeconds } from "../common/retryAfter";
import { SendError } from "./sendError";

export type SmsMessage = { to: string; text: string };

/** `send` resolves when the gateway accepts the message, and otherwise rejects with a `SendError`. */
export type SmsSender = { send(message: SmsMessage): Promise<void> };

const GATEWAY_TIMEOUT_MS = 30_000;
const MAX_ERROR_BODY_LENGTH = 4096;

/** The errors of `fetch` that occur on an open connection, once the request may have been read. */
const UNCONFIRMED_ERROR_CODE = /^(TimeoutError|UND_ERR_SOCKET|ECONNRESET|HPE_)/;

function createNetworkError(error: Error): SendError {
  const code = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name;
  if (UNCONFIRMED_ERROR_CODE.test(code)) {
    return new SendError(code, { reason: "unconfirmed", errorType: "sms_unconfirmed", code });
  }
  return new SendError(code, { reason: "unavailable", errorType: "sms_unreachable", code });
}

/** Stops reading past `MAX_ERROR_BODY_LENGTH`, because a faulty gateway's body may not end. */
async function readErrorBody({ body }: Response): Promise<string> {
  let text = "";
  for await (const chunk of body?.pipeThrough(new TextDecoderStream()) ?? []) {
    text += chunk;
    if (text.length > MAX_ERROR_BODY_LENGTH) break;
  }
  return text;
}

async function createResponseError(response: Response): Promise<SendError> {
  const { status, statusText } = response;
  const body = await readErrorBody(response).catch(() => "");
  // A proxy's error page only repeats the status.
  const detail = /^\s*(<!doctype|<html|$)/i.test(body) ? statusText : body;
  return new SendError(`HTTP ${status}: ${detail}`, {
    reason: status >= 500 || status === 408 || status === 429 ? "unavailable" : "refused",
    errorType: "sms_error_response",
    code: status,
    retryAfterSeconds: getRetryAfterSeconds(response),
  });
}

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
      }).catch((error: Error) => {
        throw createNetworkError(error);
      });
      if (!response.ok) throw await createResponseError(response);
      // The status is the acceptance, even if the body breaks off.
      await response.body?.cancel().catch(() => {});
    },
  };
}
