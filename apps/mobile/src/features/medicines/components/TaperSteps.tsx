import { formatShortDate, type CalendarDate } from "@rubrica/clinical/common";
import {
  formatStrengthAndDose,
  getStepIndex,
  isActiveCourse,
  type Course,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, radii, spacing } from "../../../theme";

type Props = { course: Course; today: CalendarDate };

/** Every step of a taper, with today's in bold. Null for any other course. */
export function TaperSteps({ course, today }: Props): ReactElement | null {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  if (course.steps.length === 0) return null;
  const currentIndex = isActiveCourse(course) ? getStepIndex(course, today) : null;
  return (
    <View role="list" aria-label={t("course.steps", { name: course.drugName })} style={styles.tile}>
      {course.steps.map((step, index) => {
        const variant = index === currentIndex ? "label" : "secondary";
        return (
          <View key={step.id} role="listitem" style={styles.step}>
            <AppText variant={variant} style={styles.date}>
              {formatShortDate(step.startDate, language)}
            </AppText>
            <AppText variant={variant} style={styles.regimen}>
              {formatStrengthAndDose(step, language, " · ")}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4, padding: spacing.sm, backgroundColor: colors.page, borderRadius: radii.tile },
  step: { flexDirection: "row", gap: spacing.xs },
  date: { flex: 3 },
  regimen: { flex: 5 },
});
