import { addDraftMedicines } from "@rubrica/clinical/medicines";
import type { DocumentContext, LetterMedicine } from "@rubrica/clinical/printouts";
import { usePatientDrafts } from "../../documents/hooks/usePatientDrafts";

/** The patient's medicines, then those of the prescriptions that the letter may be signed with. */
export function useOfferedMedicines(
  patientId: string,
  { professional, medicines }: DocumentContext,
): LetterMedicine[] {
  const { drafts } = usePatientDrafts(patientId, undefined, "prescription");
  const draftItems = (drafts ?? []).flatMap(({ body }) => body.prescriptionItems);
  return addDraftMedicines(medicines, draftItems, professional.documentLanguage);
}
