import { expect, onTestFinished, test } from "vitest";
import { createSmtpMailer } from "../../apps/server/src/messaging/mailer";
import { startSmtpServer, type TestSmtpServer } from "../support/smtpServer";

/** Resolves to the details of the error. */
function sendMessage({ url }: TestSmtpServer) {
  return createSmtpMailer(url, "no-reply@rubrica.example")
    .send({ to: "ana@example.test", subject: "Subject", text: "Text" })
    .catch((error) => error.details);
}

test.each([
  ["refuse", { reason: "refused", code: 550 }],
  ["defer", { reason: "unavailable", code: 451 }],
] as const)("a mail server set to %s gives %j", async (mode, expectedDetails) => {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.stop);
  smtp.mode = mode;
  expect(await sendMessage(smtp)).toEqual(expectedDetails);
});

test("a refused connection is unavailable", async () => {
  const smtp = await startSmtpServer();
  await smtp.stop();
  expect(await sendMessage(smtp)).toMatchObject({ reason: "unavailable" });
});
