import type { CalendarDate } from "@rubrica/clinical/common";
import type { Course, Medicine } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { useLocalPatient } from "../../patients/hooks/useLocalPatient";
import { describeRegimenStart, formatCourseName } from "../describeCourse";
import type { RenewalSelection } from "../hooks/useRenewalSelection";
import { AllergyFlags } from "./AllergyFlags";
import { CourseActions } from "./CourseActions";
import { CourseSummary } from "./CourseSummary";
import { EarlierCourses } from "./EarlierCourses";
import { TaperSteps } from "./TaperSteps";

type Props = {
  patientId: string;
  medicine: Medicine;
  today: CalendarDate;
  /** Omitted for a past or upcoming medicine, which has no tick box. */
  selection?: RenewalSelection;
};

export function MedicineRow({ patientId, medicine, today, selection }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const allergyTags = useLocalPatient(patientId)?.allergies;
  const [isExpanded, setIsExpanded] = useState(false);
  const isPast = !selection && medicine.status !== "upcoming";
  // A past medicine is mostly read, so its actions wait behind a button.
  const [showsActions, setShowsActions] = useState(!isPast);
  const { courses, earlierCourseCount } = medicine;
  const expanderLabel = t("earlier.expand", { count: earlierCourseCount });

  const expander = earlierCourseCount > 0 && (
    <Touchable
      role="button"
      label={`${expanderLabel}, ${medicine.drugName}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.expander}
    >
      <AppText variant="label" color="primary">
        {expanderLabel}
      </AppText>
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="primary" size={16} />
    </Touchable>
  );

  function renderCourse(course: Course, index: number): ReactElement {
    const courseName = formatCourseName(course, medicine, language);
    return (
      <View key={course.id} style={styles.course}>
        <Row alignTop>
          <CourseSummary
            course={course}
            today={today}
            startText={describeRegimenStart(course, medicine, language)}
          />
          {selection && (
            <Checkbox
              hideLabel
              label={t("renewal.select", { name: courseName })}
              isChecked={selection.courses.includes(course)}
              onChange={(isChecked) => selection.setSelected(course, isChecked)}
            />
          )}
          {isPast && (
            <Touchable
              role="button"
              label={t("course.options", { name: courseName })}
              aria-expanded={showsActions}
              onPress={() => setShowsActions(!showsActions)}
              style={styles.optionsButton}
            >
              <Icon name="ellipsis-horizontal" />
            </Touchable>
          )}
        </Row>
        {(!isPast || showsActions) && <TaperSteps course={course} today={today} />}
        {index === 0 && !isPast && <AllergyFlags allergyTags={allergyTags} medicine={medicine} />}
        <Row wrap style={styles.actions}>
          {index === courses.length - 1 && expander}
          {showsActions && (
            <CourseActions patientId={patientId} course={course} courseName={courseName} />
          )}
        </Row>
      </View>
    );
  }

  return (
    <View role="group" aria-label={medicine.drugName} style={styles.medicine}>
      {courses.map(renderCourse)}
      {isExpanded && <EarlierCourses patientId={patientId} medicine={medicine} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  medicine: { gap: spacing.sm, paddingVertical: spacing.sm },
  course: { gap: spacing.xs },
  optionsButton: { alignItems: "center", justifyContent: "center" },
  actions: { justifyContent: "flex-end" },
  expander: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.xxs },
});
