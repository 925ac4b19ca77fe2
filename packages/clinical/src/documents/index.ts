export * from "./body";
export * from "./bodyTransforms";
export * from "./document";
export * from "./documentContent";
export * from "./items";
export * from "./limits";
export * from "./requests";
export * from "./validateWithSchema";
