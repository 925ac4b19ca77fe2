import type { ClinicalAlert } from "@rubrica/clinical/alerts";
import type { ReactElement, ReactNode } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { SEVERITY_STYLES } from "../severityStyles";

const KIND_LABELS: Record<ClinicalAlert["kind"], string> = {
  allergy: "allergy",
  interaction: "interaction",
  duplicate: "duplication",
  reaction: "adverse reaction",
  stop: "stopped before",
};

type Props = { alert: ClinicalAlert; children?: ReactNode };

export function ClinicalAlertCard({ alert, children }: Props): ReactElement {
  const { label, tone } = SEVERITY_STYLES[alert.severity];
  return (
    <AlertCard
      tone={tone}
      title={`${label} alert: ${KIND_LABELS[alert.kind]}`}
      message={alert.message}
    >
      {children}
    </AlertCard>
  );
}
