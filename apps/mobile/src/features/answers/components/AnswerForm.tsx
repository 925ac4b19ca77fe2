import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow } from "@rubrica/clinical/documents";
import { listRequestedMeasurements } from "@rubrica/clinical/measurements";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { AttachmentPicker } from "../../attachments/components/AttachmentPicker";
import { useGetDocumentQuery } from "../../documents/api";
import { VisitScreen } from "../../history/components/VisitScreen";
import { VisitTextFields } from "../../history/components/VisitTextFields";
import type { VisitSource } from "../../history/hooks/useVisitForm";
import { useVisitScreen } from "../../history/hooks/useVisitScreen";
import { MeasurementFields } from "../../measurements/components/MeasurementFields";

/** Text, values and files that answer one request. It works without the request's document. */
export function AnswerForm(source: VisitSource & { answersId: string }): ReactElement {
  const { t } = useTranslation(["answers", "history"]);
  const language = useLanguage();
  const request = useGetDocumentQuery(source.answersId).currentData;
  const screen = useVisitScreen(source, {
    synced: t("form.saved"),
    savedOnPhone: t("form.savedOnPhone"),
  });
  const { visit, changeVisit, errors, isSaving, uploads } = screen.form;
  const requestRow = request && describeDocumentRow(request, language);
  const examNames = request?.examItems.map(({ examName }) => examName) ?? [];

  return (
    <VisitScreen
      screen={screen}
      patientName={getDisplayName(source.patient)}
      title={t("form.title")}
      discardLabel={t("form.discard")}
      discardTitle={t("form.discardTitle")}
      actions={
        <Button
          label={t("form.save")}
          isLoading={isSaving || uploads.isPicking}
          onPress={screen.submitVisit}
        />
      }
    >
      <Card
        title={requestRow?.label}
        subtitle={
          request && joinParts([formatShortDate(request.date, language), requestRow?.summary])
        }
      >
        <VisitTextFields
          form={screen.form}
          label={t("form.text")}
          placeholder={t("form.placeholder")}
          hint={t("form.hint")}
        />
      </Card>
      <Card>
        <AppText variant="overline" role="heading">
          {t("form.files")}
        </AppText>
        <AttachmentPicker uploads={uploads} onRetry={screen.submitVisit} />
      </Card>
      <Card>
        <AppText variant="overline" role="heading">
          {t("history:noteForm.values")}
        </AppText>
        <MeasurementFields
          patient={source.patient}
          value={visit.values}
          initialMeasurements={listRequestedMeasurements(examNames)}
          showsErrors={Object.keys(errors).length > 0}
          readOnly={isSaving}
          onChange={(values) => changeVisit({ values })}
        />
      </Card>
      <Card>
        <DateTimeField
          mode="date"
          label={t("history:noteForm.date")}
          hint={t("form.dateHint")}
          value={visit.date}
          error={errors.date}
          onChange={(date) => changeVisit({ date })}
        />
      </Card>
    </VisitScreen>
  );
}
