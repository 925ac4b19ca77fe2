export * from "./letters";
export * from "./reply";
