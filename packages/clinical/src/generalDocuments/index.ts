export { buildGeneralDocument, describeGeneralDocument } from "./build";
export { getKindDefinition, KIND_CATALOG, listKindFields } from "./catalog";
export * from "./content";
export * from "./copyContent";
export { listDamageMessages } from "./damagedPlaceholders";
export type { FieldDefinition, FieldOfType, FormCard } from "./definition";
export { formatFee, sumFees } from "./fees";
export { listCardValueKeys, listUnknownFieldKeys } from "./fieldShapes";
export {
  applyFieldChanges,
  hasValue,
  isFieldApplicable,
  readStrings,
  readText,
  timeSchema,
} from "./fieldValues";
export {
  areAllergiesTicked,
  createMedicineValues,
  findStaleMedicinesProblem,
  listOfferedMedicines,
  listTickedMedicines,
  type TickedMedicine,
} from "./historyFields";
export {
  findMergeProblem,
  formatBlank,
  formatMergeField,
  listBlankNamesInTexts,
  MERGE_FIELDS,
  PLACEHOLDER_PATTERN,
  resolveMergeFields,
} from "./mergeFields";
export {
  isPlanRowFilled,
  readPlanRows,
  readSections,
  splitTeeth,
  type LetterSection,
  type PlanRow,
  type SectionStyle,
} from "./rows";
export * from "./starterTemplates";
export * from "./suggestions";
export { listBlankNames, listTypedTexts, mapTypedTexts } from "./typedTexts";
export { validateGeneralDocument, validateGeneralTemplate } from "./validate";
