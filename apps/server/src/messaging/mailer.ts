import { createTransport } from "nodemailer";

export type MailMessage = { to: string; subject: string; text: string };

/** `send` resolves when the mail server accepts the message, and rejects with its error. */
export type Mailer = { send(message: MailMessage): Promise<void> };

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|::1)$/;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const host = url.hostname.replace(/^\[|\]$/g, "");
  const isLoopback = LOOPBACK_HOST.test(host);

  // Explicit options, because nodemailer lets a URL's query string override `requireTLS`.
  const transport = createTransport({
    host,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === "smtps:",
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
