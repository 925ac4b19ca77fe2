export * from "./condition";
export * from "./conditionInput";
export * from "./icdCodes";
export * from "./partialDates";
export * from "./wording";
