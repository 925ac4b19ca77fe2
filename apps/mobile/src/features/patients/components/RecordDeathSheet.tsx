import { getDisplayName, recordDeathSchema, type Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { AppText } from "../../../components/primitives/AppText";
import { Sheet } from "../../../components/sheets/Sheet";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useFormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useAppDispatch } from "../../../store/hooks";
import { recordDeath } from "../deathApi";

type Props = { patient: Patient; onClose: () => void };

/** Also corrects the date. A new one starts empty, so that a stray tap records nothing. */
export function RecordDeathSheet({ patient, onClose }: Props): ReactElement {
  const { t } = useTranslation("patients");
  const dispatch = useAppDispatch();
  const mode = patient.deathDate ? "deathCorrection" : "deathSheet";
  const form = useSchemaForm(recordDeathSchema, { date: patient.deathDate ?? undefined });
  const submission = useFormSubmission(form, async (request) => {
    await dispatch(recordDeath(patient.id, request));
    showToast(t(`${mode}.done`));
    onClose();
  });

  return (
    <Sheet title={t(`${mode}.title`)} subtitle={getDisplayName(patient)} onClose={onClose}>
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t("deathSheet.date")}
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <AppText>{t(`${mode}.message`)}</AppText>
      <SubmitButton label={t(`${mode}.submit`)} submission={submission} />
    </Sheet>
  );
}
