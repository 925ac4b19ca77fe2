export * from "./alert";
export { findAllergyAlerts } from "./allergyAlerts";
export * from "./checkDrugs";
export * from "./drugRules";
export { listBundledRules, type InteractionRule } from "./interactionRules";
export * from "./requests";
