export { buildGeneralDocument } from "./build";
export { getKindDefinition, KIND_CATALOG, listKindFields } from "./catalog";
export * from "./content";
export * from "./copyContent";
export { listDamageMessages } from "./damagedPlaceholders";
export type { FieldDefinition, FieldOfType, FormCard } from "./definition";
export * from "./description";
export { isToothBlankName } from "./documentTeeth";
export { generalFactsSchema } from "./facts";
export { formatFee, parseFee, sumFees } from "./fees";
export { listUnknownFieldKeys } from "./fieldShapes";
export {
  applyFieldChanges,
  hasValue,
  isFieldApplicable,
  readRows,
  readStrings,
  readText,
  timeSchema,
} from "./fieldValues";
export { areAllergiesTicked, findMedicinesField, usesMedicines } from "./historyFields";
export {
  createMedicineValues,
  findStaleMedicinesProblem,
  listTickedMedicines,
  type TickedMedicine,
  type TickValues,
} from "./medicineTicks";
export * from "./mergeFieldLabels";
export {
  findMergeProblem,
  formatBlank,
  formatMergeField,
  listBlankNamesInTexts,
  PLACEHOLDER_PATTERN,
  resolveMergeFields,
} from "./mergeFields";
export {
  isPlanRowFilled,
  readPlanRows,
  readSections,
  sectionStyleSchema,
  splitTeeth,
  type LetterSection,
  type PlanRow,
  type SectionStyle,
} from "./rows";
export * from "./starterTemplates";
export * from "./suggestions";
export { createTickId, describeTick } from "./tickIds";
export { listBlankNames, listTypedTexts, mapTypedTexts } from "./typedTexts";
export { validateGeneralDocument, validateGeneralTemplate } from "./validate";
