import { foldText } from "../common";

/** Equal for names that differ only in letter case, accents, punctuation or spacing. */
export function getProcedureKey(procedure: string): string {
  return foldText(procedure.replace(/\p{P}/gu, " "));
}
