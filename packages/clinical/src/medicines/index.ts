export * from "./medicine";
