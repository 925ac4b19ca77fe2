import type { Mailer } from "../apps/server/src/messaging/mailer";
import { SendError } from "../apps/server/src/messaging/sendError";
import type { SmsSender } from "../apps/server/src/messaging/smsSender";

/** A number with this suffix is refused, so that a failed delivery can be tried. */
const REFUSED_NUMBER_SUFFIX = "0000";

export function getSmsInboxAddress(phoneNumber: string): string {
  return `${phoneNumber}@sms.invalid`;
}

export function createInboxSmsSender(mailer: Mailer): SmsSender {
  return {
    async send({ to, text }) {
      if (to.endsWith(REFUSED_NUMBER_SUFFIX)) {
        const message = `The dev SMS sender refuses numbers that end in ${REFUSED_NUMBER_SUFFIX}.`;
        throw new SendError(message, { reason: "refused" });
      }
      await mailer.send({ to: getSmsInboxAddress(to), subject: `SMS to ${to}`, text });
    },
  };
}
