import {
  areAllergiesTicked,
  hasValue,
  isFieldApplicable,
  isTemplateField,
  readText,
  type FieldDefinition,
  type FieldValues,
  type FormCard,
} from "@rubrica/clinical/generalDocuments";
import { formatAllergies } from "@rubrica/clinical/patients";
import { createContext, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { MedicinesField } from "./MedicinesField";
import { TreatmentPicker } from "./TreatmentPicker";
import { ValueField } from "./ValueField";

/** A context, so that a keystroke reaches the fields without rendering the cards around them. */
export const FieldValuesContext = createContext<FieldValues>({});

type SharedProps = Omit<BodyEditorProps, "body"> & {
  diagnosisConsent: boolean;
  onFieldChange: FieldChangeHandler;
};

/** A field that no longer applies stays while it has text, so that nothing typed is hidden. */
function isFieldVisible(field: FieldDefinition, fields: FieldValues, isTemplate: boolean): boolean {
  if (isTemplate && !isTemplateField(field)) return false;
  return isFieldApplicable(field, fields) || hasValue(fields[field.key]);
}

function CardField({
  field,
  diagnosisConsent,
  onChange,
  onFieldChange,
  errors,
  target,
}: SharedProps & { field: FieldDefinition }): ReactElement | null {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const fields = use(FieldValuesContext);
  if (!isFieldVisible(field, fields, target === null)) return null;

  const value = fields[field.key];
  const includesAllergies = field.type === "allergies" && areAllergiesTicked(field, fields);
  const medicinesField = field.type === "medicines" && target && (
    <MedicinesField
      field={field}
      fields={fields}
      patientId={target.patientId}
      errors={errors}
      onFieldChange={onFieldChange}
    />
  );

  return (
    <View style={[styles.field, field.type === "time" && styles.narrowField]}>
      {medicinesField}
      {field.type === "allergies" && target && (
        <FieldFrame label={field.label[language]} error={errors["fields.allergies"]}>
          <Checkbox
            label={t("fields.includeAllergies")}
            hint={formatAllergies(target.context.patient, language)}
            isChecked={includesAllergies}
            onChange={(allergies) => onFieldChange(field, { allergies })}
          />
        </FieldFrame>
      )}
      {field.type !== "medicines" && field.type !== "allergies" && (
        <ValueField
          field={field}
          value={value}
          isTemplate={target === null}
          errors={errors}
          onFieldChange={onFieldChange}
        />
      )}
      {field.type === "list" && field.offersTreatments && target && (
        <TreatmentPicker
          patientId={target.patientId}
          text={readText(value)}
          onChangeText={(text) => onFieldChange(field, { [field.key]: text })}
        />
      )}
      {field.type === "diagnosis" && hasValue(value) && (
        <View>
          <Checkbox
            label={t("fields.diagnosisConsent")}
            isChecked={diagnosisConsent}
            onChange={(diagnosisConsent) => onChange({ diagnosisConsent })}
          />
          <FieldError message={errors.diagnosisConsent} />
        </View>
      )}
    </View>
  );
}

/** One titled card of a kind's definition. Null when none of its fields applies. */
export function FieldsCard({
  card,
  diagnosisConsent,
  onChange,
  onFieldChange,
  errors,
  target,
}: SharedProps & { card: FormCard }): ReactElement | null {
  const language = useLanguage();
  const fields = use(FieldValuesContext);
  if (!card.fields.some((field) => isFieldVisible(field, fields, target === null))) return null;

  // Rest props would be a new object at each keystroke, and would render the whole card.
  const sharedProps = { diagnosisConsent, onChange, onFieldChange, errors, target };

  return (
    <Card title={card.title[language]} subtitle={card.subtitle?.[language]}>
      <View style={styles.fields}>
        {card.fields.map((field) => (
          <CardField key={field.key} {...sharedProps} field={field} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.md },
  field: { width: "100%", gap: spacing.sm },
  // Two share a row where the card is wide enough.
  narrowField: { width: 150, flexGrow: 1 },
});
