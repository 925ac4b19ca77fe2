import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export type ReceivedMail = { to: string; subject: string; text: string };

export type TestSmtpServer = {
  url: string;
  messages: ReceivedMail[];
  /** "refuse" (550), "defer" (451) and "hang" apply to RCPT TO. "hold" keeps the reply to a message. */
  mode: "accept" | "refuse" | "defer" | "hang" | "hold";
  /** Delays each positive reply to MAIL FROM, to RCPT TO and to a message. */
  replyDelayMs: number;
  /** Each sends one reply that was kept. */
  heldReplies: (() => void)[];
  stop(): Promise<void>;
};

export async function startSmtpServer(): Promise<TestSmtpServer> {
  function sendAcceptance(callback: () => void): void {
    if (testServer.replyDelayMs > 0) setTimeout(callback, testServer.replyDelayMs).unref();
    else callback();
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) => sendAcceptance(callback),
    onRcptTo(_address, _session, callback) {
      if (testServer.mode === "accept" || testServer.mode === "hold") sendAcceptance(callback);
      if (testServer.mode === "refuse") callback(new Error("Mailbox unavailable"));
      if (testServer.mode === "defer")
        callback(Object.assign(new Error("Try again later"), { responseCode: 451 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo)
          testServer.messages.push({ to: address, subject, text });
        if (testServer.mode === "hold") testServer.heldReplies.push(() => callback());
        else sendAcceptance(callback);
      }, callback);
    },
  });
  // A killed client resets its connection.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");

  const testServer: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages: [],
    mode: "accept",
    replyDelayMs: 0,
    heldReplies: [],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return testServer;
}
