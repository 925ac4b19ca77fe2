/** Only a detail that certainly means the same on another patient's record has a merge field. */
type Replacement = { mergeFieldName: string } | { blankName: string };

const DETAIL_TYPES = {
  fullName: { label: "Patient's name", mergeFieldName: "patient.name" },
  birthDate: { label: "Birth date", mergeFieldName: "patient.birthDate" },
  taxId: { label: "Tax ID", mergeFieldName: "patient.taxId" },
  phone: { label: "Patient's phone", mergeFieldName: "patient.phone" },
  email: { label: "Patient's e-mail", mergeFieldName: "patient.email" },
  namePart: { label: "Part of the patient's name", blankName: "Name" },
  relative: { label: "Guardian or relative", blankName: "Guardian or relative" },
  allergy: { label: "Allergy", blankName: "Allergy" },
  medicine: { label: "Current or past medicine", blankName: "Medicine" },
  age: { label: "Age", blankName: "Age" },
  date: { label: "Date", blankName: "Date" },
  tooth: { label: "Tooth", blankName: "Tooth" },
  number: { label: "Phone or ID number", blankName: "Number" },
  address: { label: "Address", blankName: "Address" },
  otherEmail: { label: "E-mail address", blankName: "E-mail address" },
} satisfies Record<string, { label: string } & Replacement>;

/** A "fieldValue" repeats a field of the document, and takes that field's label. */
export type DetailType = Replacement & {
  category: keyof typeof DETAIL_TYPES | "fieldValue";
  label: string;
};

export function getDetailType(category: keyof typeof DETAIL_TYPES): DetailType {
  return { category, ...DETAIL_TYPES[category] };
}
