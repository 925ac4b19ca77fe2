import { createTransport } from "nodemailer";
import { expect, test, vi } from "vitest";
import { createSmtpMailer } from "./mailer";

vi.mock("nodemailer", () => ({ createTransport: vi.fn() }));

test.each([
  ["smtp://mail.example:587", true],
  ["smtp://mail.example?requireTLS=false&ignoreTLS=true", true],
  ["smtp://127.0.0.1.example", true],
  ["smtp://localhost:1025", false],
  ["smtp://127.0.0.1:1025", false],
  ["smtp://[::1]:1025", false],
])("for %s, requireTLS is %s", (smtpUrl, requireTLS) => {
  createSmtpMailer(smtpUrl, "no-reply@rubrica.example");
  expect(createTransport).toHaveBeenLastCalledWith(
    expect.objectContaining({ requireTLS, ignoreTLS: !requireTLS }),
  );
});
