export * from "./allergies";
export * from "./death";
export * from "./deletion";
export * from "./guardian";
export * from "./names";
export * from "./patient";
export * from "./search";
export * from "./validation";
