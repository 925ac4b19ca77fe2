import type { Localized } from "@rubrica/clinical/common";
import { createPrintout } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { useProfessional, useToday } from "../../../store/hooks";
import { PrintoutView } from "../../printout/components/PrintoutView";

const SAMPLE_WORDING: Localized<{ title: string; patientName: string; text: string }> = {
  en: { title: "Sample letter", patientName: "Patient's name", text: "Your text appears here." },
  "pt-BR": {
    title: "Carta de exemplo",
    patientName: "Nome do paciente",
    text: "Seu texto aparece aqui.",
  },
};

type Props = { letterheadName: string | null; letterheadLine: string | null };

export function LetterheadPreview({ letterheadName, letterheadLine }: Props): ReactElement {
  const professional = useProfessional();
  const today = useToday();
  const { title, patientName, text } = SAMPLE_WORDING[professional.documentLanguage];

  const printout = createPrintout(title, [{ type: "text", title: null, text }], {
    today,
    professional: {
      ...professional,
      letterheadName: letterheadName?.trim() || null,
      letterheadLine: letterheadLine?.trim() || null,
    },
    patient: {
      name: patientName,
      socialName: null,
      birthDate: "1990-01-01",
      sex: "other",
      taxId: null,
      email: null,
      phone: null,
      guardianName: null,
      guardianRelationship: null,
      allergies: [],
      noKnownAllergies: false,
      notes: null,
      archived: false,
    },
  });
  return <PrintoutView printout={printout} />;
}
