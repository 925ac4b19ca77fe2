import {
  readText,
  type FieldDefinition,
  type FieldValues,
} from "@rubrica/clinical/generalDocuments";
import { formatGuardian, type Guardian } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";

type Props = {
  field: FieldDefinition;
  fields: FieldValues;
  guardian: Guardian;
  onFieldChange: FieldChangeHandler;
};

/** Null when the patient has no guardian, or `fields` already name them. */
export function GuardianChip({
  field,
  fields,
  guardian,
  onFieldChange,
}: Props): ReactElement | null {
  const { t } = useTranslation("editors");
  const { guardianName, guardianRelationship } = guardian;
  if (!guardianName || !field.getGuardianValues) return null;

  const values = field.getGuardianValues(guardianName, guardianRelationship ?? "");
  const isApplied = Object.entries(values).every(
    ([key, value]) => value === "" || readText(fields[key]) === value,
  );
  if (isApplied) return null;

  return (
    <View style={styles.row}>
      <Chip
        icon="people-outline"
        label={t("guardian.use", { guardian: formatGuardian(guardian) })}
        onPress={() => onFieldChange(field, values)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
