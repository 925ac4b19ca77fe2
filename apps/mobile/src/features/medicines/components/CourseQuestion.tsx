import type { Course } from "@rubrica/clinical/medicines";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { useToday } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import { CourseSummary } from "./CourseSummary";

type Props = { title: string; courses: Course[]; children: ReactNode };

/** A framed question, in `children`, under the courses that it concerns. */
export function CourseQuestion({ title, courses, children }: Props): ReactElement {
  const today = useToday();
  return (
    <View style={styles.tile}>
      <AppText variant="overline">{title}</AppText>
      {courses.map((course) => (
        <CourseSummary key={course.id} course={course} today={today} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
});
