import { formatShortDate } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  listActiveMedicines,
  listAllMedicines,
  listRenewableCourses,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useToday } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import { useMedicines } from "../hooks/useMedicines";
import { useRenewal } from "../hooks/useRenewal";
import { AllergyFlags } from "./AllergyFlags";
import { CourseSummary } from "./CourseSummary";
import { StoppedMedicines } from "./StoppedMedicines";

type Props = { patient: Pick<Patient, "id">; onShowAll: () => void };

export function CurrentMedicinesCard({ patient, onShowAll }: Props): ReactElement {
  const { list, query } = useMedicines(patient.id);
  const today = useToday();
  const renewCourses = useRenewal(patient.id);
  if (!list) return <LoadStateCard subject="medicines" query={query} />;

  const renewableCourses = listRenewableCourses(list);
  const hasMedicines = listAllMedicines(list).length + list.reactions.length > 0;
  return (
    <Card
      role="region"
      aria-label="Current medicines"
      title="Current medicines"
      // A list from the offline cache may hold courses that have since ended.
      subtitle={list.today < today ? `As of ${formatShortDate(list.today)}` : undefined}
      action={
        listActiveMedicines(list).length > 0 && (
          <Button
            compact
            variant="tinted"
            label="Renew all"
            onPress={renewableCourses.length > 0 ? () => renewCourses(renewableCourses) : onShowAll}
          />
        )
      }
    >
      <StaleDataNotice subject="the medicines" query={query} />
      {list.current.length === 0 && <AppText variant="secondary">None recorded.</AppText>}
      {[...list.current, ...list.upcoming].map((medicine, index) => (
        <View key={medicine.id} style={[styles.section, index > 0 && styles.divided]}>
          {index === list.current.length && <AppText variant="overline">Upcoming</AppText>}
          {medicine.courses.map((course) => (
            <CourseSummary key={course.id} course={course} today={list.today} />
          ))}
          <AllergyFlags patientId={patient.id} medicine={medicine} />
        </View>
      ))}
      {list.unstated.length > 0 && (
        <View style={[styles.section, styles.divided]}>
          <AppText variant="secondary" color="warning">
            Duration not stated: {list.unstated.map(formatMedicineName).join(", ")}
          </AppText>
          {list.unstated.map((medicine) => (
            <AllergyFlags key={medicine.key} patientId={patient.id} medicine={medicine} />
          ))}
        </View>
      )}
      <StoppedMedicines list={list} />
      {hasMedicines && (
        <View style={styles.link}>
          <Button compact variant="link" label="All medicines" onPress={onShowAll} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already has space around its label.
  link: { marginVertical: -spacing.sm },
  section: { gap: spacing.xs },
  divided: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
