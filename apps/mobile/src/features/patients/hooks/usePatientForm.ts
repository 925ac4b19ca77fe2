import type { Patient, PatientFields } from "@rubrica/clinical/patients";
import { useMemo, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { createFormResolver } from "../../../api/createFormResolver";
import { applyFieldErrors } from "../../../api/applyFieldErrors";
import { isApiError } from "../../../api/errors";
import { showToast } from "../../../components/Toast";
import { useAppDispatch, useProfessional, useToday } from "../../../store/hooks";
import { savePatient } from "../../sync/saveRecords";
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
};

type PatientFormState = {
  form: PatientFormHandle;
  submitForm: (options?: { allowSameName: boolean }) => Promise<void>;
  requestError: unknown;
  duplicate: DuplicatePatient | null;
  dismissDuplicate: () => void;
};

export function usePatientForm({ patientId, base, onSaved }: Options): PatientFormState {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { phoneRegion } = useProfessional();
  const [requestError, setRequestError] = useState<unknown>(null);
  const [duplicate, setDuplicate] = useState<DuplicatePatient | null>(null);
  const schema = useMemo(
    () => createPatientFormSchema({ today, phoneRegion }),
    [today, phoneRegion],
  );
  const form = useForm<PatientFormValues, unknown, PatientFields>({
    resolver: createFormResolver(schema),
    defaultValues: toFormValues(base),
  });

  async function saveFields(fields: PatientFields, allowSameName: boolean): Promise<void> {
    setRequestError(null);
    setDuplicate(null);
    try {
      const match = allowSameName
        ? null
        : await dispatch(findDuplicatePatient(patientId, fields, base));
      if (match) return setDuplicate(match);

      const outcome = await dispatch(savePatient(patientId, fields, base));
      showToast(outcome === "synced" ? "Patient saved" : "Patient saved on this phone");
      onSaved();
    } catch (error) {
      if (isApiError(error) && error.existingId) {
        setDuplicate({ existingId: error.existingId, sharedField: "taxId" });
      }
      if (!applyFieldErrors(form, error)) setRequestError(error);
    }
  }

  return {
    form,
    submitForm: (options) =>
      form.handleSubmit((fields) => saveFields(fields, options?.allowSameName ?? false))(),
    requestError,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
  };
}
