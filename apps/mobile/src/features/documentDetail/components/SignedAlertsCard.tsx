import type { ReactElement } from "react";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { useIsOffline } from "../../../store/hooks";
import { ClinicalAlertCard } from "../../decisionSupport/components/ClinicalAlertCard";
import { useGetSignedAlertsQuery } from "../api";

const TITLE = "Alerts at signing";

type Props = { documentId: string };

/** The alerts that the professional saw before signing. Null when there were none. */
export function SignedAlertsCard({ documentId }: Props): ReactElement | null {
  const isOffline = useIsOffline();
  const { currentData: report, error, refetch } = useGetSignedAlertsQuery(documentId);

  if (!report && error) {
    return (
      <Card title={TITLE} subtitle={isOffline ? "Connect to see them." : undefined}>
        {!isOffline && <RequestErrorCard error={error} onRetry={refetch} />}
      </Card>
    );
  }
  if (!report || (report.alerts.length === 0 && report.unchecked.length === 0)) return null;

  return (
    <Card role="group" aria-label={TITLE} title={TITLE} subtitle="Not on the patient's copy">
      {report.alerts.map((alert) => (
        <ClinicalAlertCard key={alert.id} alert={alert}>
          {/* Issue is refused while a major alert is unreviewed. */}
          {alert.severity === "major" && (
            <Row>
              <Icon name="checkmark-circle" color="text" />
              <AppText variant="label">Reviewed before signing</AppText>
            </Row>
          )}
        </ClinicalAlertCard>
      ))}
      {report.unchecked.length > 0 && (
        <AppText variant="secondary">Not checked: {report.unchecked.join(", ")}</AppText>
      )}
    </Card>
  );
}
