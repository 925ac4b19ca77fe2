export * from "./channels";
export * from "./delivery";
export * from "./events";
export * from "./failures";
