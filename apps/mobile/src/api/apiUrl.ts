import { createContext, use } from "react";

export const ApiUrlContext = createContext<string | null>(null);

/** For file downloads, which bypass the HTTP client. */
export function useApiUrl(): string {
  const apiUrl = use(ApiUrlContext);
  if (!apiUrl) throw new Error("useApiUrl requires an ApiUrlContext provider");
  return apiUrl.replace(/\/+$/, "");
}
