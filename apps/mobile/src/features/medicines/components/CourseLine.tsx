import { joinParts, type CalendarDate } from "@rubrica/clinical/common";
import { formatFrequency } from "@rubrica/clinical/documents";
import { formatMedicineName, isOutsideCourse, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { describeCourseStatus } from "../describeCourse";

type Props = { course: Course; today: CalendarDate; onPress: () => void };

/** One line, and more for instructions, or for anything but the professional's own continuous medicine. */
export function CourseLine({ course, today, onPress }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const name = formatMedicineName(course);
  const dosage = joinParts([course.dose, formatFrequency(course, language)]);
  const status = describeCourseStatus(course, today, language);
  const isRoutine = course.continuousUse && status.color === "textSecondary";
  const remark = joinParts([
    course.needsReview && t("course.awaitingReview"),
    !isRoutine && status.text,
    isOutsideCourse(course) && t("course.outside"),
  ]);
  return (
    <Touchable
      role="button"
      label={joinParts([name, dosage, course.instructions, remark], ", ")}
      accessibilityHint={t("courseSheet.hint")}
      onPress={onPress}
      style={styles.line}
    >
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="secondary" style={styles.dosage}>
        {dosage}
      </AppText>
      {course.instructions ? (
        <AppText variant="secondary" numberOfLines={2} style={styles.remark}>
          {course.instructions}
        </AppText>
      ) : null}
      {remark ? (
        <AppText
          variant="secondary"
          color={course.needsReview ? "warning" : status.color}
          style={styles.remark}
        >
          {remark}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A dose is never shortened: it wraps beneath a long name.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  dosage: { flexShrink: 1 },
  remark: { width: "100%" },
});
