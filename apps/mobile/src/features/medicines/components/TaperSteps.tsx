import { formatShortDate, joinParts, type CalendarDate } from "@rubrica/clinical/common";
import { formatFrequency } from "@rubrica/clinical/documents";
import { getStepIndex, isActiveCourse, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { colors, radii, spacing } from "../../../theme";

type Props = { course: Course; today: CalendarDate };

/** Every step of a taper, with today's in bold. Null for any other course. */
export function TaperSteps({ course, today }: Props): ReactElement | null {
  if (course.steps.length === 0) return null;
  const currentIndex = isActiveCourse(course) ? getStepIndex(course, today) : null;
  return (
    <View role="list" aria-label={`Steps of ${course.drugName}`} style={styles.tile}>
      {course.steps.map((step, index) => {
        const variant = index === currentIndex ? "label" : "secondary";
        return (
          <View key={step.id} role="listitem" style={styles.step}>
            <AppText variant={variant} style={styles.date}>
              {formatShortDate(step.startDate)}
            </AppText>
            <AppText variant={variant} style={styles.regimen}>
              {joinParts([step.strength, step.dose, formatFrequency(step, "en")])}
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
