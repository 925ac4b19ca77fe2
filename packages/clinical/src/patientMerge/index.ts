export * from "./fields";
export * from "./requests";
