export * from "./planMarks";
export * from "./planTicks";
export * from "./procedureFees";
export * from "./toothNames";
export * from "./toothStates";
export * from "./treatmentPlan";
