import type { CalendarDate } from "@rubrica/clinical/common";
import type { DocumentStatus, DocumentType, StoredDocumentBody } from "@rubrica/clinical/documents";
import type { DocumentKind } from "@rubrica/clinical/generalDocuments";
import type { Printout, PrintoutExcerpt } from "@rubrica/clinical/printouts";
import type { ColumnType, Generated, JSONColumnType } from "kysely";

export type DocumentTables = {
  documents: {
    professional_id: string;
    id: string;
    patient_id: string;
    revision: Generated<number>;
    type: DocumentType;
    kind: DocumentKind | null;
    status: Generated<DocumentStatus>;
    body: JSONColumnType<StoredDocumentBody>;
    /** Read with `documentFactsSchema`. */
    facts: ColumnType<unknown, string, string>;
    /** Folded label, summary and cancel reason in both languages, body text and verification code. */
    search_text: string;
    /** Time of issue, or of creation for a draft. */
    sort_at: Date;
    /** `sort_at` as a day in the professional's time zone at that time. */
    calendar_date: CalendarDate;
    /** On a draft that keeps one device's version after a conflict: when that was written. */
    conflict_copy_at: Date | null;
    template_id: string | null;
    protocol_id: string | null;
    replaces_id: string | null;
    replaced_by_id: string | null;
    verification_code: string | null;
    printout: JSONColumnType<Printout | null, string | null | undefined, string>;
    /** Fingerprint of the preview that was signed. */
    fingerprint: string | null;
    /** The alerts of that preview. Read with `storedAlertReportSchema`. */
    alert_report: JSONColumnType<object | null, string | null | undefined, string>;
    /** Its "What this changes". Read with `storedMedicineChangesSchema`. */
    medicine_changes: JSONColumnType<object | null, string | null | undefined, string>;
    reviewed_alert_ids: string[] | null;
    logo_image_id: string | null;
    signature_image_id: string | null;
    has_pdf: Generated<boolean>;
    issued_at: Date | null;
    /** Set when a certificate is issued. */
    leave_last_day: CalendarDate | null;
    cancelled_at: Date | null;
    cancelled_date: CalendarDate | null;
    /** As it was typed. Null when a correction cancelled the document. */
    cancel_reason: string | null;
    /** The verification code of the correction that cancelled the document. */
    replacement_code: string | null;
    created_at: Date;
  };
  /** One row for each document whose printed address has a key. */
  verification_keys: {
    professional_id: string;
    document_id: string;
    /** Not hashed, because the document's printout holds it too. */
    key: string;
    /** As printed. A later correction of the patient's details does not change the paper. */
    birth_year: number;
    /** What the check page shows instead of the printout. Null when it shows the whole printout. */
    excerpt: JSONColumnType<PrintoutExcerpt | null, string | null, never>;
    wrong_answer_count: Generated<number>;
    last_wrong_answer_at: Date | null;
  };
};
