export * from "./createPrintout";
export * from "./printout";
