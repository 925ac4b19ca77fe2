import type { AlertReport } from "@rubrica/clinical/alerts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { spacing } from "../../../theme";
import { ClinicalAlertCard } from "./ClinicalAlertCard";
import { UncheckedNotices } from "./UncheckedNotices";

type Props = {
  report: AlertReport;
  allergyTags: string[];
  reviewedAlertIds: string[];
  onChange: (reviewedAlertIds: string[]) => void;
};

/** Every alert of a preview, with a review box on each major one. Null for an empty report. */
export function AlertReview({
  report,
  allergyTags,
  reviewedAlertIds,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation("decisionSupport");
  function setReviewed(alertId: string, isReviewed: boolean): void {
    const otherIds = reviewedAlertIds.filter((id) => id !== alertId);
    onChange(isReviewed ? [...otherIds, alertId] : otherIds);
  }

  if (report.alerts.length === 0 && report.unchecked.length === 0) return null;
  return (
    <View style={styles.list}>
      {report.alerts.map((alert) => (
        <ClinicalAlertCard key={alert.id} alert={alert}>
          {alert.severity === "major" && (
            <Checkbox
              label={t("alert.reviewed")}
              isChecked={reviewedAlertIds.includes(alert.id)}
              onChange={(isChecked) => setReviewed(alert.id, isChecked)}
            />
          )}
        </ClinicalAlertCard>
      ))}
      <UncheckedNotices names={report.unchecked} allergyTags={allergyTags} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
