import type { ThirdPartyLabel } from "../deliveries";
import type { DocumentBody } from "./body";
import { TYPE_DEFINITIONS } from "./types";

/** Null for a document that is meant for the patient, a pharmacy or a colleague. */
export function getThirdPartyLabel(body: DocumentBody): ThirdPartyLabel | null {
  return TYPE_DEFINITIONS[body.type].getThirdPartyLabel?.(body) ?? null;
}
