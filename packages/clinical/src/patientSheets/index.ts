export type { Cell } from "./cells";
export * from "./checkWorksheets";
export { hasMisreadCodePage } from "./encodingDamage";
export { countHeadings } from "./headings";
export * from "./refusals";
export type { Steps } from "./steps";
export { HEADER_SEARCH_ROW_COUNT, toWorksheetRow, type Worksheet } from "./table";
