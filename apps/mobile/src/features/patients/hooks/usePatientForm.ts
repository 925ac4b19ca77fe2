import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isRequestError } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { useFormSubmission, type FormSubmission } from "../../../forms/useFormSubmission";
import { useSchemaForm } from "../../../forms/useSchemaForm";
import { useAppDispatch, useProfessional, useToday } from "../../../store/hooks";
import { usePatientOutboxItem } from "../../../store/outboxHooks";
import { savePatient, type SaveOutcome } from "../../sync/saveRecords";
import { findDuplicatePatient, type DuplicatePatient } from "../findDuplicatePatient";
import {
  createPatientFormSchema,
  toFormValues,
  type PatientFormValues,
} from "../patientFormSchema";

export type PatientFormHandle = UseFormReturn<PatientFormValues, unknown, PatientFields>;

type Options = {
  patientId: string;
  /** The record that the form opened with, or null for a new patient. */
  base: Patient | null;
  onSaved: () => void;
  onSavedForMerge: (existingId: string) => void;
};

type Duplicate = DuplicatePatient & { enteredFields: PatientFields };

type PatientFormState = {
  form: PatientFormHandle;
  submission: FormSubmission;
  saveAsDifferentPerson: () => Promise<void>;
  /** Saves the form, without a tax ID that `duplicate` holds. */
  saveForMerge: (duplicate: DuplicatePatient) => Promise<void>;
  duplicate: Duplicate | null;
  dismissDuplicate: () => void;
};

export function usePatientForm({
  patientId,
  base,
  onSaved,
  onSavedForMerge,
}: Options): PatientFormState {
  const { t } = useTranslation("patients");
  const dispatch = useAppDispatch();
  const today = useToday();
  const { phoneRegion } = useProfessional();
  const storedFields = usePatientOutboxItem(patientId)?.baseContent ?? base;
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null);
  const form = useSchemaForm(
    createPatientFormSchema({ today, phoneRegion, deathDate: base?.deathDate }),
    toFormValues(base),
  );

  function storeFields(fields: PatientFields): Promise<SaveOutcome> {
    setDuplicate(null);
    return dispatch(savePatient(patientId, fields, base)).catch((error: unknown) => {
      if (isRequestError(error) && error.existingId) {
        setDuplicate({ existingId: error.existingId, sharedField: "taxId", enteredFields: fields });
      }
      throw error;
    });
  }

  async function saveFields(fields: PatientFields): Promise<void> {
    const outcome = await storeFields(fields);
    showToast(outcome === "synced" ? t("form.saved") : t("form.savedOnPhone"));
    onSaved();
  }

  const submission = useFormSubmission(form, async (fields) => {
    const match = await dispatch(findDuplicatePatient(patientId, fields, base));
    if (match) setDuplicate({ ...match, enteredFields: fields });
    else await saveFields(fields);
  });

  function saveForMerge({ existingId, sharedField }: DuplicatePatient): Promise<void> {
    return submission.submitWith(async (fields) => {
      const taxId = sharedField === "taxId" ? (storedFields?.taxId ?? null) : fields.taxId;
      await storeFields({ ...fields, taxId });
      onSavedForMerge(existingId);
    });
  }

  return {
    form,
    submission,
    saveAsDifferentPerson: () => submission.submitWith(saveFields),
    saveForMerge,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
  };
}
