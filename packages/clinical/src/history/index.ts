export * from "./entry";
export * from "./events";
export * from "./excerpt";
export * from "./leave";
export * from "./notes";
export * from "./search";
export { matchesTextSearch, parseTextSearch } from "./textSearch";
