import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";
import {
  describeDocument,
  describeDocumentFacts,
  documentBodySchema,
  extractDocumentFacts,
  normalizeBody,
  type ClinicalDocument,
} from "@rubrica/clinical/documents";
import { NO_DISCLOSURE_APPROVALS, removeRecordTicks } from "@rubrica/clinical/generalDocuments";
import { getFixedT } from "i18next";
import { z } from "zod";
import { listDocumentTags } from "../../../api/cacheTags";
import { isRefusal, isRequestError } from "../../../api/errors";
import { showToast } from "../../../components/feedback/Toast";
import { getLanguage } from "../../../i18n/language";
import { UNTRACKED } from "../../../store/baseApi";
import type { AppThunk } from "../../../store/createStore";
import type { DraftItem, LocalDraftContent } from "../../../store/outboxItems";
import { recordWrite } from "../../../store/recentWritesSlice";
import { syncEndpoints } from "../api";
import { draftBodySchema, formatDraftText } from "../draftBody";
import { updateDraftPatient } from "../draftPatient";
import {
  FIRST_REVISION,
  patientReferenceSchema,
  type OutboxKindDefinition,
} from "./kindDefinition";

const { loadDraft, uploadDraftDeletion, uploadDraftEdit, uploadNewDraft } = syncEndpoints;

/** Another device changed, issued or deleted the draft. */
const EDIT_CONFLICT_CODES = ["stale_revision", "not_a_draft", "not_found"];
/** Another device gave the draft another patient before a lost create was replayed. */
const CREATE_CONFLICT_CODES = ["id_in_use"];

const contentSchema = patientReferenceSchema.extend({
  body: draftBodySchema,
  templateId: z.string().nullable(),
  protocolId: z.string().nullable(),
  replacesId: z.string().nullable(),
  conflictCopyAt: z.string().optional(),
});

declare module "../../../store/outboxItems" {
  interface OutboxContents {
    draft: z.output<typeof contentSchema>;
  }
}

function sendDraft({ id, content, baseRevision, writtenAt }: DraftItem): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const { body, patientId, patientName, conflictCopyAt, ...references } = content;
    // An edit keeps what it omits, and a body that a template replaced lacks these keys.
    const request = {
      signedWordingHash: null,
      blanks: null,
      templateName: null,
      ...NO_DISCLOSURE_APPROVALS,
      ...body,
      ...references,
      id,
    };
    if (baseRevision === null) {
      const createRequest = { ...request, patientId, writtenAt, conflictCopyAt };
      const created = await dispatch(uploadNewDraft.initiate(createRequest, UNTRACKED)).unwrap();
      dispatch(updateDraftPatient(created));
      return FIRST_REVISION;
    }
    // Without `patientId`, which would move back a draft that the undo of a merge has moved.
    const editRequest = { ...request, revision: baseRevision };
    const edited = await dispatch(uploadDraftEdit.initiate(editRequest, UNTRACKED)).unwrap();
    dispatch(updateDraftPatient(edited));
    return edited.revision;
  };
}

function hasContent(document: ClinicalDocument, content: LocalDraftContent): boolean {
  const body = documentBodySchema.safeParse(content.body).data;
  if (!body) return false;
  const storedBody = documentBodySchema.parse(document);
  // Structural sharing returns its first argument exactly when the two are deeply equal.
  return copyWithStructuralSharing(storedBody, normalizeBody(body)) === storedBody;
}

export const draftKind: OutboxKindDefinition<"draft"> = {
  contentSchema,

  describeItem({ content: { body } }, language) {
    const t = getFixedT(language, "sync");
    const { label } = describeDocument(body, language);
    return { title: t("itemTitle.draft", { label }), text: formatDraftText(body, language) };
  },

  uploadItem: (item) => async (dispatch) => {
    try {
      return await dispatch(sendDraft(item));
    } catch (error) {
      // A draft outlives the template or protocol that it started from.
      const hasSource = item.content.templateId !== null || item.content.protocolId !== null;
      if (!hasSource || !isRequestError(error) || error.status !== 404) throw error;
      const content = { ...item.content, templateId: null, protocolId: null };
      return dispatch(sendDraft({ ...item, content }));
    }
  },

  resolveConflict: (item, error) => async (dispatch) => {
    const conflictCodes = item.baseRevision === null ? CREATE_CONFLICT_CODES : EDIT_CONFLICT_CODES;
    if (item.isDiscarded || !conflictCodes.includes(error.code)) throw error;
    if (error.code === "not_a_draft") {
      // Another device may have issued this very content, after the response to its save was lost.
      const document = await dispatch(loadDraft.initiate(item.id, UNTRACKED)).unwrap();
      if (hasContent(document, item.content))
        return { type: "stored", revision: document.revision };
    }
    const t = getFixedT(getLanguage(), "sync");
    showToast(t("notices.draftCopied"), "error");
    return { type: "copy", changes: { conflictCopyAt: item.writtenAt } };
  },

  deleteRecord:
    ({ id, baseRevision, content }) =>
    async (dispatch) => {
      const request = { id, revision: baseRevision };
      const { error } = await dispatch(uploadDraftDeletion.initiate(request, UNTRACKED));
      if (error && !isRefusal(error)) throw error;
      // A draft that was changed or issued on another device stays on the server.
      if (!error || error.code === "not_found")
        dispatch(recordWrite({ id, patientId: content.patientId, row: null }));
    },

  listTags: ({ id, content }) => listDocumentTags({ id, patientId: content.patientId }),

  buildRow({ id, content }, date, language) {
    const { body, patientId, patientName, conflictCopyAt } = content;
    const facts = extractDocumentFacts(body);
    const { label, summary } = describeDocumentFacts(facts, language);
    return {
      id,
      patientId,
      patientName,
      type: body.type,
      kind: body.kind,
      status: "draft",
      label,
      summary,
      facts,
      date,
      conflictCopyAt,
      cancelReason: null,
    };
  },

  getMoveChanges: ({ body }) => ({
    body: {
      ...body,
      ...NO_DISCLOSURE_APPROVALS,
      fields: removeRecordTicks(body.fields),
      diagnosisConsent: false,
      patientSignature: null,
      signedWordingHash: null,
      prescriptionItems: body.prescriptionItems.map((item) => ({
        ...item,
        relationToCurrent: null,
        replacedCourseId: null,
      })),
    },
    replacesId: null,
    conflictCopyAt: undefined,
  }),

  openEditor: ({ id }, navigation) => navigation.navigate("DocumentWizard", { draftId: id }),
};
