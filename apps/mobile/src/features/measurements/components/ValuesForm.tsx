import { useNavigation } from "@react-navigation/native";
import { calendarDateSchema } from "@rubrica/clinical/common";
import {
  listFilledValues,
  parseTypedValues,
  typedValuesSchema,
} from "@rubrica/clinical/measurements";
import { findLifetimeDateError, getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { showToast } from "../../../components/feedback/Toast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Card } from "../../../components/primitives/Card";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { getLanguage } from "../../../i18n/language";
import { useAppDispatch, useAppSelector, useToday } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { saveValues } from "../../sync/saveRecords";
import { MeasurementFields } from "./MeasurementFields";

const formSchema = z.object({ date: calendarDateSchema, values: typedValuesSchema });

type Props = { patient: Patient; refusedItemId?: string };

export function ValuesForm({ patient, refusedItemId }: Props): ReactElement {
  const { t } = useTranslation("measurements");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [id] = useState(() => refusedItemId ?? randomUUID());
  const item = useAppSelector(({ outbox }) => outbox.items[id]);
  const { date = today, values = [], answersId } = item?.kind === "measurement" ? item.content : {};
  const form = useSchemaForm(formSchema, { date, values });
  const dateController = useController({ control: form.control, name: "date" });
  const { field: valuesField, formState } = useController({
    control: form.control,
    name: "values",
  });
  const hasValues = listFilledValues(valuesField.value).length > 0;
  const { confirmationSheet, allowLeaving } = useLeaveGuard(hasValues && formState.isDirty);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  const submission = useFormSubmission(form, async (entry) => {
    const dateError = findLifetimeDateError(entry.date, { birthDate: patient.birthDate, today });
    if (dateError) form.setError("date", { message: dateError[getLanguage()] });
    if (dateError || !hasValues || Object.keys(parseTypedValues(entry.values).errors).length > 0) {
      return scrollToFirstError(t("form.empty"));
    }

    const content = {
      patientId: patient.id,
      patientName: getDisplayName(patient),
      ...entry,
      answersId,
    };
    const outcome = await dispatch(saveValues(id, content));
    showToast(outcome === "synced" ? t("form.saved") : t("form.savedOnPhone"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t("form.title")} subtitle={getDisplayName(patient)} />}
      footer={<SubmitButton label={t("form.save")} submission={submission} />}
    >
      <FieldErrorContext value={registerErrorView}>
        <View ref={formRef} collapsable={false} style={styles.form}>
          <Card>
            <DateTimeField
              mode="date"
              label={t("form.date")}
              value={dateController.field.value}
              error={dateController.fieldState.error?.message}
              onChange={dateController.field.onChange}
            />
          </Card>
          <Card>
            <MeasurementFields
              patient={patient}
              value={valuesField.value}
              onChange={valuesField.onChange}
              showsErrors={formState.isSubmitted || submission.isSubmitting}
              readOnly={submission.isSubmitting}
            />
          </Card>
        </View>
      </FieldErrorContext>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
