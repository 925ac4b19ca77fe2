import { expect } from "@playwright/test";

type InboxMessage = { id: string; text: string };

/** Waits for the oldest message to `recipient` that matches `pattern`, deletes it and returns the match. */
export async function takeMatch(recipient: string, pattern: RegExp): Promise<string> {
  const apiUrl = `${process.env.INBOX_URL}/api/email`;
  let message: InboxMessage | undefined;
  await expect
    .poll(
      async () => {
        const response = await fetch(`${apiUrl}?to.address=${encodeURIComponent(recipient)}`);
        message = ((await response.json()) as InboxMessage[]).find(({ text }) =>
          pattern.test(text),
        );
        return message;
      },
      { message: `a message to ${recipient} that matches ${pattern}`, intervals: [100] },
    )
    .toBeDefined();
  await fetch(`${apiUrl}/${message!.id}`, { method: "DELETE" });
  return pattern.exec(message!.text)![0];
}

export function takeEmailedCode(recipient: string): Promise<string> {
  return takeMatch(recipient, /\b\d{6}\b/);
}

export function takeDocumentLink(recipient: string): Promise<string> {
  return takeMatch(recipient, /https?:\/\/\S+\/d\/[\w-]+/);
}
