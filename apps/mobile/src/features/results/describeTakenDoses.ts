import { joinParts, type CalendarDate, type Language } from "@rubrica/clinical/common";
import { formatFrequency } from "@rubrica/clinical/documents";
import { formatMedicineName, listTakenDoses } from "@rubrica/clinical/medicines";
import { getFixedT } from "i18next";
import type { Treatment } from "./hooks/useTreatment";

export type TakenDosesText = {
  lines: { key: string; name: string; details: string; instructions: string }[];
  /** Why `lines` is empty, or may be incomplete. Empty otherwise. */
  notice: string;
};

export function describeTakenDoses(
  { list, status }: Treatment,
  date: CalendarDate,
  language: Language,
): TakenDosesText {
  const t = getFixedT(language, "results");
  const lines = listTakenDoses(list, date).map(({ courseId, item, remark }) => {
    const dosage = joinParts([item.dose, formatFrequency(item, language)]);
    const details = joinParts([dosage, remark && `(${t(`taken.${remark}`)})`], " ");
    return {
      key: courseId,
      name: formatMedicineName(item),
      details,
      instructions: item.instructions,
    };
  });
  const notices = {
    complete: lines.length === 0 ? t("taken.none") : "",
    truncated: t("taken.incomplete"),
    notLoaded: t("taken.notLoaded"),
  };
  return { lines, notice: notices[status] };
}
