import {
  ADULT_AGE,
  formatAge,
  formatShortDate,
  isYoungerThan,
  joinParts,
  type CalendarDate,
} from "@rubrica/clinical/common";
import { groupSteps, type PrescriptionItem } from "@rubrica/clinical/documents";
import { isOutsideCourse, type LastRegimen } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline, useToday } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import { describeCourseStatus } from "../../medicines/describeCourse";
import { ItemSummary } from "./ItemSummary";

type Props = {
  regimen: LastRegimen;
  birthDate: CalendarDate;
  onApply: (items: PrescriptionItem[]) => void;
};

export function LastRegimenTile({
  regimen: { course, items },
  birthDate,
  onApply,
}: Props): ReactElement {
  const { t } = useTranslation(["prescriptions", "medicines"]);
  const language = useLanguage();
  const today = useToday();
  const isOffline = useIsOffline();
  const remarks = joinParts([
    course.stopReason && describeCourseStatus(course, today, language).text,
    isOutsideCourse(course) && t("medicines:course.outside"),
  ]);
  const warnings = joinParts(
    [
      isYoungerThan(ADULT_AGE, birthDate, course.startDate) &&
        t("lastRegimen.childDose", { age: formatAge(birthDate, course.startDate, language) }),
      isOffline && t("lastRegimen.offline"),
    ],
    "\n",
  );

  return (
    <View role="group" aria-label={t("lastRegimen.title")} style={styles.tile}>
      <AppText variant="label" color="textSecondary">
        {joinParts([t("lastRegimen.title"), formatShortDate(course.startDate, language)])}
      </AppText>
      {groupSteps(items).map((steps, index) => (
        <ItemSummary key={index} steps={steps} />
      ))}
      {remarks ? <AppText variant="label">{remarks}</AppText> : null}
      {warnings ? (
        <AppText variant="secondary" color="warning">
          {warnings}
        </AppText>
      ) : null}
      <Button
        compact
        variant="tinted"
        icon="repeat"
        label={t("lastRegimen.apply")}
        onPress={() => onApply(items)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.page,
    borderRadius: radii.tile,
  },
});
