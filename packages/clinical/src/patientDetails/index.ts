export type { DetailSource } from "./detailRules";
export type { DetailType } from "./detailTypes";
export * from "./findDetails";
export { containsPatientName } from "./names";
export * from "./sentences";
export { excludeToothTexts } from "./toothPatterns";
