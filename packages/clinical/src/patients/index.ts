export * from "./allergies";
export * from "./patient";
export * from "./search";
export * from "./validation";
