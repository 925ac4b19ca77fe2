export * from "./exportOptions";
export * from "./historyPrintout";
export * from "./mediaTypes";
export * from "./printoutText";
