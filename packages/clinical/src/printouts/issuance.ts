import { formatLongDate, type CalendarDate, type Language } from "../common";
import { PRINTOUT_LABELS } from "./labels";
import type { Printout } from "./printout";

export type Issuance = NonNullable<Printout["issuance"]>;

type IssuanceOptions = {
  code: string;
  /** `date` and `time` (`HH:mm`) are in the professional's time zone. */
  date: CalendarDate;
  time: string;
  publicUrl: string;
  language: Language;
};

export function createIssuance({
  code,
  date,
  time,
  publicUrl,
  language,
}: IssuanceOptions): Issuance {
  const labels = PRINTOUT_LABELS[language];
  return {
    code,
    issuedAtText: `${labels.issuedOn} ${formatLongDate(date, language)} ${labels.atTime} ${time}`,
    verificationUrl: `${publicUrl}/verify/${code}`,
    signingStatement: labels.signingStatement,
  };
}

export function formatCancellationNotice(date: CalendarDate, language: Language): string {
  return `${PRINTOUT_LABELS[language].cancelledOn} ${formatLongDate(date, language)}`;
}
