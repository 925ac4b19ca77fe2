import { formatNumber } from "@rubrica/clinical/common";
import type { ImportOutcome, PatientImportReport } from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { spacing, type ColorName } from "../../../theme";

const OUTCOMES: { outcome: ImportOutcome; color: ColorName }[] = [
  { outcome: "new", color: "primary" },
  { outcome: "existing", color: "text" },
  { outcome: "invalid", color: "danger" },
];

export function OutcomeCounts({ report }: { report: PatientImportReport }): ReactElement {
  const { t } = useTranslation("patientImport");
  const language = useLanguage();
  const counts = {
    new: report.newCount,
    existing: report.existingCount,
    invalid: report.invalidCount,
  };
  return (
    <Card style={styles.card}>
      {OUTCOMES.map(({ outcome, color }) => {
        const count = counts[outcome];
        const countText = formatNumber(count, language);
        const label = t(`counts.${outcome}`);
        return (
          <View
            key={outcome}
            accessible
            role="group"
            aria-label={`${label}, ${countText}`}
            style={styles.count}
          >
            <AppText variant="screenTitle" color={count > 0 ? color : "textSecondary"}>
              {countText}
            </AppText>
            <AppText variant="badge" color="textSecondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  count: { flexGrow: 1, alignItems: "center" },
});
