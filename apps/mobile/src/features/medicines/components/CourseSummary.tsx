import { joinParts, type CalendarDate } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  formatRegimen,
  isOutsideCourse,
  isPastCourse,
  type Course,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { describeCourseStatus } from "../describeCourse";

type Props = { course: Course; today: CalendarDate; startText?: string | null };

export function CourseSummary({ course, today, startText }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const regimen = formatRegimen(course, language);
  const status = describeCourseStatus(course, today, language);
  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong">{joinParts([formatMedicineName(course), course.form])}</AppText>
      {regimen ? (
        <AppText variant="secondary" color="text">
          {regimen}
        </AppText>
      ) : null}
      {course.instructions && !isPastCourse(course) ? (
        <AppText variant="secondary" color="text" numberOfLines={3}>
          {course.instructions}
        </AppText>
      ) : null}
      {startText ? <AppText variant="secondary">{startText}</AppText> : null}
      <AppText variant="secondary" color={status.color}>
        {status.text}
      </AppText>
      {isOutsideCourse(course) && !course.recalledPeriod && (
        <AppText variant="secondary">{joinParts([t("course.outside"), course.prescriber])}</AppText>
      )}
      {course.needsReview && (
        <View style={styles.review}>
          <Badge tone="warning" label={t("course.awaitingReview")} />
          <AppText variant="secondary">{t("course.reviewHint")}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
  review: { alignItems: "flex-start", gap: spacing.xxs, paddingTop: spacing.xs },
});
