export * from "./allergies";
export * from "./deletion";
export * from "./patient";
export * from "./search";
export * from "./validation";
