import { useNavigation } from "@react-navigation/native";
import { formatLongPartialDate, parsePartialDate } from "@rubrica/clinical/conditions";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { showToast } from "../../../components/feedback/Toast";
import { TextField } from "../../../components/fields/TextField";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { FormTextField } from "../../../forms/FormTextField";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline } from "../../../store/hooks";
import { DrugNameField } from "../../decisionSupport/components/DrugNameField";
import { usePastMedicineForm, type PastMedicineValues } from "../hooks/usePastMedicineForm";
import { MedicineFormScreen } from "./MedicineFormScreen";
import { StopReasonFields } from "./StopReasonFields";

const DOSAGE_ROWS = [
  ["strength", "dose"],
  ["frequency", "route"],
] as const;

/** The hint shows how the typed date was read. */
function RecalledDateField({ name }: { name: "start" | "end" }): ReactElement {
  const { t } = useTranslation(["medicines", "conditions"]);
  const language = useLanguage();
  const { field, fieldState } = useController<PastMedicineValues, typeof name>({ name });
  const text = field.value ?? "";
  const date = parsePartialDate(text);
  const dateText = date && formatLongPartialDate(date, language);
  return (
    <TextField
      label={t(`pastForm.${name}`)}
      placeholder={t("conditions:fields.sincePlaceholder")}
      hint={dateText && dateText !== text ? dateText : undefined}
      keyboardType="numbers-and-punctuation"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      value={text}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

export function PastMedicineForm({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation(["medicines", "prescriptions"]);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { form, submission } = usePastMedicineForm(patient, closeForm);
  const { control, formState } = form;
  const { field: drugName } = useController({ control, name: "drugName" });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    showToast(t("outside.saved"));
    navigation.goBack();
  }

  return (
    <MedicineFormScreen
      header={<ScreenHeader title={t("pastForm.title")} subtitle={getDisplayName(patient)} />}
      formState={formState}
      submission={submission}
      submitButton={
        <Button
          label={t("outside.save")}
          isLoading={formState.isSubmitting}
          onPress={submission.submitForm}
        />
      }
    >
      {isOffline && (
        <AlertCard
          tone="warning"
          title={t("pastForm.offlineTitle")}
          message={t("stop.offlineMessage")}
        />
      )}
      <FormProvider {...form}>
        <Card title={t("outside.medicine")} subtitle={t("pastForm.medicineHint")}>
          <DrugNameField
            autoFocus
            label={t("prescriptions:fields.drugName")}
            enterKeyHint="done"
            value={drugName.value}
            error={formState.errors.drugName?.message}
            onChangeText={drugName.onChange}
          />
          {DOSAGE_ROWS.map((names) => (
            <Row key={names[0]} alignTop>
              {names.map((name) => (
                <FormTextField
                  key={name}
                  grow
                  control={control}
                  name={name}
                  label={t(`prescriptions:fields.${name}`)}
                  autoComplete="off"
                  autoCorrect={false}
                  enterKeyHint="done"
                />
              ))}
            </Row>
          ))}
        </Card>
        <Card title={t("pastForm.dates")} subtitle={t("pastForm.datesHint")}>
          <RecalledDateField name="start" />
          <RecalledDateField name="end" />
        </Card>
        <Card title={t("pastForm.reason")}>
          <StopReasonFields patient={patient} drugName={drugName.value} />
        </Card>
      </FormProvider>
      {confirmationSheet}
    </MedicineFormScreen>
  );
}
