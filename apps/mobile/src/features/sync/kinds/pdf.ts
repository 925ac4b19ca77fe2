import {
  describeDocumentRow,
  documentFactsSchema,
  type ClinicalDocument,
} from "@rubrica/clinical/documents";
import { getFixedT } from "i18next";
import { z } from "zod";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import { createItem } from "../../../store/outboxItems";
import { writeItem } from "../../../store/writeItem";
import { rejectOnTimeout } from "../../../utils/rejectOnTimeout";
import { syncEndpoints } from "../api";
import { loadDocumentPdfSource } from "../loadDocumentPdfSource";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

/** A web view that never finishes would otherwise block every later PDF. */
const PRINT_TIMEOUT_MS = 60_000;

const contentSchema = patientReferenceSchema.extend({
  documentId: z.uuid(),
  facts: documentFactsSchema.optional().catch(undefined),
  /** Shown when `facts` is missing, or has a shape that only a later release knows. */
  label: z.string(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    pdf: z.output<typeof contentSchema>;
  }
}

/** The PDF of an issued document. No file is stored: each attempt prints it again. */
export const pdfKind: OutboxKindDefinition<"pdf"> = {
  contentSchema,
  isFile: true,

  describeItem({ content }, language) {
    const t = getFixedT(language, "sync");
    const { label } = describeDocumentRow({ ...content, summary: "" }, language);
    return { title: t("itemTitle.pdf", { label }), text: "" };
  },

  uploadItem:
    ({ id, content: { documentId } }) =>
    async (dispatch, getState, { services }) => {
      const source = await dispatch(loadDocumentPdfSource(documentId));
      const content = await rejectOnTimeout(services.files.createPdf(source), PRINT_TIMEOUT_MS);
      // Printing can outlast the session, and another account may have signed in.
      if (!getState().outbox.items[id]) throw new Error(`Item ${id} left the outbox`);
      const request = { documentId, content };
      await dispatch(syncEndpoints.uploadDocumentPdf.initiate(request, UNTRACKED)).unwrap();
      return FIRST_REVISION;
    },

  resolveConflict: (_item, error) => async () => {
    // A cancelled document needs no PDF.
    if (error.code !== "not_in_force") throw error;
    return { type: "stored", revision: FIRST_REVISION };
  },

  listTags: ({ content }) => [{ type: "Documents", id: content.documentId }],
};

/** Does nothing unless `document` is in force, has no PDF and is not queued already. */
export function queueMissingPdf(document: ClinicalDocument): AppThunk<void> {
  return (dispatch, getState) => {
    const { id: documentId, patientId, patientName, facts, label, status, pdfUrl } = document;
    // The document's own id is taken while its draft is open in the wizard.
    const id = `${documentId}.pdf`;
    if (status === "draft" || status === "cancelled" || pdfUrl || getState().outbox.items[id])
      return;
    const content = { documentId, patientId, patientName, facts, label };
    dispatch(writeItem(createItem("pdf", id, content)));
  };
}
