import { formatShortDate } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  listActiveMedicines,
  listRenewableCourses,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import { useMedicines } from "../hooks/useMedicines";
import { useRenewal } from "../hooks/useRenewal";
import { AllergyFlags } from "./AllergyFlags";
import { CourseLine } from "./CourseLine";
import { CourseSheet } from "./CourseSheet";
import { StoppedMedicines } from "./StoppedMedicines";

type Props = { patient: Pick<Patient, "id" | "allergies">; onShowAll: () => void };

/** Takes no room when nothing is taken and nothing was stopped. */
export function CurrentMedicinesCard({ patient, onShowAll }: Props): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const isLargeText = useIsLargeTextLayout();
  const language = useLanguage();
  const { list, query } = useMedicines(patient.id);
  const today = useToday();
  const renewCourses = useRenewal(patient.id);
  const [openCourseId, setOpenCourseId] = useState<string | null>(null);
  if (!list) return <LoadStateCard subject={t("panel.subject")} query={query} />;

  const staleNotice = <StaleDataNotice subject={t("common:subjects.medicines")} query={query} />;
  const listedMedicines = [...list.current, ...list.upcoming];
  const hasMedicines = listedMedicines.length + list.unstated.length > 0;
  const hasStops =
    list.reactions.length > 0 || list.past.some(({ status }) => status === "stopped");
  if (!hasMedicines && !hasStops) return staleNotice;

  const renewableCourses = listRenewableCourses(list);
  const canRenewAll = renewableCourses.length > 0;
  const openCourse = listedMedicines
    .flatMap(({ courses }) => courses)
    .find(({ id }) => id === openCourseId);
  return (
    <>
      {staleNotice}
      <Card role="region" aria-label={t("currentCard.title")} style={styles.card}>
        <Row wrap={isLargeText} style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="overline" role="heading">
              {t("currentCard.title")}
            </AppText>
            {!hasMedicines && <AppText>{t("currentCard.empty")}</AppText>}
            {/* A list from the offline cache may hold courses that have since ended. */}
            {list.today < today && (
              <AppText variant="secondary" color="warning">
                {t("currentCard.asOf", { date: formatShortDate(list.today, language) })}
              </AppText>
            )}
          </View>
          {listActiveMedicines(list).length > 0 && (
            <Button
              compact
              variant="link"
              icon="repeat"
              label={canRenewAll ? t("renewal.all") : t("renewal.choose")}
              onPress={canRenewAll ? () => renewCourses(renewableCourses) : onShowAll}
            />
          )}
        </Row>
        {listedMedicines.map((medicine) => (
          <Fragment key={medicine.id}>
            {medicine.courses.map((course) => (
              <CourseLine
                key={course.id}
                course={course}
                today={list.today}
                onPress={() => setOpenCourseId(course.id)}
              />
            ))}
            <AllergyFlags allergyTags={patient.allergies} medicine={medicine} style={styles.flag} />
          </Fragment>
        ))}
        {list.unstated.length > 0 && (
          <AppText variant="secondary" color="warning" style={styles.section}>
            {t("currentCard.unstated", { names: list.unstated.map(formatMedicineName).join(", ") })}
          </AppText>
        )}
        {list.unstated.map((medicine) => (
          <AllergyFlags
            key={medicine.key}
            allergyTags={patient.allergies}
            medicine={medicine}
            style={styles.flag}
          />
        ))}
        {hasStops && <StoppedMedicines list={list} style={styles.section} />}
      </Card>
      {openCourse && (
        <CourseSheet
          patientId={patient.id}
          course={openCourse}
          today={list.today}
          onClose={() => setOpenCourseId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xxs, paddingBottom: spacing.xs },
  // The button's own padding would indent its label.
  header: { marginRight: -spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  flag: { paddingBottom: spacing.sm },
  section: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
