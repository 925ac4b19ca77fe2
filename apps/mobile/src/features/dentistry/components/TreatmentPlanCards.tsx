import { isPlanActive } from "@rubrica/clinical/dentistry";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import type { Overview } from "../../sync/hooks/useOverview";
import { mergeOverviewPlans } from "../hooks/useTreatmentPlans";
import { TreatmentPlanCard } from "./TreatmentPlanCard";

const COLLAPSED_PLAN_COUNT = 2;

type Props = { patientId: string; record: Overview };

/** The active plans, newest first, as siblings for the parent to space. */
export function TreatmentPlanCards({ patientId, record }: Props): ReactElement {
  const { t } = useTranslation("dentistry");
  const plans = mergeOverviewPlans(record) ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const activePlans = plans.filter(isPlanActive);
  const shownPlans = isExpanded ? activePlans : activePlans.slice(0, COLLAPSED_PLAN_COUNT);
  const hiddenCount = activePlans.length - shownPlans.length;
  return (
    <>
      {shownPlans.map((plan) => (
        <TreatmentPlanCard key={plan.id} patientId={patientId} plan={plan} />
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="link"
          label={t("plan.showEarlier", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
