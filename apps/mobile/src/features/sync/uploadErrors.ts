import type { Language } from "@rubrica/clinical/common";
import { getFixedT } from "i18next";
import type { Rejection } from "../../store/outboxItems";
import type { UploadFailure } from "../../store/outboxSlice";

const WORDED_CODES = [
  "duplicate_tax_id",
  "invalid",
  "limit_reached",
  "not_found",
  "patient_archived",
  "patient_deceased",
  "possible_duplicate",
  "too_large",
] as const;

/** The server's message has the details. After a change of language, the code gives the reason. */
export function localizeRejection(rejection: Rejection, language: Language): Rejection {
  if (rejection.language === language) return rejection;
  const t = getFixedT(language, "sync");
  const wordedCode = WORDED_CODES.find((code) => code === rejection.code) ?? "other";
  return { ...rejection, language, message: t(`rejection.${wordedCode}`), fields: undefined };
}

export function describeFailure(failure: UploadFailure, language: Language): string {
  const t = getFixedT(language, "sync");
  return failure.language === language ? failure.message : t("errors.failedAttempt");
}
