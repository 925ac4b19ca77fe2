export { findCatalogEntries } from "./catalog";
export * from "./condition";
export * from "./conditionInput";
export * from "./duplicates";
export * from "./icdCodes";
export * from "./mergeEdits";
export * from "./partialDates";
export * from "./suggestConditions";
export * from "./wording";
