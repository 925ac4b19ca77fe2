import type { Language } from "../../common";
import type { PrintoutBlock } from "../../printouts";
import { createListBlock, createTextBlock } from "../blocks";

const WORDING = {
  en: {
    medicines: "Current medicines",
    allergies: "Allergies",
    notes: "Notes",
    diagnosis: "Diagnosis",
    agreement: "The patient agreed to the diagnosis being stated in this document.",
  },
  "pt-BR": {
    medicines: "Medicamentos em uso",
    allergies: "Alergias",
    notes: "Observações",
    diagnosis: "Diagnóstico",
    agreement: "Diagnóstico informado com a autorização do(a) paciente.",
  },
};

export function createMedicinesBlock(medicines: string, language: Language): PrintoutBlock | null {
  return createListBlock(WORDING[language].medicines, medicines);
}

export function createAllergiesBlock(allergies: string, language: Language): PrintoutBlock | null {
  return createTextBlock(WORDING[language].allergies, allergies);
}

/** The additional text has a heading, or it would read as part of the section above it. */
export function createNotesBlock(bodyText: string, language: Language): PrintoutBlock | null {
  return createTextBlock(WORDING[language].notes, bodyText);
}

/** The diagnosis, with the line that says that the patient agreed. */
export function createDiagnosisBlock(diagnosis: string, language: Language): PrintoutBlock | null {
  const wording = WORDING[language];
  return createTextBlock(wording.diagnosis, diagnosis && `${diagnosis}\n${wording.agreement}`);
}
