export * from "./entry";
export * from "./events";
export * from "./leave";
export * from "./notes";
export * from "./search";
