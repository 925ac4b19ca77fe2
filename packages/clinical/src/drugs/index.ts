export * from "./allergyTags";
export { SALT_WORDS } from "./data/qualifierWords";
export {
  CLASS_NAMES_BY_ID,
  getDrugList,
  getSubjectLabel,
  listSubjectIds,
  splitCommaList,
  type Ingredient,
} from "./drugList";
export { toNameKey } from "./nameParser";
export * from "./resolveDrug";
export * from "./routes";
export * from "./splitDrugList";
export * from "./strengths";
export * from "./suggestDrugNames";
export * from "./drugFacts";
