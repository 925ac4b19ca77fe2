export * from "./alert";
export { findAllergyAlerts } from "./allergyAlerts";
