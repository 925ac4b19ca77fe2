import { formatShortDate } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  listRenewableCourses,
  type Course,
  type MedicineList,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { LoadStateCard } from "../../../components/LoadStateCard";
import { useToday } from "../../../store/hooks";
import { colors, spacing, type ColorName } from "../../../theme";
import { useMedicines } from "../hooks/useMedicines";
import { useRenewal } from "../hooks/useRenewal";
import { AllergyFlags } from "./AllergyFlags";
import { CourseSummary } from "./CourseSummary";
import { StoppedMedicines } from "./StoppedMedicines";

type Footnote = { label: string; courses: Course[]; color: ColorName };

function listFootnotes(list: MedicineList, renewableCourses: Course[]): Footnote[] {
  const omittedCourses = list.current
    .flatMap((medicine) => medicine.courses)
    .filter((course) => renewableCourses.length > 0 && !renewableCourses.includes(course));
  const footnotes: Footnote[] = [
    { label: "Renew all leaves out", courses: omittedCourses, color: "textSecondary" },
    { label: "Duration not stated", courses: list.unstated, color: "warning" },
  ];
  return footnotes.filter((footnote) => footnote.courses.length > 0);
}

type Props = { patient: Pick<Patient, "id">; onShowAll?: () => void };

export function CurrentMedicinesCard({ patient, onShowAll }: Props): ReactElement {
  const { list, query } = useMedicines(patient.id);
  const today = useToday();
  const renewCourses = useRenewal(patient.id);
  if (!list) return <LoadStateCard subject="medicines" query={query} />;

  const renewableCourses = listRenewableCourses(list);
  const footnotes = listFootnotes(list, renewableCourses);
  const hasMedicines = list.current.length + list.unstated.length + list.pastCount > 0;
  return (
    <Card
      role="region"
      aria-label="Current medicines"
      title="Current medicines"
      // A list from the offline cache may hold courses that have since ended.
      subtitle={list.today < today ? `As of ${formatShortDate(list.today)}` : undefined}
      action={
        renewableCourses.length > 0 && (
          <Button
            compact
            variant="tinted"
            label="Renew all"
            onPress={() => renewCourses(renewableCourses)}
          />
        )
      }
    >
      {list.current.length === 0 && <AppText variant="secondary">None recorded.</AppText>}
      {list.current.map((medicine, index) => (
        <View key={medicine.key} style={[styles.section, index > 0 && styles.divided]}>
          {medicine.courses.map((course) => (
            <CourseSummary key={course.id} course={course} today={list.today} />
          ))}
          <AllergyFlags medicine={medicine} />
        </View>
      ))}
      {footnotes.length > 0 && (
        <View style={[styles.section, styles.divided]}>
          {footnotes.map(({ label, courses, color }) => (
            <AppText key={label} variant="secondary" color={color}>
              {label}: {courses.map(formatMedicineName).join(", ")}
            </AppText>
          ))}
          {list.unstated.map((medicine) => (
            <AllergyFlags key={medicine.key} medicine={medicine} />
          ))}
        </View>
      )}
      <StoppedMedicines list={list} />
      {onShowAll && hasMedicines && (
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
