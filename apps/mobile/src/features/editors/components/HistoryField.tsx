import type { FieldErrors } from "@rubrica/clinical/common";
import {
  areAllergiesTicked,
  type FieldValues,
  type HistoryFieldDefinition,
} from "@rubrica/clinical/generalDocuments";
import { formatAllergies } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { useLanguage } from "../../../i18n/language";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";
import { ConditionsField } from "./ConditionsField";
import { LatestValuesField } from "./LatestValuesField";
import { MedicinesField } from "./MedicinesField";

type Props = {
  field: HistoryFieldDefinition;
  fields: FieldValues;
  target: NonNullable<BodyEditorProps["target"]>;
  errors: FieldErrors;
  onFieldChange: FieldChangeHandler;
};

/** The boxes that choose what a letter prints of one part of the patient's record. */
export function HistoryField({
  field,
  fields,
  target,
  errors,
  onFieldChange,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const { patientId, context } = target;
  const error = errors[`fields.${field.key}`];

  switch (field.type) {
    case "conditions":
      return (
        <ConditionsField
          field={field}
          fields={fields}
          patientId={patientId}
          error={error}
          onFieldChange={onFieldChange}
        />
      );
    case "medicines":
      return (
        <MedicinesField
          field={field}
          fields={fields}
          patientId={patientId}
          errors={errors}
          onFieldChange={onFieldChange}
        />
      );
    case "allergies":
      return (
        <FieldFrame label={field.label[language]} error={error}>
          <Checkbox
            label={t("fields.includeAllergies")}
            hint={formatAllergies(context.patient, language)}
            isChecked={areAllergiesTicked(field, fields)}
            onChange={(allergies) => onFieldChange(field, { allergies })}
          />
        </FieldFrame>
      );
    case "latestValues":
      return (
        <LatestValuesField
          field={field}
          ticks={fields.latestValues}
          values={context.latestValues ?? []}
          error={error}
          onFieldChange={onFieldChange}
        />
      );
  }
}
