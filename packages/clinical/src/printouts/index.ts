export * from "./createPrintout";
export * from "./formatTaxId";
export * from "./issuance";
export * from "./labels";
export * from "./pdfSource";
export * from "./printout";
export * from "./replyBlocks";
export * from "./signedWording";
