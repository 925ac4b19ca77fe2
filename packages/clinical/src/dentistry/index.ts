export * from "./planMarks";
export * from "./planTicks";
export * from "./procedureFees";
export * from "./signedRows";
export * from "./toothNames";
export * from "./toothStates";
export * from "./treatmentPlan";
