import type { AlertReport } from "@rubrica/clinical/alerts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/primitives/AppText";

type Props = { report: AlertReport };

/** States the limits of the check when it found nothing, so that silence is not read as approval. */
export function NoAlertsNote({ report }: Props): ReactElement | null {
  const { t } = useTranslation("decisionSupport");
  if (report.alerts.length > 0 || report.unchecked.length > 0) return null;
  return <AppText variant="secondary">{t("alert.none")}</AppText>;
}
