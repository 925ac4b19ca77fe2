import { formatShortDate, joinParts, type Language } from "@rubrica/clinical/common";
import type { SignedRow, TreatmentPlan } from "@rubrica/clinical/dentistry";
import { formatFee } from "@rubrica/clinical/generalDocuments";
import { getFixedT } from "i18next";

type PlanDescription = Record<"title" | "progress" | "doneValue" | "remainingValue", string>;

export function describePlan(plan: TreatmentPlan, language: Language): PlanDescription {
  const t = getFixedT(language, "dentistry");
  return {
    title: t(plan.isArchived ? "plan.archivedTitle" : "plan.datedTitle", {
      date: formatShortDate(plan.date, language),
    }),
    progress: t("plan.progress", { doneCount: plan.doneCount, count: plan.rows.length }),
    doneValue: t("plan.doneValue", { value: formatFee(plan.doneCents, language) }),
    remainingValue: t("plan.remainingValue", { value: formatFee(plan.remainingCents, language) }),
  };
}

/** "Teeth 36, 37 · R$ 450.00", with no line break inside the fee. */
export function describePlanRow({ teeth, feeCents }: SignedRow, language: Language): string {
  const t = getFixedT(language, "dentistry");
  const site = teeth.length > 0 && t("row.teeth", { count: teeth.length, teeth: teeth.join(", ") });
  return joinParts([site, formatFee(feeCents, language).replace(" ", "\u00a0")]);
}
