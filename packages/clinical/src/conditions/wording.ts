import { joinParts, type Language, type Localized } from "../common";
import type { ConditionFields } from "./condition";
import { formatLongPartialDate, formatShortPartialDate } from "./partialDates";

export const CONDITION_STATUS_LABELS: Record<
  ConditionFields["kind"],
  Record<ConditionFields["status"], Localized>
> = {
  condition: {
    active: { en: "Active", "pt-BR": "Ativa" },
    resolved: { en: "Resolved", "pt-BR": "Resolvida" },
  },
  procedure: {
    active: { en: "Still relevant", "pt-BR": "Ainda relevante" },
    resolved: { en: "No longer relevant", "pt-BR": "Sem relevância atual" },
  },
};

const SINCE_WORDS: Localized = { en: "since", "pt-BR": "desde" };

/** A procedure has a date, and a condition a start. */
function formatOnset({ kind }: ConditionFields, dateText: string, language: Language): string {
  return kind === "procedure" ? dateText : `${SINCE_WORDS[language]} ${dateText}`;
}

/** "Hypertension (I10)". */
export function formatDiagnosis({
  name,
  icdCode,
}: Pick<ConditionFields, "name" | "icdCode">): string {
  return icdCode ? `${name} (${icdCode})` : name;
}

/** Printed form: "Hypertension (I10), since March 2012" or "Mitral valve prosthesis, 2015". */
export function formatConditionLine(condition: ConditionFields, language: Language): string {
  const dateText = condition.since && formatLongPartialDate(condition.since, language);
  const onset = dateText && formatOnset(condition, dateText, language);
  return joinParts([formatDiagnosis(condition), onset], ", ");
}

/** List form, beneath the name: "I10 · since Mar 2012". Empty with no code and no date. */
export function formatConditionDetails(condition: ConditionFields, language: Language): string {
  const dateText = condition.since && formatShortPartialDate(condition.since, language);
  return joinParts([condition.icdCode, dateText && formatOnset(condition, dateText, language)]);
}
