import type { MergePreview } from "@rubrica/clinical/patientMerge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useAppSelector } from "../../../store/hooks";
import { ClinicalAlertCard } from "../../decisionSupport/components/ClinicalAlertCard";
import { UncheckedNotices } from "../../decisionSupport/components/UncheckedNotices";
import { SEVERITY_TONES } from "../../decisionSupport/severityTones";
import { selectPendingWork } from "../pendingWork";

type Props = { preview: MergePreview };

/** What the professional must see before scrolling. */
export function MergeWarnings({ preview }: Props): ReactElement {
  const { t } = useTranslation(["patientMerge", "patients"]);
  const { kept, duplicate, refusal, identityConflicts, allergyFlags, interactions } = preview;
  const pendingCount = useAppSelector(
    (state) => selectPendingWork(state, [kept.id, duplicate.id]).length,
  );
  return (
    <>
      {refusal && (
        <AlertCard tone="danger" title={t("compare.refused")} message={refusal.message} />
      )}
      {identityConflicts.length > 0 && (
        <AlertCard
          tone="danger"
          title={t("patients:comparison.identityWarning")}
          message={identityConflicts.map((name) => t(`identityConflict.${name}`)).join(" ")}
        />
      )}
      {allergyFlags.map(({ medicineName, severity, message }, index) => (
        <AlertCard
          key={index}
          tone={SEVERITY_TONES[severity]}
          title={t("compare.allergyFlag", { name: medicineName })}
          message={message}
        />
      ))}
      {interactions.alerts.map((alert) => (
        <ClinicalAlertCard key={alert.id} alert={alert} />
      ))}
      <UncheckedNotices names={interactions.unchecked} />
      {pendingCount > 0 && (
        <AlertCard
          tone="neutral"
          title={t("compare.pendingCount", { count: pendingCount })}
          message={t("compare.pendingMessage")}
        />
      )}
    </>
  );
}
