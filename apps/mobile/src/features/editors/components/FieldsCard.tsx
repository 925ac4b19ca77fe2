import {
  areAllergiesTicked,
  hasValue,
  isFieldApplicable,
  isTemplateField,
  listCardValueKeys,
  type FieldDefinition,
  type FieldValues,
  type FormCard,
} from "@rubrica/clinical/generalDocuments";
import { formatAllergies } from "@rubrica/clinical/patients";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { Card } from "../../../components/primitives/Card";
import { spacing } from "../../../theme";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { MedicinesField } from "./MedicinesField";
import { ValueField } from "./ValueField";

type Props = Omit<BodyEditorProps, "body"> & {
  card: FormCard;
  fields: FieldValues;
  diagnosisConsent: boolean;
  onFieldChange: FieldChangeHandler;
};

/** Ignores the other cards' values, so that a keystroke renders only its own card. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    shallowEqual({ ...previous, fields: null }, { ...next, fields: null }) &&
    listCardValueKeys(next.card).every((key) => previous.fields[key] === next.fields[key])
  );
}

/** One titled card of a kind's definition. Null when none of its fields applies. */
export const FieldsCard = memo(function FieldsCard({
  card,
  fields,
  diagnosisConsent,
  onChange,
  onFieldChange,
  errors,
  target,
}: Props): ReactElement | null {
  // A field that no longer applies stays while it has text, so that nothing typed is hidden.
  const visibleFields = card.fields
    .filter((field) => target !== null || isTemplateField(field))
    .filter((field) => isFieldApplicable(field, fields) || hasValue(fields[field.key]));
  if (visibleFields.length === 0) return null;

  function renderField(field: FieldDefinition): ReactNode {
    const sharedProps = { errors, onFieldChange };
    if (field.type === "medicines")
      return (
        target && (
          <MedicinesField
            {...sharedProps}
            field={field}
            fields={fields}
            patientId={target.patientId}
          />
        )
      );
    if (field.type === "allergies")
      return (
        target && (
          <FieldFrame label={field.label} error={errors["fields.allergies"]}>
            <Checkbox
              label="Include allergies"
              hint={formatAllergies(target.context.patient)}
              isChecked={areAllergiesTicked(field, fields)}
              onChange={(allergies) => onFieldChange(field, { allergies })}
            />
          </FieldFrame>
        )
      );
    return (
      <ValueField
        {...sharedProps}
        field={field}
        value={fields[field.key]}
        isTemplate={target === null}
      />
    );
  }

  return (
    <Card title={card.title} subtitle={card.subtitle}>
      <View style={styles.fields}>
        {visibleFields.map((field) => (
          <View key={field.key} style={[styles.field, field.type === "time" && styles.narrowField]}>
            {renderField(field)}
            {field.type === "diagnosis" && hasValue(fields[field.key]) && (
              <View>
                <Checkbox
                  label="The patient agreed to the diagnosis being stated"
                  isChecked={diagnosisConsent}
                  onChange={(diagnosisConsent) => onChange({ diagnosisConsent })}
                />
                <FieldError message={errors.diagnosisConsent} />
              </View>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.md },
  field: { width: "100%", gap: spacing.sm },
  // Two share a row where the card is wide enough.
  narrowField: { width: 150, flexGrow: 1 },
});
