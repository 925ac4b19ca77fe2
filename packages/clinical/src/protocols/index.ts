export * from "./protocol";
export * from "./protocolDrafts";
