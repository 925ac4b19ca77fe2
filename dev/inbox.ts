import { MailDev } from "maildev";

export type Inbox = { smtpUrl: string; webUrl: string; stop(): Promise<void> };

type InboxOptions = {
  /** Port 0 picks a free port. */
  webPort: number;
  onMessage?: (recipient: string, text: string) => void;
};

export async function startInbox({ webPort, onMessage }: InboxOptions): Promise<Inbox> {
  const mailDev = new MailDev({
    ip: "127.0.0.1",
    smtp: 0,
    webIp: "127.0.0.1",
    web: webPort,
    silent: true,
  });
  const { smtp, api } = await mailDev.start();
  smtp.on("new", (email: { to: { address: string }[]; text?: string }) =>
    onMessage?.(email.to[0]?.address ?? "", email.text ?? ""),
  );
  return {
    smtpUrl: `smtp://127.0.0.1:${smtp.getAddress().port}`,
    webUrl: `http://127.0.0.1:${api?.getAddress()?.port}`,
    stop: () => mailDev.stop(),
  };
}
