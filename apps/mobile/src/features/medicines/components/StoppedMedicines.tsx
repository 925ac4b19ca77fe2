import { formatStopReason, type MedicineList } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { colors, radii, spacing } from "../../../theme";
import { isAdverseReaction, listStoppedCourses } from "../stoppedCourses";

/** Adverse reactions show even beyond this count. */
const MAX_VISIBLE_COUNT = 3;

type Props = { list: MedicineList };

export function StoppedMedicines({ list }: Props): ReactElement | null {
  const courses = listStoppedCourses(list);
  if (courses.length === 0) return null;

  const visibleCourses = courses.filter(
    (course, index) => index < MAX_VISIBLE_COUNT || isAdverseReaction(course),
  );
  const hiddenCount = courses.length - visibleCourses.length;
  return (
    <View role="group" aria-label="Tried and stopped" style={styles.tile}>
      <AppText variant="overline" role="heading">
        Tried and stopped
      </AppText>
      {visibleCourses.map((course) => (
        <AppText
          key={course.id}
          variant="secondary"
          color={isAdverseReaction(course) ? "danger" : "text"}
        >
          <AppText variant="label">{course.drugName} ·</AppText> {formatStopReason(course)}
        </AppText>
      ))}
      {hiddenCount > 0 && <AppText variant="secondary">and {hiddenCount} more</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4, padding: spacing.sm, backgroundColor: colors.page, borderRadius: radii.tile },
});
