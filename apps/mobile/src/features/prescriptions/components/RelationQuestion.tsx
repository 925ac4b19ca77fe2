import { joinParts } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import { formatMedicineName, formatRegimen, type Medicine } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { colors, radii, spacing } from "../../../theme";

type Relation = PrescriptionItem["relationToCurrent"];

const RELATION_OPTIONS: { value: NonNullable<Relation>; label: string }[] = [
  { value: "replaces", label: "Replaces it" },
  { value: "adds", label: "Adds to it" },
];

type Props = {
  medicine: Medicine;
  value: Relation;
  error?: string;
  onChange: (relation: Relation) => void;
};

export function RelationQuestion({ medicine, ...choiceProps }: Props): ReactElement {
  return (
    <View style={styles.question}>
      <AppText variant="overline">Already takes</AppText>
      {medicine.courses.map((course) => (
        <AppText key={course.id}>
          {joinParts([formatMedicineName(course), course.form, formatRegimen(course)])}
        </AppText>
      ))}
      <ChoiceChips
        label="Does this replace it or add to it?"
        options={RELATION_OPTIONS}
        {...choiceProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
});
