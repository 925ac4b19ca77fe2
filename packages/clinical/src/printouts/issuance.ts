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

/** For a copy that leaves the clinic. The key opens the signed page and the reply form. */
export function removeVerificationKey(printout: Printout): Printout {
  const { issuance } = printout;
  if (!issuance) return printout;
  const codePath = `/verify/${issuance.code}`;
  const [publicUrl] = issuance.verificationUrl.split(codePath);
  const verificationUrl = `${publicUrl}${codePath}`;
  return { ...printout, issuance: { ...issuance, verificationUrl, replyPrompt: undefined } };
}

export function formatCancellationNotice(date: CalendarDate, language: Language): string {
  return `${PRINTOUT_LABELS[language].cancelledOn} ${formatLongDate(date, language)}`;
}
