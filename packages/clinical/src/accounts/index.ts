export * from "./professional";
export * from "./signingCredential";
