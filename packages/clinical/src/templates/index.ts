export * from "./template";
export * from "./templateChoices";
