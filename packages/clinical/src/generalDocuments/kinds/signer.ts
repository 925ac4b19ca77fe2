import {
  isYoungerThan,
  joinParts,
  type Language,
  type Localized,
  type LocalizedFieldErrors,
} from "../../common";
import { getDisplayName } from "../../patients";
import type { DocumentContext, PrintoutBlock } from "../../printouts";
import type { GeneralContent } from "../content";
import type { FieldDefinition, PrintedValues } from "../definition";
import { hasValue } from "../fieldValues";
import { RELATIONSHIP_LABEL } from "./sharedFields";

// Who signs besides the issuer, shared by the consent and the dental plan.

type SignerKey = "signer" | "guardianName" | "guardianRelationship";

export const AGE_OF_MAJORITY = 18;

export const MISSING_SIGNER_MESSAGE: Localized = {
  en: "Choose who signs.",
  "pt-BR": "Escolha quem assina.",
};

const PATIENT_ROLE: Localized = { en: "Patient", "pt-BR": "Paciente" };
const GUARDIAN_ROLE: Localized = { en: "Legal guardian", "pt-BR": "Responsável legal" };
const GUARDIAN_CONDITION = { key: "signer", values: ["guardian"] };

export function isMinor({ patient, today }: DocumentContext): boolean {
  return isYoungerThan(AGE_OF_MAJORITY, patient.birthDate, today);
}

export function createSignerFields(options: { isRequired: boolean }): FieldDefinition<SignerKey>[] {
  return [
    {
      key: "signer",
      type: "choice",
      label: { en: "Signed by", "pt-BR": "Quem assina" },
      scope: "patient",
      requiredMessage: options.isRequired ? MISSING_SIGNER_MESSAGE : undefined,
      getInitialValue: (context) => (isMinor(context) ? "guardian" : "patient"),
      getGuardianValues: (guardianName, guardianRelationship) => ({
        signer: "guardian",
        guardianName,
        guardianRelationship,
      }),
      options: [
        { value: "patient", label: PATIENT_ROLE },
        {
          value: "guardian",
          label: { en: "Guardian", "pt-BR": "Responsável" },
          wording: GUARDIAN_ROLE,
        },
      ],
    },
    {
      key: "guardianName",
      type: "line",
      label: { en: "Guardian's name", "pt-BR": "Nome do responsável" },
      scope: "patient",
      inputKind: "name",
      condition: GUARDIAN_CONDITION,
      requiredMessage: {
        en: "Enter the guardian's name.",
        "pt-BR": "Informe o nome do responsável.",
      },
    },
    {
      key: "guardianRelationship",
      type: "line",
      label: RELATIONSHIP_LABEL,
      scope: "patient",
      condition: GUARDIAN_CONDITION,
    },
  ];
}

export function validateSignerAge(
  { fields }: GeneralContent,
  { patient, today }: DocumentContext,
  minimumAge: number,
): LocalizedFieldErrors {
  if (fields.signer !== "patient" || !isYoungerThan(minimumAge, patient.birthDate, today))
    return {};
  const message = {
    en: `A guardian must sign for a patient under ${minimumAge}.`,
    "pt-BR": `Para menores de ${minimumAge} anos, quem assina é o responsável.`,
  };
  return { "fields.signer": message };
}

/** What follows "I," in the statement that is signed. */
export function formatDeclarant(
  guardianName: string,
  patientName: string,
  language: Language,
): string {
  const guardian: Localized = {
    en: `${guardianName}, as legal guardian of ${patientName}`,
    "pt-BR": `${guardianName}, responsável legal por ${patientName}`,
  };
  return guardianName ? guardian[language] : patientName;
}

/** With no signer chosen, it is the patient's line, or an unnamed guardian's for a minor. */
export function createSignatureBlock(
  { printed, content, language }: PrintedValues<SignerKey>,
  context: DocumentContext,
): PrintoutBlock {
  const isGuardian = hasValue(content.fields.signer)
    ? content.fields.signer === "guardian"
    : isMinor(context);
  const signer = isGuardian
    ? {
        name: printed.guardianName,
        role: joinParts([GUARDIAN_ROLE[language], printed.guardianRelationship]),
      }
    : { name: getDisplayName(context.patient), role: PATIENT_ROLE[language] };
  return {
    type: "signatures",
    title: null,
    signers: [{ ...signer, path: content.patientSignature }],
  };
}
