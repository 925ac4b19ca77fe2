import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { NoAlertsNote } from "../../decisionSupport/components/NoAlertsNote";
import type { PrescriptionAlerts } from "../hooks/usePrescriptionAlerts";

export function CheckStatus({ status, report, retry }: PrescriptionAlerts): ReactElement | null {
  const { t } = useTranslation("prescriptions");
  switch (status) {
    case "idle":
      return null;
    case "checking":
      return <AppText variant="secondary">{t("check.checking")}</AppText>;
    case "checked":
      return <NoAlertsNote report={report} />;
    case "offline":
      return (
        <AlertCard tone="warning" title={t("check.notChecked")} message={t("check.offline")} />
      );
    case "failed":
      return (
        <AlertCard tone="warning" title={t("check.notChecked")} message={t("check.failed")}>
          <Button compact variant="outlined" label={t("check.retry")} onPress={retry} />
        </AlertCard>
      );
  }
}
