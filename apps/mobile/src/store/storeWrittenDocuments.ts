import type { ClinicalDocument, DocumentBatch } from "@rubrica/clinical/documents";
import { listPatientRecordTags, type CacheTag } from "../api/cacheTags";
import { getCacheKey } from "./cachedResponses";
import type { AppDispatch, AppThunk } from "./createStore";
import { documentRowSchema, recordWrite } from "./recentWritesSlice";

type WriteResult = ClinicalDocument | DocumentBatch;

export type WriteLifecycle = {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: WriteResult }>;
};

function listWrittenDocuments(result: WriteResult): ClinicalDocument[] {
  return "documents" in result ? result.documents : [result];
}

/** After a failure the patient is unknown, and a lost response may hide a write. */
export function listWrittenDocumentTags(
  result: WriteResult | undefined,
): (CacheTag | CacheTag["type"])[] {
  if (!result) return ["Documents", "History", "Medicines"];
  return listWrittenDocuments(result).flatMap(({ patientId }) => listPatientRecordTags(patientId));
}

function storeDocuments(result: WriteResult): AppThunk<ClinicalDocument[]> {
  return (dispatch, getState, { persistence }) => {
    // A late response may belong to an account that has signed out.
    const documents = listWrittenDocuments(result).filter(
      ({ professionalId }) => professionalId === getState().session.professional?.id,
    );
    for (const document of documents) {
      const { id, patientId } = document;
      persistence.getResponseCache()?.writeResponse(getCacheKey(`/documents/${id}`), document);
      dispatch(recordWrite({ id, patientId, row: documentRowSchema.decode(document) }));
    }
    return documents;
  };
}

/**
 * For the `onQueryStarted` of a mutation that returns documents: keeps them listed and readable
 * offline. Resolves to them, or to none when the mutation fails.
 */
export async function storeWrittenDocuments({
  dispatch,
  queryFulfilled,
}: WriteLifecycle): Promise<ClinicalDocument[]> {
  // The caller of the mutation shows the error.
  const result = await queryFulfilled.catch(() => null);
  return result ? dispatch(storeDocuments(result.data)) : [];
}

export async function onDocumentWrite(
  _argument: unknown,
  lifecycle: WriteLifecycle,
): Promise<void> {
  await storeWrittenDocuments(lifecycle);
}
