import { normalizeAllergies, patientFieldsSchema, type Patient } from "@rubrica/clinical/patients";
import { useAppDispatch } from "../../../store/hooks";
import { savePatient } from "../../sync/saveRecords";

/** Returns a function that saves the patient's allergy tags through the outbox. */
export function useAllergyEdit(): (patient: Patient, allergies: string[]) => Promise<unknown> {
  const dispatch = useAppDispatch();
  return (patient, allergies) => {
    const allergyRecord = normalizeAllergies({ ...patient, allergies });
    const fields = patientFieldsSchema.parse({ ...patient, ...allergyRecord });
    return dispatch(savePatient(patient.id, fields, patient));
  };
}
