export * from "./archiveContents";
export * from "./exportedEntries";
export * from "./exportOptions";
export * from "./exportWording";
export * from "./historyPrintout";
export * from "./mediaTypes";
export * from "./printoutText";
