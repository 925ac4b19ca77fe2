import type { ClinicalAlert } from "@rubrica/clinical/alerts";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { SEVERITY_TONES } from "../severityTones";

type Props = { alert: ClinicalAlert; children?: ReactNode };

export function ClinicalAlertCard({ alert, children }: Props): ReactElement {
  const { t } = useTranslation("decisionSupport");
  return (
    <AlertCard
      tone={SEVERITY_TONES[alert.severity]}
      title={t(`alertTitle.${alert.severity}`, { kind: t(`alertKind.${alert.kind}`) })}
      message={alert.message}
    >
      {children}
    </AlertCard>
  );
}
