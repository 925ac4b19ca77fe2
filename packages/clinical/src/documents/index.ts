export * from "./body";
export * from "./document";
export * from "./items";
export * from "./requests";
export * from "./limits";
