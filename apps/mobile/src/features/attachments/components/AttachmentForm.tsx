import { findAttachmentDateError, type PendingAttachment } from "@rubrica/clinical/attachments";
import { calendarDateSchema, toothSetSchema } from "@rubrica/clinical/common";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "../../../components/buttons/Button";
import { ToothField } from "../../../components/clinical/ToothField";
import { showToast } from "../../../components/feedback/Toast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { getLanguage } from "../../../i18n/language";
import { useAppDispatch, useProfessional, useToday } from "../../../store/hooks";
import { useAttachmentUploads } from "../hooks/useAttachmentUploads";
import { deletePendingAttachments } from "../pickAttachments";
import { AttachmentPicker } from "./AttachmentPicker";

const detailsSchema = z.object({ date: calendarDateSchema, teeth: toothSetSchema });

type Props = { patient: Patient; initialTeeth: string[]; onSaved: () => void };

/** The date and teeth apply to every file. */
export function AttachmentForm({ patient, initialTeeth, onSaved }: Props): ReactElement {
  const { t } = useTranslation(["attachments", "common"]);
  const dispatch = useAppDispatch();
  const today = useToday();
  const isDentist = useProfessional().profession === "dentist";
  const [files, setFiles] = useState<PendingAttachment[]>([]);
  const uploads = useAttachmentUploads(patient.id, files, setFiles);
  const { confirmationSheet, allowLeaving } = useLeaveGuard(files.length > 0);

  const form = useSchemaForm(detailsSchema, { date: today, teeth: initialTeeth });
  const { control } = form;
  const { field: date, fieldState: dateState } = useController({ control, name: "date" });
  const teeth = useController({ control, name: "teeth" }).field;

  const { submitForm, isSubmitting } = useFormSubmission(form, async (details) => {
    const dateError = findAttachmentDateError(details.date, today);
    if (dateError) return form.setError("date", { message: dateError[getLanguage()] });
    if (!(await uploads.uploadAll(details))) return;
    showToast(t("picker.saved", { count: uploads.storedCount + files.length }));
    allowLeaving();
    onSaved();
  });

  const deleteUnsentFiles = useEffectEvent(() => dispatch(deletePendingAttachments(files)));
  useEffect(() => () => deleteUnsentFiles(), []);

  return (
    <Screen
      header={<ScreenHeader title={t("form.title")} subtitle={getDisplayName(patient)} />}
      footer={
        <Button
          label={t("common:actions.save")}
          disabled={files.length === 0 || uploads.isPicking}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <AttachmentPicker uploads={uploads} onRetry={submitForm} />
        {files.length === 0 && <AppText variant="secondary">{t("form.hint")}</AppText>}
      </Card>
      <Card style={isSubmitting && styles.locked}>
        <DateTimeField
          mode="date"
          label={t("form.date")}
          hint={t("form.dateHint")}
          value={date.value}
          error={dateState.error?.message}
          onChange={date.onChange}
        />
        {isDentist && (
          <ToothField label={t("form.teeth")} teeth={teeth.value} onChange={teeth.onChange} />
        )}
      </Card>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: "none" } });
