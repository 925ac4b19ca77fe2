import type { Localized } from "../common";
import type { Patient } from "../patients";
import type { DocumentType } from "./body";

export const DECEASED_PATIENT_MESSAGE: Localized = {
  en: "This patient has died, so no prescription or exam request can be issued.",
  "pt-BR": "Há um óbito registrado. Não é possível emitir receitas nem pedidos de exames.",
};

/** A report, a letter or a certificate is still needed after a death. An order for care is not. */
export function isIssuableAfterDeath(type: DocumentType): boolean {
  return type !== "prescription" && type !== "exam";
}

/** Why `patient` can get no new document of `type`, or null when they can. */
export function findIssueRestriction(
  patient: Pick<Patient, "archived" | "deathDate">,
  type: DocumentType,
): "deceased" | "archived" | null {
  if (patient.deathDate) return isIssuableAfterDeath(type) ? null : "deceased";
  return patient.archived ? "archived" : null;
}
