export * from "./bodyValues";
export * from "./differences";
export * from "./reviewChoices";
export * from "./template";
export * from "./templateChoices";
export * from "./templateReview";
