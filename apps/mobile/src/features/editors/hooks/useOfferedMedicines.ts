import { addDraftMedicines } from "@rubrica/clinical/medicines";
import type { LetterMedicine } from "@rubrica/clinical/printouts";
import { usePatientDrafts } from "../../documents/hooks/usePatientDrafts";
import type { PatientContext } from "./usePatientContext";

/** The patient's medicines, then those of the prescriptions that the letter may be signed with. */
export function useOfferedMedicines({
  patient,
  professional,
  medicines,
}: PatientContext): LetterMedicine[] {
  const { drafts } = usePatientDrafts(patient.id, undefined, "prescription");
  const draftItems = (drafts ?? []).flatMap(({ body }) => body.prescriptionItems);
  return addDraftMedicines(medicines, draftItems, professional.documentLanguage);
}
