import type { ReactElement } from "react";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { AppText } from "../../../components/primitives/AppText";
import { NoAlertsNote } from "../../decisionSupport/components/NoAlertsNote";
import type { PrescriptionAlerts } from "../hooks/usePrescriptionAlerts";

const NOT_CHECKED_TITLE = "Alerts have not been checked";

export function CheckStatus({ status, report, retry }: PrescriptionAlerts): ReactElement | null {
  switch (status) {
    case "idle":
      return null;
    case "checking":
      return <AppText variant="secondary">Checking for alerts…</AppText>;
    case "checked":
      return <NoAlertsNote report={report} />;
    case "offline":
      return (
        <AlertCard
          tone="warning"
          title={NOT_CHECKED_TITLE}
          message="The full check runs when you are back online."
        />
      );
    case "failed":
      return (
        <AlertCard
          tone="warning"
          title={NOT_CHECKED_TITLE}
          message="The check could not be completed. It runs again in the preview."
        >
          <Button compact variant="outlined" label="Check again" onPress={retry} />
        </AlertCard>
      );
  }
}
