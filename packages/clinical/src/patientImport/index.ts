export * from "./fields";
export * from "./requests";
export * from "./sheet";
