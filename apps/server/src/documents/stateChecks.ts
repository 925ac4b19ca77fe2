import {
  DECEASED_PATIENT_MESSAGE,
  findIssueRestriction,
  type ClinicalDocument,
  type DocumentType,
} from "@rubrica/clinical/documents";
import type { Patient } from "@rubrica/clinical/patients";
import { createConflictError } from "../common/errors";

export function assertDraft(document: ClinicalDocument): void {
  if (document.status !== "draft") {
    throw createConflictError("not_a_draft", {
      en: "This document has already been issued. Duplicate it to make changes.",
      "pt-BR": "Este documento já foi emitido. Duplique-o para fazer alterações.",
    });
  }
}

export function assertIssuable(patient: Patient, type: DocumentType): void {
  const restriction = findIssueRestriction(patient, type);
  if (restriction === "deceased") {
    throw createConflictError("patient_deceased", DECEASED_PATIENT_MESSAGE);
  }
  if (restriction === "archived") {
    throw createConflictError("patient_archived", {
      en: "This patient is archived. Restore them to issue a new document.",
      "pt-BR": "Este paciente está arquivado. Restaure o cadastro para emitir um novo documento.",
    });
  }
}
