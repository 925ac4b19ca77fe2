import { patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import { useState } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("patients");
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);

  async function saveArchived(patient: Patient, archived: boolean): Promise<void> {
    const fields = patientFieldsSchema.parse({ ...patient, archived });
    await dispatch(savePatient(patient.id, fields, patient));
  }

  async function setArchived(patient: Patient, archived: boolean): Promise<boolean> {
    setIsSaving(true);
    const errorMessage = await saveArchived(patient, archived).then(() => null, getErrorMessage);
    setIsSaving(false);
    if (errorMessage === null) showToast(archived ? t("archive.archived") : t("archive.restored"));
    else showToast(errorMessage, "error");
    return errorMessage === null;
  }

  return { setArchived, isSaving };
}
