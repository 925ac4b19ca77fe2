import {
  NOTE_CATEGORY_LABELS,
  noteCategorySchema,
  type VisitInput,
} from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Segments } from "../../../components/fields/Segments";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { AttachmentPicker } from "../../attachments/components/AttachmentPicker";
import { ConditionField } from "../../conditions/components/ConditionField";
import { MeasurementFields } from "../../measurements/components/MeasurementFields";
import type { VisitFormState } from "../hooks/useVisitForm";
import { VisitTextFields } from "./VisitTextFields";

type Props = { patient: Patient; form: VisitFormState; onRetry: () => void };

export function VisitFields({ patient, form, onRetry }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const isDentist = useProfessional().profession === "dentist";
  const { visit, changeVisit, errors, isSaving, uploads } = form;
  const categoryOptions = noteCategorySchema.exclude(["answer"]).options.map((value) => ({
    value,
    label: NOTE_CATEGORY_LABELS[value][language],
  }));

  return (
    <>
      <Card>
        <Segments<VisitInput["category"]>
          options={categoryOptions}
          value={visit.category}
          onChange={(category) => changeVisit({ category })}
        />
        <VisitTextFields
          form={form}
          label={t("note.title")}
          placeholder={t("noteForm.placeholder")}
          hint={t("noteForm.hint")}
        />
      </Card>
      <Card>
        <AppText variant="overline" role="heading">
          {t("noteForm.values")}
        </AppText>
        <MeasurementFields
          patient={patient}
          value={visit.values}
          showsErrors={Object.keys(errors).length > 0}
          readOnly={isSaving}
          omitsDefaults={isDentist}
          onChange={(values) => changeVisit({ values })}
        />
      </Card>
      <Card>
        <AppText variant="overline" role="heading">
          {t("noteForm.condition")}
        </AppText>
        <ConditionField
          patientId={patient.id}
          conditionId={visit.conditionId}
          value={visit.condition}
          errors={errors}
          onChange={(condition) => changeVisit({ condition })}
        />
      </Card>
      <Card>
        <AppText variant="overline" role="heading">
          {t("noteForm.files")}
        </AppText>
        <AttachmentPicker uploads={uploads} onRetry={onRetry} />
      </Card>
      <Card>
        <DateTimeField
          mode="date"
          label={t("noteForm.date")}
          hint={t("noteForm.dateHint")}
          value={visit.date}
          error={errors.date}
          onChange={(date) => changeVisit({ date })}
        />
      </Card>
    </>
  );
}
