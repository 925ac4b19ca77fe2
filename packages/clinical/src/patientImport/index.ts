export * from "./fields";
export * from "./sheet";
