import {
  hasPrivateCondition,
  hasValue,
  isFieldApplicable,
  isHistoryField,
  isTemplateField,
  readText,
  type FieldDefinition,
  type FieldValues,
  type FormCard,
} from "@rubrica/clinical/generalDocuments";
import { createContext, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { GuardianChip } from "./GuardianChip";
import { HistoryField } from "./HistoryField";
import { TreatmentPicker } from "./TreatmentPicker";
import { ValueField } from "./ValueField";

/** A context, so that a keystroke reaches the fields without rendering the cards around them. */
export const FieldValuesContext = createContext<FieldValues>({});

type SharedProps = Omit<BodyEditorProps, "body"> & {
  diagnosisConsent: boolean;
  onFieldChange: FieldChangeHandler;
};

/** A field that no longer applies stays while it has text, so that nothing typed is hidden. */
function isFieldVisible(
  field: FieldDefinition,
  fields: FieldValues,
  target: BodyEditorProps["target"],
): boolean {
  if (!target && !isTemplateField(field)) return false;
  if (field.type === "latestValues") {
    const values = target?.context.latestValues;
    return values !== undefined && (values.length > 0 || hasValue(fields.latestValues));
  }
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
  const fields = use(FieldValuesContext);
  if (!isFieldVisible(field, fields, target)) return null;

  const value = fields[field.key];
  const offersTreatments = field.type === "list" && field.offersTreatments && target !== null;

  return (
    <View style={[styles.field, field.type === "time" && styles.narrowField]}>
      {isHistoryField(field) && target && (
        <HistoryField
          field={field}
          fields={fields}
          target={target}
          errors={errors}
          onFieldChange={onFieldChange}
        />
      )}
      {!isHistoryField(field) && (
        <ValueField
          field={field}
          value={value}
          patientId={target?.patientId ?? null}
          errors={errors}
          onFieldChange={onFieldChange}
        />
      )}
      {field.getGuardianValues && target && (
        <GuardianChip
          field={field}
          fields={fields}
          guardian={target.context.patient}
          onFieldChange={onFieldChange}
        />
      )}
      {offersTreatments && hasValue(value) && hasPrivateCondition(target.context) && (
        <AppText variant="label" color="warning">
          {t("confirmation.subtitle")}
        </AppText>
      )}
      {offersTreatments && (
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
  if (!card.fields.some((field) => isFieldVisible(field, fields, target))) return null;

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
