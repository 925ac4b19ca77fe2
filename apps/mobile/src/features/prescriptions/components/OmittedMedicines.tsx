import { joinParts } from "@rubrica/clinical/common";
import {
  formatMedicineName,
  formatRegimen,
  type Course,
  type RenewalOmission,
} from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RowGroup } from "../../../components/lists/RowGroup";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { spacing } from "../../../theme";

const TITLE = "Left out of this renewal";

type Props = {
  omissions: RenewalOmission[];
  canAdd: boolean;
  onAdd: (course: Course) => void;
};

export function OmittedMedicines({ omissions, canAdd, onAdd }: Props): ReactElement | null {
  if (omissions.length === 0) return null;
  return (
    <View role="region" aria-label={TITLE}>
      <RowGroup title={TITLE}>
        {omissions.map(({ course, reason }) => (
          <Row key={course.id} style={styles.row}>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{formatMedicineName(course)}</AppText>
              <AppText variant="secondary">
                {joinParts([formatRegimen(course, "en"), reason.en], "\n")}
              </AppText>
            </View>
            <Button
              compact
              variant="tinted"
              icon="add"
              label="Add"
              accessibleName={`Add ${formatMedicineName(course)}`}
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
