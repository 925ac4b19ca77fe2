export * from "./allergyFlags";
export * from "./fields";
export * from "./privateConditions";
export * from "./requests";
export * from "./restoredFields";
