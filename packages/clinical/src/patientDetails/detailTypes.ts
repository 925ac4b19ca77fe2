import type { Localized } from "../common";
import { MERGE_FIELD_LABELS, TOOTH_BLANK_NAME, type MergeFieldName } from "../generalDocuments";

/** Only a detail that certainly means the same on another patient's record has a merge field. */
type Replacement = { mergeFieldName: MergeFieldName } | { blankName: Localized };

type DetailDefinition = Replacement & { label: Localized };

function defineMergedDetail(mergeFieldName: MergeFieldName): DetailDefinition {
  return { label: MERGE_FIELD_LABELS[mergeFieldName], mergeFieldName };
}

function defineAskedDetail(label: Localized, blankName = label): DetailDefinition {
  return { label, blankName };
}

const DETAIL_TYPES = {
  fullName: defineMergedDetail("patient.name"),
  birthDate: defineMergedDetail("patient.birthDate"),
  taxId: defineMergedDetail("patient.taxId"),
  phone: defineMergedDetail("patient.phone"),
  email: defineMergedDetail("patient.email"),
  namePart: defineAskedDetail(
    { en: "Part of the patient's name", "pt-BR": "Parte do nome do paciente" },
    { en: "Name", "pt-BR": "Nome" },
  ),
  relative: defineAskedDetail({ en: "Guardian or relative", "pt-BR": "Responsável ou familiar" }),
  allergy: defineAskedDetail({ en: "Allergy", "pt-BR": "Alergia" }),
  condition: defineAskedDetail(
    { en: "Condition or past procedure", "pt-BR": "Condição ou procedimento anterior" },
    { en: "Condition", "pt-BR": "Condição" },
  ),
  medicine: defineAskedDetail(
    { en: "Current or past medicine", "pt-BR": "Medicamento em uso ou anterior" },
    { en: "Medicine", "pt-BR": "Medicamento" },
  ),
  age: defineAskedDetail({ en: "Age", "pt-BR": "Idade" }),
  date: defineAskedDetail({ en: "Date", "pt-BR": "Data" }),
  tooth: defineAskedDetail(TOOTH_BLANK_NAME),
  number: defineAskedDetail(
    { en: "Phone or ID number", "pt-BR": "Telefone ou nº de documento" },
    { en: "Number", "pt-BR": "Número" },
  ),
  address: defineAskedDetail({ en: "Address", "pt-BR": "Endereço" }),
  otherEmail: defineAskedDetail({ en: "E-mail address", "pt-BR": "E-mail" }),
};

/** A "fieldValue" repeats the document's field at `fieldPath`, and takes that field's label. */
export type DetailType = DetailDefinition & {
  category: keyof typeof DETAIL_TYPES | "fieldValue";
  fieldPath?: string;
};

export function getDetailType(category: keyof typeof DETAIL_TYPES): DetailType {
  return { category, ...DETAIL_TYPES[category] };
}
