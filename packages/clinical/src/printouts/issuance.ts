import { formatLongDate, type CalendarDate, type Language } from "../common";
import { PRINTOUT_LABELS } from "./labels";
import type { Printout } from "./printout";

export type Issuance = NonNullable<Printout["issuance"]>;

type IssuanceOptions = {
  code: string;
  key: string;
  offersReply: boolean;
  /** `date` and `time` (`HH:mm`) are in the professional's time zone. */
  date: CalendarDate;
  time: string;
  publicUrl: string;
  language: Language;
};

export function formatVerificationPath({ code, key }: { code: string; key: string }): string {
  return `/verify/${code}/${key}`;
}

export function createIssuance({
  code,
  key,
  offersReply,
  date,
  time,
  publicUrl,
  language,
}: IssuanceOptions): Issuance {
  const labels = PRINTOUT_LABELS[language];
  return {
    code,
    issuedAtText: `${labels.issuedOn} ${formatLongDate(date, language)} ${labels.atTime} ${time}`,
    verificationUrl: publicUrl + formatVerificationPath({ code, key }),
    signingStatement: labels.signingStatement,
    ...(offersReply && {
      replyPrompt: { title: labels.replyTitle, instructions: labels.replyInstructions },
    }),
  };
}

export function formatCancellationNotice(date: CalendarDate, language: Language): string {
  return `${PRINTOUT_LABELS[language].cancelledOn} ${formatLongDate(date, language)}`;
}
