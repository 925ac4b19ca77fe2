import { formatShortDate, joinParts, type CalendarDate } from "@rubrica/clinical/common";
import { formatMedicineName, isOutsideCourse, type Medicine } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import { describeCourseStatus } from "../describeCourse";
import { CourseCorrections } from "./CourseCorrections";

const PAGE_SIZE = 12;

type Props = { patientId: string; medicine: Medicine; today: CalendarDate };

export function EarlierCourses({ patientId, medicine, today }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { drugName: name, earlierCourses, earlierCourseCount } = medicine;
  const hasMore = visibleCount < earlierCourses.length;
  return (
    <View style={styles.container}>
      <View role="list" aria-label={t("earlier.list", { name })} style={styles.list}>
        {earlierCourses.slice(0, visibleCount).map((course) => {
          const status = describeCourseStatus(course, today, language);
          const title = joinParts([
            !course.recalledPeriod && formatShortDate(course.startDate, language),
            formatMedicineName(course),
          ]);
          return (
            <View key={course.id} role="listitem" style={styles.course}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="secondary">
                {joinParts([
                  course.dose,
                  course.frequency,
                  isOutsideCourse(course) && !course.recalledPeriod && t("course.outside"),
                ])}
              </AppText>
              {course.status !== "renewed" && (
                <AppText variant="secondary" color={status.color}>
                  {status.text}
                </AppText>
              )}
              <CourseCorrections patientId={patientId} course={course} courseName={title} />
            </View>
          );
        })}
      </View>
      {hasMore && (
        <Button
          compact
          variant="link"
          label={t("earlier.showOlder")}
          accessibleName={t("earlier.showOlderName", { name })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && earlierCourseCount > earlierCourses.length && (
        <AppText variant="secondary">{t("earlier.truncated")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
  list: { gap: spacing.sm },
  course: { alignItems: "flex-start", gap: spacing.xxs },
});
