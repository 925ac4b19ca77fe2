import type { Mailer } from "../apps/server/src/messaging/mailer";
import type { SmsSender } from "../apps/server/src/messaging/smsSender";

export function getSmsInboxAddress(phoneNumber: string): string {
  return `${phoneNumber}@sms.invalid`;
}

export function createInboxSmsSender(mailer: Mailer): SmsSender {
  return {
    send: ({ to, text }) =>
      mailer.send({ to: getSmsInboxAddress(to), subject: `SMS to ${to}`, text }),
  };
}
