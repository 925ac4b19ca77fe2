import { formatPhone, formatShortDate, joinParts } from "@rubrica/clinical/common";
import { formatDayCount } from "@rubrica/clinical/documents";
import { LEAVE_WINDOW_DAYS, type PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";

/** Longer notes collapse, so that they cannot push the current medicines off the screen. */
const MAX_SHORT_NOTES_LENGTH = 90;

function PatientNotes({ notes }: { notes: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length <= MAX_SHORT_NOTES_LENGTH && notes.split("\n").length <= 2) {
    return (
      <AppText variant="secondary" color="text">
        {notes}
      </AppText>
    );
  }
  return (
    <Touchable
      role="button"
      label={notes}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Row alignTop>
        <AppText
          variant="secondary"
          color="text"
          numberOfLines={isExpanded ? undefined : 2}
          style={styles.column}
        >
          {notes}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </Row>
    </Touchable>
  );
}

function Fact({ label, value = "–" }: { label: string; value?: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.fact}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

type Props = { patient: Patient; overview: PatientOverview | undefined };

export function PatientFactsCard({ patient, overview }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const contacts = joinParts([patient.phone && formatPhone(patient.phone), patient.email]);
  const lastEntry = overview?.lastEntryDate
    ? formatShortDate(overview.lastEntryDate, language)
    : t("facts.noEntry");
  const leave = overview?.leaveDayCount
    ? formatDayCount(overview.leaveDayCount, language)
    : t("facts.noLeave");
  return (
    <Card role="region" aria-label={t("facts.name")}>
      <AllergyBadges patient={patient} />
      {patient.notes ? <PatientNotes notes={patient.notes.trim()} /> : null}
      <Row wrap alignTop style={styles.facts}>
        <Fact label={t("facts.lastEntry")} value={overview && lastEntry} />
        <Fact label={t("facts.leave", { dayCount: LEAVE_WINDOW_DAYS })} value={overview && leave} />
      </Row>
      <AppText variant="secondary" selectable>
        {joinParts(
          [
            contacts || t("facts.noContact"),
            patient.taxId && t("facts.taxId", { taxId: patient.taxId }),
          ],
          "\n",
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  fact: { flexGrow: 1, flexShrink: 1 },
  column: { flex: 1 },
});
