import { patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import { useState } from "react";
import { getErrorMessage } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { useAppDispatch } from "../../../store/hooks";
import { savePatient } from "../../sync/saveRecords";

type ArchiveAction = {
  /** Resolves to false after showing the failure. */
  setArchived: (patient: Patient, archived: boolean) => Promise<boolean>;
  isSaving: boolean;
};

export function useArchivePatient(): ArchiveAction {
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);

  async function setArchived(patient: Patient, archived: boolean): Promise<boolean> {
    setIsSaving(true);
    try {
      const fields = patientFieldsSchema.parse({ ...patient, archived });
      await dispatch(savePatient(patient.id, fields, patient));
      showToast(archived ? "Patient archived" : "Patient restored");
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), "error");
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return { setArchived, isSaving };
}
