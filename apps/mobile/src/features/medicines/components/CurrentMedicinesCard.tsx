import { formatShortDate } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  listActiveMedicines,
  listAllMedicines,
  listRenewableCourses,
} from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { colors, spacing } from "../../../theme";
import { useMedicines } from "../hooks/useMedicines";
import { useRenewal } from "../hooks/useRenewal";
import { AllergyFlags } from "./AllergyFlags";
import { CourseSummary } from "./CourseSummary";
import { StoppedMedicines } from "./StoppedMedicines";

type Props = { patient: Pick<Patient, "id">; onShowAll: () => void };

export function CurrentMedicinesCard({ patient, onShowAll }: Props): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const language = useLanguage();
  const { list, query } = useMedicines(patient.id);
  const today = useToday();
  const renewCourses = useRenewal(patient.id);
  if (!list) return <LoadStateCard subject={t("panel.subject")} query={query} />;

  const renewableCourses = listRenewableCourses(list);
  const hasMedicines = listAllMedicines(list).length + list.reactions.length > 0;
  return (
    <Card
      role="region"
      aria-label={t("currentCard.title")}
      title={t("currentCard.title")}
      // A list from the offline cache may hold courses that have since ended.
      subtitle={
        list.today < today
          ? t("currentCard.asOf", { date: formatShortDate(list.today, language) })
          : undefined
      }
      action={
        listActiveMedicines(list).length > 0 && (
          <Button
            compact
            variant="tinted"
            label={t("renewal.all")}
            onPress={renewableCourses.length > 0 ? () => renewCourses(renewableCourses) : onShowAll}
          />
        )
      }
    >
      <StaleDataNotice subject={t("common:subjects.medicines")} query={query} />
      {list.current.length === 0 && <AppText variant="secondary">{t("currentCard.empty")}</AppText>}
      {[...list.current, ...list.upcoming].map((medicine, index) => (
        <View key={medicine.id} style={[styles.section, index > 0 && styles.divided]}>
          {index === list.current.length && (
            <AppText variant="overline">{t("panel.upcoming")}</AppText>
          )}
          {medicine.courses.map((course) => (
            <CourseSummary key={course.id} course={course} today={list.today} />
          ))}
          <AllergyFlags patientId={patient.id} medicine={medicine} />
        </View>
      ))}
      {list.unstated.length > 0 && (
        <View style={[styles.section, styles.divided]}>
          <AppText variant="secondary" color="warning">
            {t("currentCard.unstated", { names: list.unstated.map(formatMedicineName).join(", ") })}
          </AppText>
          {list.unstated.map((medicine) => (
            <AllergyFlags key={medicine.key} patientId={patient.id} medicine={medicine} />
          ))}
        </View>
      )}
      <StoppedMedicines list={list} />
      {hasMedicines && (
        <View style={styles.link}>
          <Button compact variant="link" label={t("currentCard.showAll")} onPress={onShowAll} />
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
