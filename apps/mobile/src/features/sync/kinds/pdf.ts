import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { z } from "zod";
import type { AppThunk } from "../../../store/createStore";
import { createEntry } from "../../../store/outboxEntries";
import { rejectOnTimeout } from "../../../utils/rejectOnTimeout";
import { pdfEndpoints } from "../../pdf/api";
import { loadDocumentPdfSource } from "../../pdf/documentPdfThunks";
import { UNTRACKED } from "../api";
import { writeEntry } from "../writeEntry";
import { FIRST_REVISION, patientReferenceSchema, type KindDefinition } from "./kindDefinition";

/** A web view that never finishes would otherwise block every later PDF. */
const PRINT_TIMEOUT_MS = 60_000;

const contentSchema = patientReferenceSchema.extend({ documentId: z.uuid(), label: z.string() });

declare module "../../../store/outboxEntries" {
  interface OutboxContents {
    pdf: z.output<typeof contentSchema>;
  }
}

/** The PDF of an issued document. No file is stored: each attempt prints it again. */
export const pdfKind: KindDefinition<"pdf"> = {
  contentSchema,
  isFile: true,

  describeEntry: ({ content }) => ({ title: `PDF: ${content.label}`, text: "" }),

  uploadEntry:
    ({ id, content: { documentId } }) =>
    async (dispatch, getState, { services }) => {
      const source = await dispatch(loadDocumentPdfSource(documentId));
      const content = await rejectOnTimeout(services.pdf.createPdf(source), PRINT_TIMEOUT_MS);
      // Printing can outlast the session, and another account may have signed in.
      if (!getState().outbox.entries[id]) throw new Error(`Entry ${id} left the outbox`);
      const request = { documentId, content };
      await dispatch(pdfEndpoints.uploadDocumentPdf.initiate(request, UNTRACKED)).unwrap();
      return FIRST_REVISION;
    },

  resolveConflict: (_entry, error) => async () => {
    // A cancelled document needs no PDF.
    if (error.code !== "not_in_force") throw error;
    return { type: "stored", revision: FIRST_REVISION };
  },

  listTags: ({ content }) => [{ type: "Documents", id: content.documentId }],
};

/** Does nothing unless `document` is in force, has no PDF and is not queued already. */
export function queueMissingPdf(document: ClinicalDocument): AppThunk<void> {
  return (dispatch, getState) => {
    const { id: documentId, patientId, patientName, label, status, pdfUrl } = document;
    // The document's own id is taken while its draft is open in the wizard.
    const id = `${documentId}.pdf`;
    if (status === "draft" || status === "cancelled" || pdfUrl || getState().outbox.entries[id])
      return;
    dispatch(writeEntry(createEntry("pdf", id, { documentId, patientId, patientName, label })));
  };
}
