import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow } from "@rubrica/clinical/documents";
import { listRequestedMeasurements } from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { ToothField } from "../../../components/clinical/ToothField";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { AttachmentPicker } from "../../attachments/components/AttachmentPicker";
import { useGetDocumentQuery } from "../../documents/api";
import { VisitScreen } from "../../history/components/VisitScreen";
import type { VisitSource } from "../../history/hooks/useVisitForm";
import { useVisitScreen } from "../../history/hooks/useVisitScreen";
import { MeasurementFields } from "../../measurements/components/MeasurementFields";

/** Text, values and files that answer one request. It works without the request's document. */
export function AnswerForm(source: VisitSource & { answersId: string }): ReactElement {
  const { t } = useTranslation(["answers", "history"]);
  const language = useLanguage();
  const isDentist = useProfessional().profession === "dentist";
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
      patientName={source.patient.name}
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
        <TextField
          multiline
          label={t("form.text")}
          placeholder={t("form.placeholder")}
          hint={t("form.hint")}
          value={visit.text}
          error={errors.text}
          readOnly={isSaving}
          onChangeText={(text) => changeVisit({ text })}
          style={styles.text}
        />
        {isDentist && (
          <ToothField
            label={t("history:noteForm.teeth")}
            teeth={visit.teeth}
            onChange={(teeth) => changeVisit({ teeth })}
          />
        )}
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

const styles = StyleSheet.create({ text: { minHeight: 100 } });
