export * from "./valueLine";
