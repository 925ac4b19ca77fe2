import { createTransport } from "nodemailer";
import { expect, test, vi } from "vitest";
import { createSmtpMailer } from "./mailer";

vi.mock("nodemailer", () => ({
  createTransport: vi.fn(() => ({ use: () => ({ sendMail: async () => {} }) })),
}));

test.each([
  ["smtp://mail.example:587", true],
  ["smtp://mail.example?requireTLS=false&ignoreTLS=true", true],
  ["smtp://127.0.0.1.example", true],
  ["smtp://localhost:1025", false],
  ["smtp://127.0.0.1:1025", false],
  ["smtp://[::1]:1025", false],
])("for %s, requireTLS is %s", async (smtpUrl, requireTLS) => {
  const mailer = createSmtpMailer(smtpUrl, "no-reply@rubrica.example");
  await mailer.send({ to: "ana@example.test", subject: "Subject", text: "Text" });
  expect(createTransport).toHaveBeenLastCalledWith(
    expect.objectContaining({ requireTLS, ignoreTLS: !requireTLS }),
  );
});
