export * from "./blankDefinition";
export * from "./blankEdits";
export * from "./blankForm";
export { getBlankLeave, listBlanks, listUsedDefinitions, removeDateValues } from "./blanks";
export { validateBlankValues } from "./blankValidation";
export {
  findBlankOption,
  findBlankValueProblem,
  formatBlankValue,
  getBlankValue,
  parseBlankDate,
} from "./blankValues";
export { buildGeneralDocument } from "./build";
export { getKindDefinition, KIND_CATALOG, listKindFields } from "./catalog";
export {
  createConditionValues,
  findStaleConditionsProblem,
  listTickedConditions,
  type ConditionTickValues,
} from "./conditionTicks";
export * from "./content";
export * from "./copyContent";
export { listDamageMessages } from "./damagedPlaceholders";
export {
  isHistoryField,
  type FieldDefinition,
  type FieldOfType,
  type FormCard,
  type HistoryFieldDefinition,
} from "./definition";
export * from "./description";
export * from "./disclosures";
export { buildGeneralExcerpt } from "./excerpt";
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
export {
  areAllergiesTicked,
  createCorrectionFields,
  findConditionsField,
  findMedicinesField,
  pinHistoryTicks,
  removeRecordTicks,
  usesConditions,
  usesLatestValues,
  usesMedicines,
} from "./historyFields";
export { createConditionBlocks, createLatestValuesBlock } from "./kinds/sharedBlocks";
export * from "./leave";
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
export { canBeOptional } from "./optionalLines";
export { toPrintedContent } from "./printedContent";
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
export { listNamedTeeth } from "./toothLists";
export { listBlankNames, listTypedTexts, mapTypedTexts } from "./typedTexts";
export { validateGeneralDocument, validateGeneralTemplate } from "./validate";
export {
  createValueTick,
  findStaleValuesProblem,
  formatLatestValues,
  formatPreviousValue,
  listTickedValues,
} from "./valueTicks";
