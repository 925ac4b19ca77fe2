import { joinParts } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  formatRegimen,
  type Course,
  type RenewalOmission,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RowGroup } from "../../../components/lists/RowGroup";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";

type Props = {
  omissions: RenewalOmission[];
  canAdd: boolean;
  onAdd: (course: Course) => void;
};

export function OmittedMedicines({ omissions, canAdd, onAdd }: Props): ReactElement | null {
  const { t } = useTranslation("prescriptions");
  const language = useLanguage();
  if (omissions.length === 0) return null;
  return (
    <View role="region" aria-label={t("omitted.title")}>
      <RowGroup title={t("omitted.title")}>
        {omissions.map(({ course, reason }) => (
          <Row key={course.id} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{formatMedicineName(course)}</AppText>
              <AppText variant="secondary">
                {joinParts([formatRegimen(course, language), reason[language]], "\n")}
              </AppText>
            </View>
            <Button
              compact
              variant="tinted"
              icon="add"
              label={t("omitted.add")}
              accessibleName={t("omitted.addName", { name: formatMedicineName(course) })}
              disabled={!canAdd}
              onPress={() => onAdd(course)}
            />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
