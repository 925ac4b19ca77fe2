export * from "./authRequests";
export * from "./deletion";
export * from "./professional";
export * from "./profile";
export * from "./sessionSummary";
export * from "./signingCredential";
