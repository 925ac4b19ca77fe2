import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { useIsOffline } from "../../../store/hooks";
import { ClinicalAlertCard } from "../../decisionSupport/components/ClinicalAlertCard";
import { useGetSignedAlertsQuery } from "../api";

type Props = { documentId: string };

/** The alerts that the professional saw before signing. Null when there were none. */
export function SignedAlertsCard({ documentId }: Props): ReactElement | null {
  const { t } = useTranslation("documentDetail");
  const isOffline = useIsOffline();
  const { currentData: report, error, refetch } = useGetSignedAlertsQuery(documentId);
  const title = t("signedAlerts.title");

  if (!report && error) {
    return (
      <Card title={title} subtitle={isOffline ? t("signedAlerts.offline") : undefined}>
        {!isOffline && <RequestErrorCard error={error} onRetry={refetch} />}
      </Card>
    );
  }
  if (!report || (report.alerts.length === 0 && report.unchecked.length === 0)) return null;

  return (
    <Card role="group" aria-label={title} title={title} subtitle={t("signedAlerts.subtitle")}>
      {report.alerts.map((alert) => (
        <ClinicalAlertCard key={alert.id} alert={alert}>
          {/* Issue is refused while a major alert is unreviewed. */}
          {alert.severity === "major" && (
            <Row>
              <Icon name="checkmark-circle" color="text" />
              <AppText variant="label">{t("signedAlerts.reviewed")}</AppText>
            </Row>
          )}
        </ClinicalAlertCard>
      ))}
      {report.unchecked.length > 0 && (
        <AppText variant="secondary">
          {t("signedAlerts.unchecked", { names: report.unchecked.join(", ") })}
        </AppText>
      )}
    </Card>
  );
}
