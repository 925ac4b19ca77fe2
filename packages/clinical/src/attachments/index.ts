export * from "./attachment";
export * from "./pendingAttachment";
