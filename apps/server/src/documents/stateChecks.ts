import type { ClinicalDocument } from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { createConflictError } from "../common/errors";

export function assertDraft(document: ClinicalDocument): void {
  if (document.status !== "draft") {
    throw createConflictError(
      "not_a_draft",
      "This document has already been issued. Duplicate it to make changes.",
    );
  }
}

export function assertNotArchived(patient: Patient): void {
  if (patient.archived) {
    throw createConflictError(
      "patient_archived",
      "This patient is archived. Restore them to issue a new document.",
    );
  }
}
