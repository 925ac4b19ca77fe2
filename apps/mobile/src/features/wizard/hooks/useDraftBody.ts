import type { DocumentBody } from "@rubrica/clinical/documents";
import { createContext, use } from "react";

/** Apart from the rest of the draft, so that a keystroke re-renders only what reads the body. */
export const DraftBodyContext = createContext<DocumentBody | null>(null);

export function useDraftBody(): DocumentBody {
  const body = use(DraftBodyContext);
  if (!body) throw new Error("useDraftBody requires a DraftBodyContext provider");
  return body;
}
