import { pickLocalized, type Language } from "../../common";
import type { Condition } from "../../conditions";
import type { PrintoutBlock } from "../../printouts";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { formatStatedCondition } from "../conditionTicks";
import {
  ALLERGIES_LABEL,
  LATEST_VALUES_LABEL,
  MEDICINES_LABEL,
  PROCEDURE_FIELD,
  SITE_FIELD,
} from "./sharedFields";

const WORDING = {
  en: {
    notes: "Notes",
    condition: "Conditions",
    procedure: "Past procedures",
    diagnosis: "Diagnosis",
    agreement: "The patient agreed to the diagnosis being stated in this document.",
  },
  "pt-BR": {
    notes: "Observações",
    condition: "Condições clínicas",
    procedure: "Procedimentos anteriores",
    diagnosis: "Diagnóstico",
    agreement: "Diagnóstico informado com a autorização do(a) paciente.",
  },
};

export const AGREEMENT_LINE = pickLocalized(WORDING, "agreement");

export function createProcedureBlock(
  printed: Record<"procedure" | "site", string>,
  language: Language,
): PrintoutBlock | null {
  return createFieldsBlock([
    [PROCEDURE_FIELD.label[language], printed.procedure],
    [SITE_FIELD.label[language], printed.site],
  ]);
}

/** One list of conditions and one of past procedures. */
export function createConditionBlocks(
  conditions: Condition[],
  language: Language,
): PrintoutBlock[] {
  return (["condition", "procedure"] as const).flatMap((kind) => {
    const lines = conditions
      .filter((condition) => condition.kind === kind)
      .map((condition) => formatStatedCondition(condition, language));
    return createListBlock(WORDING[language][kind], lines.join("\n")) ?? [];
  });
}

export function createLatestValuesBlock(lines: string, language: Language): PrintoutBlock | null {
  return createListBlock(LATEST_VALUES_LABEL[language], lines);
}

export function createMedicinesBlock(medicines: string, language: Language): PrintoutBlock | null {
  return createListBlock(MEDICINES_LABEL[language], medicines);
}

export function createAllergiesBlock(allergies: string, language: Language): PrintoutBlock | null {
  return createTextBlock(ALLERGIES_LABEL[language], allergies);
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
