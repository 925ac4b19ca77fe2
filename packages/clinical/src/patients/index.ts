export * from "./patient";
