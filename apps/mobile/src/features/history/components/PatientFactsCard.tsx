import { formatDayCount } from "@rubrica/clinical/documents";
import { LEAVE_WINDOW_DAYS } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { Overview } from "../../sync/hooks/useOverview";
import { ConditionsRow } from "./ConditionsRow";
import { LatestValuesRow } from "./LatestValuesRow";
import { PatientNotes } from "./PatientNotes";

type Props = { patient: Patient; record: Overview; onShowValue: (seriesKey: string) => void };

/** Only the allergies show when they are empty. */
export function PatientFactsCard({ patient, record, onShowValue }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const leaveDayCount = record.overview?.leaveDayCount ?? 0;
  return (
    <Card role="region" aria-label={t("facts.name")} style={styles.card}>
      <View style={styles.section}>
        <AllergyBadges patient={patient} labelVariant="overline" />
        {patient.notes ? (
          <Row>
            <AppText variant="overline">{t("facts.notes")}</AppText>
            <View style={styles.notes}>
              <PatientNotes notes={patient.notes.trim()} />
            </View>
          </Row>
        ) : null}
        {leaveDayCount > 0 && (
          <AppText variant="secondary" color="warning">
            {t("facts.leave", {
              duration: formatDayCount(leaveDayCount, language),
              windowDays: LEAVE_WINDOW_DAYS,
            })}
          </AppText>
        )}
      </View>
      <ConditionsRow patientId={patient.id} record={record} />
      <LatestValuesRow patient={patient} record={record} onShowValue={onShowValue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  section: { gap: spacing.xs, paddingVertical: spacing.sm },
  notes: { flex: 1 },
});
