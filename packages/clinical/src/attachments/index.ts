export * from "./attachment";
