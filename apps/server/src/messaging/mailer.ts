import { createTransport, type NodemailerError } from "nodemailer";
import { SendError } from "./sendError";

export type MailMessage = { to: string; subject: string; text: string };

/** `send` resolves when the mail server accepts the message, and otherwise rejects with a `SendError`. */
export type Mailer = { send(message: MailMessage): Promise<void> };

const CONNECTION_TIMEOUT_MS = 10_000;
const REPLY_TIMEOUT_MS = 30_000;
/** For all the replies together. It ends a slow send before its delivery's claim expires. */
const SEND_TIMEOUT_MS = 55_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|::1)$/;

function toSendError(error: NodemailerError, isTransmitted: boolean): SendError {
  const { message, code, responseCode, permanent } = error;
  if (responseCode) {
    const reason = permanent ? "refused" : "unavailable";
    return new SendError(message, { reason, code: responseCode });
  }
  if (!isTransmitted) return new SendError(message, { reason: "unavailable", code });
  return new SendError(message, { reason: "unconfirmed", errorType: "mail_unconfirmed", code });
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const host = url.hostname.replace(/^\[|\]$/g, "");
  const isLoopback = LOOPBACK_HOST.test(host);

  // Explicit options, because nodemailer lets a URL's query string override `requireTLS`.
  const transportOptions = {
    host,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  };

  return {
    async send({ to, subject, text }) {
      // A timeout does not name its SMTP stage, but the message is read only once DATA is accepted.
      let isTransmitted = false;
      const transport = createTransport(transportOptions).use("stream", (mail, done) => {
        mail.message?.processFunc((stream) => stream.once("end", () => (isTransmitted = true)));
        done();
      });
      const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text, signal })
        .catch((error: NodemailerError) => {
          throw toSendError(error, isTransmitted);
        });
    },
  };
}
