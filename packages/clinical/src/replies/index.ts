export * from "./form";
export * from "./questions";
export * from "./reply";
