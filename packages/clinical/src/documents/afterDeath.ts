import type { Patient } from "../patients";
import type { DocumentType } from "./body";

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
